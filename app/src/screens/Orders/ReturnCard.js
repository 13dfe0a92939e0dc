import { wholeName } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { AmountRow, BandedCard, Divider, Notice, Text } from '../../components';
import { formatDay } from '../../utils/dates';
import { Adjustments } from './RefundPreview';

export function ReturnCard({ order, entry }) {
  const { t } = useTranslation('orders');
  const { status, lines, reason, rejection, refundP } = entry;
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
          label={`${qty} × ${wholeName(lineOf(productId))}`}
          amountP={qty * lineOf(productId).priceP}
        />
      ))}
      {rejection ? (
        <Notice message={rejection} />
      ) : (
        <>
          <Adjustments refund={entry} />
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
