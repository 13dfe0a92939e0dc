import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components';
import { space } from '../../constants/theme';
import { CLEARED, countChosen, describePrices } from './filters';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

export function FilterBar({ search, results, onChange }) {
  const { t } = useTranslation('search');
  const [sheet, setSheet] = useState(null);
  const { sort = 'relevance', category, brand = [] } = search;
  const { categories, subcategories, brands } = results?.facets ?? {};
  const prices = describePrices(t, search);
  const moreChosen = countChosen(search, CLEARED.more);
  const close = () => setSheet(null);

  function choose(changes) {
    close();
    onChange(changes);
  }

  const opens = (name, chosen) => (
    <Chip
      role="button"
      label={chosen || t(`filter.${name}`)}
      endIcon="chevron-down"
      selected={Boolean(chosen)}
      onPress={() => setSheet(name)}
    />
  );
  const removes = (name, label) => (
    <Chip
      role="button"
      selected
      label={label}
      spokenLabel={t('removeFilter', { name: label })}
      endIcon="close"
      onPress={() => onChange(CLEARED[name])}
    />
  );
  const canNarrow = results
    ? categories.length > 1 || subcategories.length > 1
    : !category;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="swap-vertical"
          label={t(`sortChip.${sort}`)}
          onPress={() => setSheet('sort')}
        />
        {Boolean(category) && removes('category', category)}
        {canNarrow && opens('category')}
        {brands?.length !== 0 &&
          opens(
            'brand',
            brand.length > 1 ? t('brands', { count: brand.length }) : brand[0],
          )}
        {prices ? removes('price', prices) : opens('price')}
        {opens('more', moreChosen > 0 && `${t('filter.more')} · ${moreChosen}`)}
      </ScrollView>
      {sheet === 'sort' && (
        <SortSheet sort={sort} onChoose={choose} onClose={close} />
      )}
      {sheet && sheet !== 'sort' && (
        <FilterSheet
          name={sheet}
          search={search}
          onChoose={choose}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
});
