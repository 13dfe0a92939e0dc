import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountRow,
  Button,
  Divider,
  Notice,
  Sheet,
  Text,
} from '../../components';
import { TotalRow } from '../../components/shop';
import { space } from '../../constants/theme';
import { errorMessage } from '../../i18n';
import { ChangeCard } from './ChangeCard';

const Difference = ({ label, amountP }) =>
  amountP !== 0 && (
    <AmountRow
      signed
      label={label}
      amountP={amountP}
      color={amountP > 0 ? 'caution' : 'positive'}
    />
  );

function NewTotal({ agreed, totals }) {
  const { t } = useTranslation('checkout');
  const { coupon, gstP } = totals;
  const notes = [
    gstP > 0 && t('changed.gst', { gstP }),
    coupon?.savesP > 0 && t('changed.couponStays'),
  ];
  return (
    <View style={styles.sums}>
      {agreed.totalP !== totals.totalP && (
        <>
          <AmountRow label={t('changed.earlier')} amountP={agreed.totalP} />
          <Difference
            label={t('changed.items')}
            amountP={totals.subtotalP - agreed.subtotalP}
          />
          <Difference
            label={t('changed.coupon')}
            amountP={agreed.couponP - totals.couponP}
          />
          <Difference
            label={t('cart:summary.delivery')}
            amountP={totals.deliveryFeeP - agreed.deliveryFeeP}
          />
          <Divider />
        </>
      )}
      <TotalRow
        label={
          agreed.totalP === totals.totalP
            ? t('cart:summary.total')
            : t('changed.newTotal')
        }
        totalP={totals.totalP}
      />
      <Text variant="caption" color="quiet">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

/** Asks the shopper to accept what has changed. With `onPay`, accepting also pays. */
export function ChangesSheet({ news, totals, outOfStockIds, onPay }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const isBuyNow = Boolean(useRoute().params?.buyNow);
  const { agreed, changes, accept } = news;
  const hasGoods = totals.lines.length > 0;
  const acceptAndPay = () => {
    accept();
    onPay?.();
  };
  const footer = (
    <>
      {hasGoods && (
        <Button
          label={onPay ? t('changed.acceptAndPay') : t('changed.accept')}
          amountP={totals.totalP}
          onPress={acceptAndPay}
        />
      )}
      <Button
        variant="secondary"
        label={isBuyNow ? t('changed.toProduct') : t('changed.toCart')}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('changed.title', {
        context: changes.length === 1 ? changes[0].kind : undefined,
      })}
      subtitle={t('changed.notCharged')}
      onClose={accept}
      footer={footer}
    >
      {changes
        .filter(change => change.was || change.now)
        .map(change => (
          <ChangeCard
            key={`${change.kind} ${change.productId}`}
            change={change}
            isOutOfStock={outOfStockIds.includes(change.productId)}
          />
        ))}
      {changes.some(({ kind }) => kind === 'coupon') && (
        <Notice
          title={t('coupons:notApplied', totals.coupon)}
          message={errorMessage(totals.coupon.refusal)}
        />
      )}
      {hasGoods && <NewTotal agreed={agreed} totals={totals} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sums: { gap: space.xs, paddingHorizontal: space.lg },
});
