import { useTranslation } from 'react-i18next';
import { useWishlist } from '../../api/wishlist';
import { Screen } from '../../components';
import { CartButton, ProductList } from '../../components/shop';

export function WishlistScreen({ navigation }) {
  const { t } = useTranslation('shop');
  const query = useWishlist();
  return (
    <Screen
      title={t('wishlist.title')}
      right={<CartButton />}
      scroll={false}
      savedAt={query.dataUpdatedAt}
    >
      <ProductList
        query={query}
        layout="square"
        empty={{
          icon: 'heart-outline',
          title: t('wishlist.empty'),
          message: t('wishlist.how'),
          action: { label: t('keepShopping'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
