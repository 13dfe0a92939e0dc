import { findByName } from '@potli/rules/nameSearch.js';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSuggestions } from '../../api/search';
import { Card } from '../../components';
import { space } from '../../constants/theme';
import { useRecentSearches } from '../../stores/recentSearches';
import { Start } from './Start';
import { SuggestionRow } from './SuggestionRow';

const MOST_RECENTS = 3;
const FIRST_ROWS = 4;

const ICONS = {
  query: 'magnify',
  brand: 'tag-outline',
  category: 'shape-outline',
};

const isQuery = (item, text) =>
  item.kind === 'query' && item.text.toLowerCase() === text.toLowerCase();

function Completions({ typed, within, onSearch, onFill }) {
  const { t } = useTranslation('search');
  const recents = findByName(useRecentSearches(), typed, q => q).slice(
    0,
    MOST_RECENTS,
  );
  const offered = useSuggestions(typed, within).data?.items ?? [];
  const items = [
    ...recents.map(text => ({ text, kind: 'query', icon: 'history' })),
    ...offered.filter(item => !recents.some(text => isQuery(item, text))),
  ];
  // The rows nearest the field are painted without waiting for more to be built.
  const shown = Math.max(FIRST_ROWS, useDeferredValue(items.length));
  return (
    <Card paper divided>
      {items
        .slice(0, shown)
        .map(({ text, kind, icon = ICONS[kind] }, place) => (
          // By place, so that each key typed rewrites the rows instead of building new ones.
          <SuggestionRow
            key={place}
            icon={icon}
            text={text}
            typed={typed}
            note={kind === 'query' ? undefined : t(`filter.${kind}`)}
            onPress={() => onSearch(text, kind)}
            button={{
              icon: 'arrow-top-left',
              label: t('fill', { q: text }),
              onPress: () => onFill(`${text} `),
            }}
          />
        ))}
      {!items.some(item => isQuery(item, typed)) && (
        <SuggestionRow
          icon="magnify"
          text={t('searchFor', { q: typed })}
          onPress={() => onSearch(typed)}
        />
      )}
    </Card>
  );
}

const Offers = memo(props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {props.typed ? (
      <Completions {...props} />
    ) : (
      <Start grocery={props.within.grocery} onSearch={props.onSearch} />
    )}
  </ScrollView>
));

/** The list follows a moment behind the field, so a key's request leaves before any row is drawn. */
export const Suggestions = ({ typed, ...props }) => (
  <Offers typed={useDeferredValue(typed)} {...props} />
);

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter },
});
