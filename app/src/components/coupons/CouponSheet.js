import { parseCouponCode } from '@potli/rules/coupons.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useParsedForm } from '../../hooks/useParsedForm';
import { Card, FormField, Hint, LinkButton, QueryState, Sheet } from '..';
import { CouponOffer } from './CouponOffer';

const PARSERS = { coupon: parseCouponCode };

export function CouponSheet({ query, offers, chosenCode, onChoose, onClose }) {
  const { t } = useTranslation('coupons');
  const form = useParsedForm(PARSERS, { coupon: '' });
  const apply = code => onChoose(code).then(onClose);
  const applyTyped = form.submit(({ coupon }) => apply(coupon));
  const applying = useMutation({
    mutationFn: apply,
    onSettled: () => query.refetch(),
  });
  return (
    <Sheet
      visible
      title={t('title')}
      subtitle={t('onePerOrder')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="coupon"
        label={t('code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={applyTyped}
        right={
          <LinkButton
            label={t('apply')}
            disabled={form.formState.isSubmitting}
            onPress={applyTyped}
            style={styles.apply}
          />
        }
      />
      <QueryState compact query={query} isEmpty={() => false}>
        {() =>
          offers.length === 0 ? (
            <Hint>{t('none')}</Hint>
          ) : (
            <Card divided paper>
              {offers.map(offer => (
                <CouponOffer
                  key={offer.code}
                  offer={offer}
                  isChosen={offer.code === chosenCode}
                  isBusy={applying.isPending}
                  onApply={() => applying.mutate(offer.code)}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  apply: { paddingHorizontal: space.lg },
});
