import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Text, Touchable } from '../../components';
import { space } from '../../constants/theme';
import { describePrices } from './filters';

const GAP = '\u0000';

/** A sentence whose `{{q}}` is its child. What the shopper typed is never read as markup. */
function Sentence({ words, children, ...text }) {
  const [before, after] = words.split(GAP);
  return (
    <Text numberOfLines={2} {...text}>
      {before}
      {children}
      {after}
    </Text>
  );
}

/** The query with each guess in its word's place, or the guesses alone where that cannot be told. */
function asGuessed(q, guesses) {
  const meanings = new Map(guesses.map(({ typed, meant }) => [typed, meant]));
  const typed = q.toLowerCase().split(/\s+/);
  const guessed = [...meanings.keys()];
  return guessed.every(word => typed.includes(word))
    ? typed.map(word => meanings.get(word) ?? word).join(' ')
    : [...meanings.values()].join(', ');
}

/** How the words were read: each guess with a way to undo it, a price in them, and what the shop lacks. */
export function Reading({ search: { q }, results, onChange }) {
  const { t } = useTranslation('search');
  const { guesses, missingWords, closestFrom, priceInWords } = results;
  const prices = describePrices(t, priceInWords);
  const isPartlyKnown =
    missingWords.length > 0 && missingWords.length < q.split(/\s+/).length;
  return (
    <>
      {guesses.length > 0 && (
        <Touchable
          aria-live="polite"
          onPress={() => onChange({ exact: true })}
          style={[styles.part, styles.guess]}
        >
          <Sentence words={t('summary.guessed', { q: GAP })}>
            <Text variant="strong">{asGuessed(q, guesses)}</Text>
          </Sentence>
          <Sentence
            variant="caption"
            color="quiet"
            words={t('summary.instead', { q: GAP })}
          >
            <Text variant="caption" weight="bold" color="link">
              {q}
            </Text>
          </Sentence>
        </Touchable>
      )}
      {prices && (
        <Text variant="caption" color="quiet" style={styles.part}>
          {t('summary.prices', { prices })}
        </Text>
      )}
      {closestFrom === 0 && (
        <Notice
          tone="neutral"
          icon="magnify-close"
          title={t('lacking.title', { q })}
          message={
            isPartlyKnown
              ? t('lacking.words', { words: missingWords.join(', ') })
              : t('lacking.related')
          }
          style={styles.part}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { marginTop: space.xs, marginHorizontal: space.gutter },
  guess: { justifyContent: 'center' },
});
