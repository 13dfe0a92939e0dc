import { unitsIn } from '@potli/rules/cart.js';
import { useTranslation } from 'react-i18next';
import { BandedCard } from '../../components';
import { LineRow } from '../../components/shop';

/** An order that is yet to be placed has no `number`. */
export function OrderSummary({ order: { number, lines }, children }) {
  const { t } = useTranslation('orders');
  return (
    <BandedCard
      divided
      icon="package-variant-closed"
      title={number ? t('numbered', { number }) : t('title')}
      note={t('items', { count: unitsIn(lines) })}
    >
      {lines.map(line => (
        <LineRow key={line.productId} line={line} />
      ))}
      {children}
    </BandedCard>
  );
}
