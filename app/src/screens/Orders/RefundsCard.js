import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow, Text } from '../../components';
import { formatDate } from '../../utils/dates';

/** A refund's wallet part lands at once, and its bank part later, so each is a row. */
const partsOf = ({ id, reason, amountP, walletP, createdAt, landedAt }) =>
  [
    { id, reason, to: 'wallet', amountP: walletP, landedAt: createdAt },
    { id, reason, to: 'bank', amountP: amountP - walletP, landedAt },
  ].filter(part => part.amountP > 0);

export function RefundsCard({ order }) {
  const { t } = useTranslation('orders');
  if (order.refunds.length === 0) {
    return null;
  }
  return (
    <BandedCard divided icon="cash-refund" title={t('refunds.title')}>
      {order.refunds
        .flatMap(partsOf)
        .map(({ id, reason, to, amountP, landedAt }) => (
          <ListRow
            key={id + to}
            icon={`${to}-outline`}
            title={t(`refunds.to.${to}`)}
            subtitle={t(`refunds.reason.${reason}`)}
            right={
              <>
                <Text variant="strong" color={landedAt ? 'positive' : 'navy'}>
                  {formatRupees(amountP)}
                </Text>
                <Text variant="caption" color={landedAt ? 'quiet' : 'caution'}>
                  {landedAt ? formatDate(landedAt) : t('refunds.onItsWay')}
                </Text>
              </>
            }
          />
        ))}
    </BandedCard>
  );
}
