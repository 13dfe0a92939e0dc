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
  const { across, look } = useTileGrid(query.data ?? []);
  const wanted = typed.trim().toLowerCase();
  const found = query.data?.filter(({ name }) =>
    name.toLowerCase().includes(wanted),
  );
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
        query={{ ...query, data: found }}
        numColumns={across}
        keyExtractor={category => category.name}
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
