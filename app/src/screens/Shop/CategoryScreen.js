import { useCategory } from '../../api/storefront';
import { QueryState, Screen } from '../../components';
import { CartButton } from '../../components/CartButton';
import { CategoryGrid } from '../../components/CategoryTiles';
import { ProductRows } from '../../components/ProductRows';
import { StorefrontSkeleton } from '../../components/Storefront';

export function CategoryScreen({ navigation, route }) {
  const { name, grocery } = route.params;
  const query = useCategory(name, grocery);
  const seeAll = ({ about = name }) =>
    navigation.push('Search', { category: about, grocery });
  return (
    <Screen title={name} right={<CartButton />} onRefresh={query.refetch}>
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
