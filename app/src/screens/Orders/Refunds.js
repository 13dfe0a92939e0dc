import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  BandedCard,
  Divider,
  ListRow,
  Notice,
  Text,
} from '../../components';
import { formatDate, formatDay } from '../../utils/dates';

export function ReturnCard({ order, entry }) {
  const { t } = useTranslation('orders');
  const { status, lines, reason, rejection, cashbackP, refundP } = entry;
  const lineOf = id => order.lines.find(line => line.productId === id);
  return (
    <BandedCard
      icon="arrow-u-left-top"
      title={t(`returns.${status}`)}
      note={formatDay(entry.createdAt)}
    >
      <Text variant="label">{reason}</Text>
      {lines.map(({ productId, qty }) => (
        <AmountRow
          key={productId}
          label={`${qty} × ${lineOf(productId).title}`}
          amountP={qty * lineOf(productId).priceP}
        />
      ))}
      {rejection ? (
        <Notice message={rejection} />
      ) : (
        <>
          {cashbackP > 0 && (
            <AmountRow label={t('return.cashback')} amountP={-cashbackP} />
          )}
          <Divider />
          <AmountRow
            label={
              status === 'open' ? t('returns.refundToCome') : t('return.refund')
            }
            amountP={refundP}
          />
        </>
      )}
    </BandedCard>
  );
}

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
