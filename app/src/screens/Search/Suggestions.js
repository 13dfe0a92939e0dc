import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSuggestions } from '../../api/search';
import {
  Card,
  EmptyState,
  Icon,
  IconButton,
  Row,
  SectionTitle,
  Text,
  Touchable,
} from '../../components';
import { space } from '../../constants/theme';
import {
  forgetSearch,
  forgetSearches,
  rememberSearch,
  useRecentSearches,
} from '../../stores/recentSearches';
import { searchOf } from './filters';

const ICONS = {
  query: 'magnify',
  brand: 'tag-outline',
  category: 'shape-outline',
};

/** What is still to be typed is in bold. */
function SuggestionRow({ icon, text, typed = text, note, onPress, button }) {
  const typedLength = text.toLowerCase().startsWith(typed.toLowerCase())
    ? typed.length
    : 0;
  // Devanagari letters join, so a change of weight inside a word would break it.
  const boldFrom = /[\u0900-\u097f]/.test(text) ? text.length : typedLength;
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        label={note ? `${text}, ${note}` : text}
        onPress={onPress}
        style={styles.choice}
      >
        <Icon name={icon} color="quiet" />
        <View style={styles.words}>
          <Text numberOfLines={1}>
            {text.slice(0, boldFrom)}
            <Text variant="strong">{text.slice(boldFrom)}</Text>
          </Text>
          {note && (
            <Text variant="caption" color="quiet">
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      {button && <IconButton variant="plain" color="quiet" {...button} />}
    </Row>
  );
}

function Recent({ grocery, onSearch }) {
  const { t } = useTranslation('search');
  const queries = useRecentSearches();
  if (queries.length === 0) {
    return (
      <EmptyState
        compact
        icon="magnify"
        title={t('start.title')}
        message={grocery ? t('start.grocery') : t('start.all')}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title={t('recent.title')}
        action={{ label: t('recent.clear'), onPress: forgetSearches }}
      />
      <Card paper divided>
        {queries.map(q => (
          <SuggestionRow
            key={q}
            icon="history"
            text={q}
            onPress={() => onSearch(q)}
            button={{
              icon: 'close',
              label: t('recent.remove', { q }),
              onPress: () => forgetSearch(q),
            }}
          />
        ))}
      </Card>
    </>
  );
}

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
    {props.typed ? <Completions {...props} /> : <Recent {...props} />}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter },
  row: { marginRight: -space.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
