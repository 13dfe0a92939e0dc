import { useTranslation } from 'react-i18next';
import { useWholeRow } from '../../api/storefront';
import { Screen } from '../../components';
import { CartButton, ProductList, useBasketBar } from '../../components/shop';

/** The whole of one row of Home or Grocery. */
export function PicksScreen({ navigation, route }) {
  const { t } = useTranslation('shop');
  const { front, kind } = route.params;
  const query = useWholeRow(front, kind);
  const basketBar = useBasketBar(front === 'grocery');
  return (
    <Screen
      title={t(`product:rows.${kind}`)}
      right={<CartButton />}
      scroll={false}
      footer={basketBar}
    >
      <ProductList
        query={query}
        empty={{
          icon: 'storefront-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('keepShopping'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
