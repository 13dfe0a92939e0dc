import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/dates';

const OUR_OWN_REASONS = ['partnerRemoved', 'givenUp', 'deliveredLate'];

/** The `{title, message}` of where an order stands, from the `outcomes` of its feature's `namespace`. */
export function outcomeWords(namespace, order) {
  const { status, statusAt, refundP, email, failureReason } = order;
  const facts = {
    refundP,
    email,
    time: formatDateTime(statusAt),
    context: failureReason ?? (email ? 'mailed' : undefined),
  };
  return {
    title: i18n.t(`${namespace}:outcomes.${status}.title`, facts),
    message: OUR_OWN_REASONS.includes(failureReason)
      ? i18n.t(`partnerOrder:reasons.${failureReason}`, facts)
      : i18n.t(`${namespace}:outcomes.${status}.message`, facts),
  };
}
