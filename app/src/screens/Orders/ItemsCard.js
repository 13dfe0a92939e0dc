import { keptQty } from '@potli/rules/refunds.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components';
import { ItemRow } from './ItemRow';
import { lastReturnDay } from './progress';
import { Refunds } from './Refunds';

export function ItemsCard({ order }) {
  const { t } = useTranslation('orders');
  const { lines, cancellations = [], refunds } = order;
  const noteOn = line =>
    [
      line.returnedQty > 0 && t('line.returned', { qty: line.returnedQty }),
      line.guaranteedQty > 0 && t('line.refunded', { qty: line.guaranteedQty }),
      order.canReturn &&
        keptQty(line) > 0 &&
        t('line.returnBy', { date: lastReturnDay(order) }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Card paper divided>
      {lines.map(line => (
        <ItemRow key={line.productId} line={line} note={noteOn(line)} />
      ))}
      {cancellations.flatMap(({ id, reason, lines: cancelled }) =>
        cancelled.map(line => (
          <ItemRow
            key={id + line.productId}
            line={line}
            cancelledAs={
              reason
                ? t('line.cancelledFor', { reason })
                : t('line.cancelledByYou')
            }
          />
        )),
      )}
      {refunds.length > 0 && <Refunds refunds={refunds} />}
    </Card>
  );
}
