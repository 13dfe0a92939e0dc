import { formatRupees } from '@potli/rules';
import { variantWords } from '@potli/rules/cart.js';
import { sumOf } from '@potli/rules/money.js';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow, Text } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';

export function OrderSummary({ order: { number, lines }, children }) {
  const { t } = useTranslation('checkout');
  return (
    <BandedCard
      divided
      icon="package-variant-closed"
      title={t('order', { number })}
      note={t('cart:items', { count: sumOf(lines, line => line.qty) })}
    >
      {lines.map(({ productId, image, title, options, qty, priceP }) => (
        <ListRow
          key={productId}
          left={<ProductPicture image={image} size={44} />}
          title={title}
          subtitle={[
            ...variantWords({ title, options }),
            t('qty', { qty }),
          ].join(' · ')}
          numberOfLines={2}
          right={<Text variant="label">{formatRupees(priceP * qty)}</Text>}
        />
      ))}
      {children}
    </BandedCard>
  );
}
