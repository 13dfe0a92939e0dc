import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components';
import { space } from '../../constants/theme';
import { chosenIn } from './filterSections';

const QUICK_FILTERS = 7;

/** `within` is the `{name, onLeave}` of the category or brand that the words are looked for in. */
export function FilterBar({ sections, within, onFilter, onSort }) {
  const { t } = useTranslation('search');
  const chosen = chosenIn(sections).length;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="button"
          icon="tune-variant"
          label={chosen ? t('filters.counted', { chosen }) : t('filters.title')}
          selected={chosen > 0}
          onPress={() => onFilter()}
        />
        {onSort && (
          <Chip label={t('sortChip')} endIcon="chevron-down" onPress={onSort} />
        )}
        {within && (
          <Chip
            role="button"
            selected
            label={within.name}
            spokenLabel={t('removeFilter', { name: within.name })}
            endIcon="close"
            onPress={within.onLeave}
          />
        )}
        {sections.slice(0, QUICK_FILTERS).map(section => (
          <Chip
            key={section.key}
            role="button"
            label={section.title}
            endIcon="chevron-down"
            selected={section.chosen.length > 0}
            onPress={() => onFilter(section.key)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
});
