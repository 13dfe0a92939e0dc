import { findByName } from '@potli/rules/nameSearch.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useBrandsLike } from '../../api/search';
import {
  ChoiceMark,
  EmptyState,
  SearchField,
  Text,
  Touchable,
} from '../../components';
import { Swatch } from '../../components/shop';
import { space } from '../../constants/theme';
import { formatCount } from '../../utils/counts';
import { anyOf } from './filterOptions';
import { PriceRange } from './PriceRange';

const SEARCHABLE_FROM = 10;
const LONGEST_NAME = 60;

function Option({ option, onChange }) {
  const { t } = useTranslation('search');
  const { label, swatch, count, control, checked, changes } = option;
  const total = formatCount(count);
  return (
    <Touchable
      role={control}
      label={`${label}, ${t('summary.products', { count, total })}`}
      checked={checked}
      onPress={() => onChange(changes)}
      style={styles.option}
    >
      <ChoiceMark kind={control} checked={checked} />
      {Boolean(swatch) && <Swatch name={swatch} size={26} />}
      <Text variant={checked ? 'strong' : 'body'} style={styles.fill}>
        {label}
      </Text>
      <Text color={checked ? 'navy' : 'quiet'}>{total}</Text>
    </Touchable>
  );
}

/** The options of one filter. Brands too many to have been listed are looked up as they are typed. */
export function FilterPane({ section, draft, onChange }) {
  const { t } = useTranslation('search');
  const [typed, setTyped] = useState('');
  const wanted = typed.trim();
  const unlisted = useBrandsLike(draft, section.hasUnlisted ? wanted : '');
  const listed = wanted
    ? findByName(
        section.options,
        wanted,
        ({ label, swatch }) => `${label} ${swatch || ''}`,
      )
    : section.options;
  return (
    <View style={styles.fill}>
      {(section.options.length >= SEARCHABLE_FROM || section.hasUnlisted) && (
        <SearchField
          label={t('filters.find', { context: section.lists })}
          value={typed}
          maxLength={LONGEST_NAME}
          onChangeText={setTyped}
          style={styles.field}
        />
      )}
      <FlatList
        data={unlisted ? anyOf(draft, 'brand', unlisted) : listed}
        keyExtractor={option => option.label}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        renderItem={({ item }) => <Option option={item} onChange={onChange} />}
        ListHeaderComponent={
          section.key === 'price' ? (
            <PriceRange draft={draft} onChange={onChange} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            compact
            icon="filter-off-outline"
            title={t('filters.nothing')}
          />
        }
        contentContainerStyle={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { marginTop: space.md, marginHorizontal: space.gutter },
  options: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});
