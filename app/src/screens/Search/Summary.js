import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { space } from '../../constants/theme';
import { formatCount } from '../../utils/counts';
import { describePrices } from './filters';

const GAP = '\u0000';

/** A sentence whose `{{q}}` is an element. What the shopper typed is never read as markup. */
function Sentence({ words, q, ...text }) {
  const [before, after] = words.split(GAP);
  return (
    <Text numberOfLines={2} {...text}>
      {before}
      {after !== undefined && q}
      {after}
    </Text>
  );
}

function headline(t, search, { total, totalIsEstimate, closestFrom }) {
  const values = {
    q: GAP,
    count: total,
    total: formatCount(total, totalIsEstimate),
  };
  if (closestFrom === 0) {
    return t('summary.closest', values);
  }
  return search.q
    ? t('summary.results', {
        ...values,
        ...(closestFrom && { count: closestFrom, total: closestFrom }),
      })
    : t('summary.products', values);
}

export function Summary({ search, results, isLoading, onChange }) {
  const { t } = useTranslation('search');
  if (!results) {
    return (
      <View style={styles.summary}>
        {isLoading && <Text color="quiet">{t('summary.searching')}</Text>}
      </View>
    );
  }
  const prices = describePrices(t, results.priceInWords);
  return (
    <View aria-live="polite" style={styles.summary}>
      <Sentence
        words={headline(t, search, results)}
        q={<Text variant="strong">{results.correctedTo ?? search.q}</Text>}
      />
      {prices && (
        <Text variant="caption" color="quiet">
          {t('summary.prices', { prices })}
        </Text>
      )}
      {results.correctedTo && (
        <Touchable
          label={t('summary.instead', { q: search.q })}
          onPress={() => onChange({ exact: true })}
          style={styles.instead}
        >
          <Sentence
            variant="caption"
            color="quiet"
            numberOfLines={1}
            words={t('summary.instead', { q: GAP })}
            q={
              <Text variant="caption" weight="bold" color="link">
                {search.q}
              </Text>
            }
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: space.md, paddingHorizontal: space.gutter },
  // The target reaches up over the headline, where it covers no other control.
  instead: { justifyContent: 'flex-end', marginTop: -(space.xxl + space.xs) },
});
