import { useTranslation } from 'react-i18next';
import { useCategory, useCategoryName } from '../../api/storefront';
import { QueryState, Screen, SearchButton } from '../../components';
import {
  CartButton,
  CategoryGrid,
  ProductRows,
  StorefrontSkeleton,
  useBasketBar,
} from '../../components/shop';
import * as Routes from '../../constants/routes.js';
import { placeOf } from '../../utils/categories';

export function CategoryScreen({ navigation, route }) {
  const { t } = useTranslation('search');
  const { name, grocery } = route.params;
  const query = useCategory(name, grocery);
  const title = useCategoryName(grocery)(name);
  const basketBar = useBasketBar(grocery);
  const seeAll = ({ about = name, parent }) =>
    navigation.push(Routes.Search, {
      ...placeOf({ name: about, parent }),
      grocery,
    });
  const search = () =>
    navigation.push(Routes.Search, {
      category: name,
      grocery,
      startsTyping: true,
    });
  return (
    <Screen
      title={title}
      right={<CartButton />}
      footer={basketBar}
      onRefresh={query.refetch}
    >
      <SearchButton
        label={t('field.within', { name: title })}
        onPress={search}
      />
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
