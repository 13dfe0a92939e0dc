import {
  loadPartnerOrder,
  partnerOrdersKey,
  usePartnerOrder,
} from '../../api/partnerOrders';
import { Notice } from '../Notice';
import { outcomeWords } from './outcomeWords';

function WhyRefunded({ path, namespace, id }) {
  const order = usePartnerOrder(path, id).data;
  return order?.refundP > 0 ? (
    <Notice {...outcomeWords(namespace, order)} />
  ) : null;
}

/**
 * Describes a purpose that a partner delivers. Its orders are under the API's `path`, are shown on
 * `route`, and are worded in `namespace`. Takes the rest of a purpose's description too.
 */
export function partnerOrderPurpose({
  path,
  namespace,
  route,
  queryKeys = [],
  ...description
}) {
  const routeTo = id => ({ name: route, params: { id } });
  return {
    ...description,
    queryKeys: [partnerOrdersKey(path), ...queryKeys],
    subjectRoute: ({ stage, refId }) =>
      stage === 'paid' ? routeTo(refId) : undefined,
    ending: { route: routeTo, load: id => loadPartnerOrder(path, id) },
    Remark: ({ payment: { stage, refundedP, refId } }) =>
      stage === 'paid' &&
      refundedP > 0 && (
        <WhyRefunded path={path} namespace={namespace} id={refId} />
      ),
  };
}
