import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow, StatusPill, Text } from '../../components';
import { bankPartP, formatWhen } from '../../utils/payments';

/** The wallet's part of a refund lands at once, whatever becomes of the bank's. */
const partsOf = refund =>
  [
    { ...refund, to: 'wallet', amountP: refund.walletP, hasLanded: true },
    {
      ...refund,
      to: 'bank',
      amountP: bankPartP(refund),
      hasLanded: Boolean(refund.landedAt),
    },
  ].filter(({ amountP }) => amountP > 0);

export function Refunds({ payment: { refunds, source, method } }) {
  const { t } = useTranslation('payment');
  const names = {
    wallet: t('titles.addMoney'),
    bank: source.label ?? t(`methods.${method}`),
  };
  return (
    <BandedCard divided icon="cash-refund" title={t('refunds.title')}>
      {refunds.flatMap(partsOf).map(part => (
        <ListRow
          key={part.id + part.to}
          title={names[part.to]}
          subtitle={formatWhen(part.createdAt)}
          right={
            <>
              <Text variant="strong">{formatRupees(part.amountP)}</Text>
              {part.hasLanded ? (
                <StatusPill tone="positive" label={t('refunds.landed')} />
              ) : (
                <StatusPill tone="caution" label={t('refunds.onItsWay')} />
              )}
            </>
          }
        />
      ))}
    </BandedCard>
  );
}
