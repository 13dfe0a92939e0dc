import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCategoriesNamed } from '../../api/storefront';
import { PagedList, Screen, SearchField } from '../../components';
import { CartButton } from '../../components/CartButton';
import { CategoryTile, useTileGrid } from '../../components/CategoryTiles';
import { space } from '../../constants/theme';

export function CategoriesScreen({ route }) {
  const { t } = useTranslation('shop');
  const [typed, setTyped] = useState('');
  const query = useCategoriesNamed(typed, route.params?.grocery);
  const { across, look } = useTileGrid();
  return (
    <Screen title={t('allCategories')} right={<CartButton />} scroll={false}>
      <PagedList
        query={query}
        numColumns={across}
        keyExtractor={category => category.name}
        renderItem={({ item }) => <CategoryTile category={item} {...look} />}
        ListHeaderComponent={
          <SearchField
            label={t('findCategory')}
            value={typed}
            onChangeText={setTyped}
            style={styles.field}
          />
        }
        empty={{
          icon: 'view-grid-outline',
          title: t('noCategory.title'),
          message: t('noCategory.message'),
        }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md },
  field: { marginHorizontal: space.gutter - space.md },
});
