import { cartLine, rankCoupons } from '@potli/rules/cart.js';
import { EMI_MINIMUM_P, emiPlan } from '@potli/rules/payMethods.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setCartCoupon, useCart } from '../../api/cartStore';
import { usePaymentOptions } from '../../api/payments';
import { Card, ListRow, Sheet, Text } from '../../components';
import { colors } from '../../constants/theme';
import { emiFacts } from '../../utils/payments';

function Instalments({ priceP }) {
  const { t } = useTranslation('product');
  const [isOpen, setOpen] = useState(false);
  const plans = (usePaymentOptions().data?.emiRates ?? []).map(rate =>
    emiFacts(emiPlan(priceP, rate)),
  );
  const longest = plans.at(-1);
  if (!longest) {
    return null;
  }
  return (
    <>
      <Card paper divided>
        <ListRow
          icon="calendar-month-outline"
          title={t('offers.emiFrom', longest)}
          subtitle={t('offers.emiTerms', longest)}
          action={{ label: t('offers.plans'), onPress: () => setOpen(true) }}
        />
      </Card>
      <Sheet
        visible={isOpen}
        title={t('offers.emiPlans')}
        onClose={() => setOpen(false)}
      >
        <Card paper divided>
          {plans.map(plan => (
            <ListRow
              key={plan.months}
              title={t('payment:emi.plan', plan)}
              subtitle={t('payment:emi.cost', plan)}
            />
          ))}
        </Card>
        <Text variant="caption" color="quiet">
          {t('offers.emiHow')}
        </Text>
      </Sheet>
    </>
  );
}

function BestCoupon({ product, coupons }) {
  const { t } = useTranslation('product');
  const { isMember, coupon } = useCart();
  const apply = useMutation({ mutationFn: setCartCoupon });
  const [best] = rankCoupons(
    coupons.filter(({ kind }) => kind !== 'freeDelivery'),
    { lines: [cartLine(product, 1)], isMember },
  );
  if (!best?.savesP) {
    return null;
  }
  const { code, savesP } = best;
  const isApplied = coupon?.code === code;
  return (
    <Card divided style={styles.coupon}>
      <ListRow
        icon={isApplied ? 'check-circle-outline' : 'ticket-percent-outline'}
        title={
          isApplied ? t('coupons:applied', best) : t('offers.coupon', best)
        }
        subtitle={t('offers.afterCoupon', { priceP: product.priceP - savesP })}
        action={{
          label: isApplied ? t('coupons:remove') : t('coupons:apply'),
          spokenLabel: isApplied
            ? t('coupons:removeOne', { code })
            : t('coupons:applyOne', { code }),
          disabled: apply.isPending,
          onPress: () => apply.mutate(isApplied ? null : code),
        }}
      />
    </Card>
  );
}

export const Offers = ({ product, coupons }) => (
  <>
    {product.priceP >= EMI_MINIMUM_P && <Instalments priceP={product.priceP} />}
    <BestCoupon product={product} coupons={coupons} />
  </>
);

const styles = StyleSheet.create({
  coupon: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.positive,
    backgroundColor: colors.positiveGround,
  },
});
