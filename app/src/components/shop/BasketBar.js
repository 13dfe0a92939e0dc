import { nextCashbackTier } from '@potli/rules/cashback.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCart } from '../../api/cartStore';
import * as Routes from '../../constants/routes.js';
import { colors, radii, sizes, space } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function tierWords(t, cashbackP, next) {
  if (!next) {
    return t('basket.topTier', { cashbackP });
  }
  return cashbackP > 0
    ? t('basket.nextTier', { cashbackP, ...next })
    : t('basket.firstTier', next);
}

/** The bar fills as the basket nears its next cashback tier. */
function BasketBar({ basket: { itemCount, groceryP, cashbackP } }) {
  const { t } = useTranslation('grocery');
  const navigation = useNavigation();
  const next = nextCashbackTier(groceryP);
  const total = t('basket.total', { count: itemCount, totalP: groceryP });
  const tier = tierWords(t, cashbackP, next);
  const missing = next ? next.missingP / (groceryP + next.missingP) : 0;
  return (
    <Touchable
      label={`${t('basket.view')}: ${total}. ${tier}`}
      onPress={() => navigation.navigate(Routes.Cart)}
      style={styles.bar}
    >
      <View style={styles.track}>
        <View style={[styles.missing, { width: `${missing * 100}%` }]} />
      </View>
      <Icon name="basket-outline" color="white" />
      <View style={styles.words}>
        <Text variant="strong" color="white">
          {total}
        </Text>
        <Text variant="caption" color="white">
          {tier}
        </Text>
      </View>
      <Icon name="chevron-right" color="white" />
    </Touchable>
  );
}

/** The footer of a screen that `showsGroceries`, once the basket holds any. */
export function useBasketBar(showsGroceries) {
  const basket = useCart('grocery');
  return (
    showsGroceries && basket.itemCount > 0 && <BasketBar basket={basket} />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.positive,
  },
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
  },
  missing: { flex: 1, opacity: 0.25, backgroundColor: colors.black },
  words: { flex: 1, paddingVertical: space.sm },
});
