import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, SearchField } from '../../components';
import { CartButton, useBasketBar } from '../../components/shop';
import { useBackButton } from '../../hooks/useBackButton';
import { rememberSearch } from '../../stores/recentSearches';
import { Results } from './Results';
import { Suggestions } from './Suggestions';

const MAX_QUERY_LENGTH = 200;

function Search({ q = '', category, brand, grocery, startsTyping }) {
  const { t } = useTranslation('search');
  const field = useRef(null);
  const basketBar = useBasketBar(grocery);
  const opened = { q, category, brand: brand && [brand], grocery };
  const [search, setSearch] = useState(
    (q || category || brand) && !startsTyping ? opened : null,
  );
  const [draft, setDraft] = useState(search ? null : '');
  const isTyping = draft !== null;

  // New words look within the category or brand that was opened, until its chip is taken off.
  const scope = {
    category: category && (search ?? opened).category,
    brand: brand && (search ?? opened).brand,
  };
  const scopeName = scope.category ?? scope.brand?.join(', ');
  const unscopedLabel = grocery ? t('field.grocery') : t('field.all');

  function stopTyping() {
    setDraft(null);
    field.current.blur();
  }

  function show(next) {
    setSearch({ q: '', grocery, ...next });
    stopTyping();
  }

  function searchFor(text) {
    if (text.trim()) {
      rememberSearch(text.trim());
      show({ ...scope, q: text.trim() });
    } else if (scopeName) {
      show(scope);
    }
  }

  const canReturnToResults = isTyping && search !== null;
  useBackButton(stopTyping, useIsFocused() && canReturnToResults);

  return (
    <Screen
      scroll={false}
      header={
        <Header
          right={<CartButton />}
          onBack={canReturnToResults ? stopTyping : undefined}
        >
          <SearchField
            ref={field}
            label={
              scopeName ? t('field.within', { name: scopeName }) : unscopedLabel
            }
            value={draft ?? search.q}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus={search === null}
            onFocus={() => setDraft(typed => typed ?? search.q)}
            onChangeText={setDraft}
            onClear={() => {
              setDraft('');
              field.current.focus();
            }}
            onSubmitEditing={() => searchFor(draft ?? search.q)}
          />
        </Header>
      }
      footer={!isTyping && basketBar}
    >
      {isTyping && (
        <Suggestions
          typed={draft.trim()}
          grocery={grocery}
          onSearch={searchFor}
          onBrowse={show}
          onFill={setDraft}
        />
      )}
      {search && (
        <Results search={search} onChange={setSearch} hidden={isTyping} />
      )}
    </Screen>
  );
}

export const SearchScreen = ({ route: { params } }) => (
  <Search
    key={JSON.stringify(params)}
    {...params}
    grocery={params?.grocery || undefined}
  />
);
