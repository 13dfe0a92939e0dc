import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFront } from '../../api/storefront';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Carousel } from '../../components/Carousel';
import { CategoryTile, PictureTile } from '../../components/shop/CategoryTiles';
import { Storefront } from '../../components/shop/Storefront';
import * as Routes from '../../constants/routes.js';
import { inOwnLanguage } from '../../utils/categories';
import { HomeHeader } from './HomeHeader';

const SHORT_NAME = 8;

// Not a whole number, so that a cut tile shows that there are more.
const WIDE_TILES_IN_VIEW = 3.8;

const CategoryStrip = memo(({ categories }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const hasLongNames = categories.some(
    ({ name, hindiName }) => inOwnLanguage(name, hindiName).length > SHORT_NAME,
  );
  const { width } = useWindowDimensions();
  const look = {
    size: 64,
    width: hasLongNames ? width / WIDE_TILES_IN_VIEW : 64,
  };
  return (
    <Carousel
      data={categories}
      gap={hasLongNames ? 'xs' : 'sm'}
      initialNumToRender={Math.ceil(width / look.width)}
      keyExtractor={category => category.name}
      renderItem={({ item }) => <CategoryTile category={item} {...look} />}
      ListFooterComponent={
        <PictureTile
          name={t('seeAll')}
          icon="view-grid-outline"
          onPress={() => navigation.navigate(Routes.Categories)}
          {...look}
        />
      }
    />
  );
});

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('shop');
  const query = useFront('home');
  return (
    <Storefront
      front="home"
      query={query}
      header={<HomeHeader address={query.data?.address} />}
      belowDeals={
        <Card paper divided>
          <ListRow
            icon="package-variant-closed"
            title={t('orders')}
            onPress={() => navigation.navigate(Routes.Orders)}
          />
        </Card>
      }
    >
      {({ categories }) =>
        categories.length > 0 && <CategoryStrip categories={categories} />
      }
    </Storefront>
  );
}
