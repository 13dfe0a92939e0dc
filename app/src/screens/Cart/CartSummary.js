import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setCartCoupon, useCart } from '../../api/cartStore';
import { Card, Disc, Logo, Row, Text } from '../../components';
import { CouponRow } from '../../components/coupons';
import { MemberPerkNote, OrderSums } from '../../components/shop';
import { colors, radii, space } from '../../constants/theme';

function Savings({ savedP }) {
  const { t } = useTranslation('cart');
  return (
    savedP > 0 && (
      <Row accessible gap="md" style={styles.savings}>
        <Disc size={40} color="navy">
          <Logo size={24} />
        </Disc>
        <View style={styles.words}>
          <Text variant="strong">{t('summary.saved', { savedP })}</Text>
          <Text variant="caption">{t('summary.staysWithYou')}</Text>
        </View>
      </Row>
    )
  );
}

export function CartSummary() {
  const { t } = useTranslation('cart');
  const cart = useCart();
  const { cashbackP, missingForFreeDeliveryP: missingP } = cart;
  return (
    <>
      <CouponRow cart={cart} onChoose={setCartCoupon} />
      <Card paper>
        <OrderSums totals={cart}>
          {missingP > 0 && (
            <Text variant="caption" color="caution">
              {t('summary.missing', { missingP })}
            </Text>
          )}
          <MemberPerkNote cart={cart} />
        </OrderSums>
        {cashbackP > 0 && (
          <Text variant="caption" color="quiet">
            {t('summary.cashback', { cashbackP })}
          </Text>
        )}
      </Card>
      <Savings savedP={cart.savingsP + cart.couponP} />
    </>
  );
}

const styles = StyleSheet.create({
  savings: {
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.brass,
  },
  words: { flex: 1 },
});
