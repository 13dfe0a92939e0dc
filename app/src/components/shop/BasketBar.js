import { nextCashbackTier } from '@potli/rules/cashback.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCart, useHasGroceries } from '../../api/cartStore';
import * as Routes from '../../constants/routes.js';
import { colors, radii, sizes, space } from '../../constants/theme';
import { unbroken } from '../../utils/unbroken';
import { Amount } from '../Amount';
import { Icon } from '../Icon';
import { ProductPicture } from '../ProductPicture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PICTURES = 2;

function tierWords(t, { cashbackP, groceryP }) {
  const next = nextCashbackTier(groceryP);
  if (!next) {
    return t('basket.topTier', { cashbackP });
  }
  return cashbackP > 0
    ? t('basket.nextTier', { cashbackP, ...next })
    : t('basket.firstTier', next);
}

function BasketBar() {
  const { t } = useTranslation('grocery');
  const navigation = useNavigation();
  const basket = useCart('grocery');
  const { lines, itemCount, groceryP, savingsP } = basket;
  return (
    <>
      <Text
        variant="caption"
        weight="medium"
        color="positive"
        align="center"
        style={styles.tier}
      >
        {tierWords(t, basket)}
      </Text>
      <Touchable
        onPress={() => navigation.navigate(Routes.Cart)}
        style={styles.bar}
      >
        {lines.slice(-PICTURES).map(({ product }, at) => (
          <ProductPicture
            key={product.id}
            image={product.images[0]}
            size={38}
            style={[styles.picture, at > 0 && styles.overlapping]}
          />
        ))}
        <View style={styles.words}>
          <Text variant="caption" color="white">
            <Amount amountP={groceryP} color="white" />{' '}
            {unbroken(t('basket.items', { count: itemCount }))}
          </Text>
          {savingsP > 0 && (
            <Text variant="caption" color="dim">
              {t('basket.saved', { savingsP })}
            </Text>
          )}
        </View>
        <Text variant="strong" color="brass">
          {t('basket.view')}
        </Text>
        <Icon name="chevron-right" size={18} color="brass" />
      </Touchable>
    </>
  );
}

/** The footer of a screen that `showsGroceries`, once the basket holds any. */
export const useBasketBar = showsGroceries =>
  useHasGroceries() && showsGroceries && <BasketBar />;

const styles = StyleSheet.create({
  tier: { marginVertical: -space.xs },
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  picture: { borderWidth: 1, borderColor: colors.navy },
  overlapping: { marginLeft: -space.lg },
  words: { flex: 1, paddingLeft: space.sm },
});
