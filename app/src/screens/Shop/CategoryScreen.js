import { useTranslation } from 'react-i18next';
import { useCategory } from '../../api/storefront';
import { QueryState, Screen, SearchButton } from '../../components';
import {
  CartButton,
  CategoryGrid,
  ProductRows,
  StorefrontSkeleton,
  useBasketBar,
} from '../../components/shop';
import * as Routes from '../../constants/routes.js';

export function CategoryScreen({ navigation, route }) {
  const { t } = useTranslation('search');
  const { name, grocery } = route.params;
  const query = useCategory(name, grocery);
  const basketBar = useBasketBar(grocery);
  const seeAll = ({ about = name }) =>
    navigation.push(Routes.Search, { category: about, grocery });
  const search = () =>
    navigation.push(Routes.Search, {
      category: name,
      grocery,
      startsTyping: true,
    });
  return (
    <Screen
      title={name}
      right={<CartButton />}
      footer={basketBar}
      onRefresh={query.refetch}
    >
      <SearchButton label={t('field.within', { name })} onPress={search} />
      <QueryState query={query} skeleton={<StorefrontSkeleton />}>
        {({ categories, rows }) => (
          <>
            <CategoryGrid categories={categories} />
            <ProductRows rows={rows} onSeeAll={seeAll} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
