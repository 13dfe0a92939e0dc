import { claimsOpenTo } from '@potli/rules/tickets.js';
import { useTranslation } from 'react-i18next';
import { useOrders } from '../../api/orders';
import { usePaymentsToAskAbout } from '../../api/support';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  QueryState,
  Sheet,
} from '../../components';
import { orderRow, paymentRow } from './rows';

const KINDS = {
  order: {
    useList: useOrders,
    rowOf: orderRow,
    paramsOf: ({ id }) => ({ orderId: id }),
  },
  payment: {
    useList: usePaymentsToAskAbout,
    rowOf: paymentRow,
    paramsOf: ({ id }) => ({ paymentId: id }),
  },
  claim: {
    useList: useOrders,
    rowOf: orderRow,
    fits: order => claimsOpenTo(order).length > 0 && order.refundableP > 0,
    paramsOf: order => ({
      orderId: order.id,
      claim: claimsOpenTo(order).slice(-1)[0],
    }),
  },
};

function Choices({ kind, onChoose }) {
  const { t } = useTranslation('support');
  const { useList, rowOf, paramsOf, fits = Boolean } = KINDS[kind];
  const query = useList();
  const choices = query.data?.filter(fits);
  return (
    <QueryState compact query={query}>
      {() => (
        <>
          {choices.length === 0 && !query.hasNextPage && (
            <EmptyState
              compact
              icon="text-box-search-outline"
              title={t(`choose.${kind}.none`)}
            />
          )}
          <Card divided>
            {choices.map(item => (
              <ListRow
                key={item.id}
                {...rowOf(item)}
                onPress={() => onChoose(paramsOf(item))}
              />
            ))}
          </Card>
          {query.hasNextPage && (
            <Button
              compact
              needsNetwork
              variant="secondary"
              label={t('choose.older')}
              loading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

/** Asks which order or payment, and calls `onChoose` with the params for NewTicket. */
export function SubjectSheet({ kind, onChoose, ...sheet }) {
  const { t } = useTranslation('support');
  return (
    <Sheet title={t(`choose.${kind}.title`)} {...sheet}>
      <Choices key={kind} kind={kind} onChoose={onChoose} />
    </Sheet>
  );
}
