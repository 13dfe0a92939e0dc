import { findByName } from '@potli/rules/nameSearch.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCategories } from '../../api/storefront';
import { PagedList, Screen, SearchField } from '../../components';
import { CartButton, CategoryTile, useTileGrid } from '../../components/shop';
import { space } from '../../constants/theme';

export function CategoriesScreen({ route }) {
  const { t } = useTranslation('shop');
  const [typed, setTyped] = useState('');
  const query = useCategories(route.params?.grocery);
  const { categories = [], subcategories = [] } = query.data ?? {};
  const found = typed.trim()
    ? findByName(
        [...categories, ...subcategories],
        typed,
        ({ name, hindiName }) => `${name} ${hindiName ?? ''}`,
      )
    : categories;
  const { across, look } = useTileGrid(found);
  return (
    <Screen title={t('allCategories')} right={<CartButton />} scroll={false}>
      <SearchField
        label={t('findCategory')}
        value={typed}
        onChangeText={setTyped}
        style={styles.field}
      />
      <PagedList
        key={across}
        query={{ ...query, data: query.data && found }}
        numColumns={across}
        keyExtractor={({ parent, name }) => `${parent} ${name}`}
        renderItem={({ item }) => <CategoryTile category={item} {...look} />}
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
  field: { marginTop: space.md, marginHorizontal: space.gutter },
});
