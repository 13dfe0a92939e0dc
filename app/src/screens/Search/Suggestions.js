import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSuggestions } from '../../api/search';
import { Card } from '../../components';
import { space } from '../../constants/theme';
import { rememberSearch } from '../../stores/recentSearches';
import { searchOf } from './filters';
import { Start } from './Start';
import { SuggestionRow } from './SuggestionRow';

const ICONS = {
  query: 'magnify',
  brand: 'tag-outline',
  category: 'shape-outline',
};

function Completions({ typed, grocery, onSearch, onBrowse, onFill }) {
  const { t } = useTranslation('search');
  const items = useSuggestions(typed, grocery).data?.items ?? [];

  function choose({ text, kind }) {
    if (kind === 'query') {
      onSearch(text);
    } else {
      rememberSearch(text);
      onBrowse(searchOf({ text, kind }));
    }
  }

  return (
    <Card paper divided>
      {items.map(item => (
        <SuggestionRow
          key={item.text}
          icon={ICONS[item.kind]}
          text={item.text}
          typed={typed}
          note={item.kind === 'query' ? undefined : t(`filter.${item.kind}`)}
          onPress={() => choose(item)}
          button={{
            icon: 'arrow-top-left',
            label: t('fill', { q: item.text }),
            onPress: () => onFill(`${item.text} `),
          }}
        />
      ))}
      {!items.some(({ text }) => text === typed.toLowerCase()) && (
        <SuggestionRow
          icon="magnify"
          text={t('searchFor', { q: typed })}
          onPress={() => onSearch(typed)}
        />
      )}
    </Card>
  );
}

export const Suggestions = props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {props.typed ? <Completions {...props} /> : <Start {...props} />}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter },
});
