import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, Row, Text } from '../../components';
import { space } from '../../constants/theme';
import { formatCount } from '../../utils/counts';
import { countOf } from './filters';

function countWords(t, search, results) {
  const count = countOf(results);
  const values = { count, total: formatCount(count) };
  if (results.closestFrom === 0) {
    return t('summary.related', values);
  }
  return search.q
    ? t('summary.results', values)
    : t('summary.products', values);
}

/** How many were found and with which filters, beside the order that they are in. */
export function Summary({ search, query, chosen, onSort }) {
  const { t } = useTranslation('search');
  const order = t(`sorted.${search.sort ?? 'relevance'}`);
  return (
    <Row style={styles.summary}>
      <Text
        aria-live="polite"
        color="quiet"
        numberOfLines={1}
        style={styles.words}
      >
        {query.isLoading && t('summary.searching')}
        {query.data && (
          <Text variant="strong">{countWords(t, search, query.data)}</Text>
        )}
        {chosen.length > 0 && ` · ${chosen.join(', ')}`}
      </Text>
      <LinkButton
        icon="swap-vertical"
        label={order}
        spokenLabel={`${t('sortChip')}: ${order}`}
        onPress={onSort}
        style={styles.sort}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.gutter },
  words: { flex: 1 },
  sort: { gap: 0 },
});
