import { useTranslation } from 'react-i18next';
import { useCart } from '../../api/cartStore';
import { AmountRow, Card, Divider, Text } from '../../components';
import { MemberPerkNote } from '../../components/shop';

export function CartSummary() {
  const { t } = useTranslation('cart');
  const cart = useCart();
  const {
    savingsP,
    deliveryFeeP,
    cashbackP,
    missingForFreeDeliveryP: missingP,
  } = cart;
  const free = { value: t('summary.free'), color: 'positive' };
  return (
    <Card>
      <AmountRow
        label={t('summary.mrp', { count: cart.itemCount })}
        amountP={cart.mrpP}
      />
      {savingsP > 0 && (
        <AmountRow
          label={t('summary.discount')}
          amountP={-savingsP}
          color="positive"
        />
      )}
      <AmountRow
        label={t('summary.delivery')}
        amountP={deliveryFeeP}
        {...(deliveryFeeP === 0 && free)}
      />
      {missingP > 0 && (
        <Text variant="caption" color="caution">
          {t('summary.missing', { missingP })}
        </Text>
      )}
      <MemberPerkNote cart={cart} />
      <Divider />
      <AmountRow total label={t('summary.total')} amountP={cart.totalP} />
      {cashbackP > 0 && (
        <Text variant="caption" color="quiet">
          {t('summary.cashback', { cashbackP })}
        </Text>
      )}
    </Card>
  );
}
