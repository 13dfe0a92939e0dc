import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCategoryName } from '../../api/storefront';
import { Chip, EmptyState, Row, Text } from '../../components';
import { space } from '../../constants/theme';
import { ALL_CLEARED, isFiltered, searchOf } from './filters';

function wayOut(t, search, onChange) {
  if (isFiltered(search)) {
    return {
      message: t('none.filtered'),
      action: {
        label: t('none.clearFilters'),
        onPress: () => onChange(ALL_CLEARED),
      },
    };
  }
  if (search.grocery && !search.exact) {
    return {
      message: t('none.inGrocery'),
      action: {
        label: t('none.everywhere'),
        onPress: () => onChange({ grocery: undefined }),
      },
    };
  }
  return {
    message: t('none.message'),
    action: search.exact && {
      label: t('none.correct'),
      onPress: () => onChange({ exact: undefined }),
    },
  };
}

export function NoResults({ search, results: { broader }, onChange }) {
  const { t } = useTranslation('search');
  const categoryName = useCategoryName(search.grocery);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="magnify-close"
        title={search.q ? t('none.titleFor', { q: search.q }) : t('none.title')}
        {...wayOut(t, search, onChange)}
      >
        {broader.length > 0 && (
          <Text variant="strong" style={styles.heading}>
            {t('none.broader')}
          </Text>
        )}
        <Row wrap style={styles.chips}>
          {broader.map(idea => (
            <Chip
              key={idea.text}
              label={
                idea.kind === 'category' ? categoryName(idea.text) : idea.text
              }
              style={styles.chip}
              onPress={() =>
                onChange({
                  ...ALL_CLEARED,
                  exact: undefined,
                  ...searchOf(idea),
                })
              }
            />
          ))}
        </Row>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { marginTop: space.lg },
  chips: { alignSelf: 'stretch', justifyContent: 'center', rowGap: 0 },
  chip: { maxWidth: '100%' },
});
