import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { prefetchSuggestions } from '../../api/search';
import { useCategoryName } from '../../api/storefront';
import { Header, Screen, SearchField } from '../../components';
import { Covered } from '../../components/Covered';
import { CartButton } from '../../components/shop';
import { useBackButton } from '../../hooks/useBackButton';
import { rememberSearch } from '../../stores/recentSearches';
import { FilterPage } from './FilterPage';
import { searchOf } from './filters';
import { Results } from './Results';
import { scopeName, scopeOf } from './scope';
import { Suggestions } from './Suggestions';

const MAX_QUERY_LENGTH = 200;

function Search({ opened }) {
  const { t } = useTranslation('search');
  const { q = '', category, subcategory, brand, startsTyping } = opened;
  const grocery = opened.grocery || undefined;
  const field = useRef(null);
  const [search, setSearch] = useState(
    (q || category || subcategory || brand) && !startsTyping
      ? { q, category, subcategory, brand, grocery }
      : null,
  );
  const [draft, setDraft] = useState(search ? null : '');
  const [filtering, setFiltering] = useState(null);
  const filter = useCallback(openAt => setFiltering({ openAt }), []);
  const isTyping = draft !== null;

  const scope = useMemo(
    () => scopeOf(opened, search ?? opened),
    [opened, search],
  );
  const within = useMemo(() => ({ ...scope, grocery }), [scope, grocery]);
  const name = scopeName(scope, useCategoryName(grocery));
  const unscopedLabel = grocery ? t('field.grocery') : t('field.all');

  const stopTyping = useCallback(() => {
    setDraft(null);
    field.current.blur();
  }, []);

  const choose = useCallback(
    (text, kind = 'query') => {
      if (text) {
        rememberSearch(text);
      }
      setSearch({ ...within, ...searchOf({ text, kind }) });
      stopTyping();
    },
    [within, stopTyping],
  );

  function type(text) {
    prefetchSuggestions(text.trim(), within);
    setDraft(text);
  }

  function submit() {
    const text = (draft ?? search.q).trim();
    if (text || name) {
      choose(text);
    }
  }

  const canReturnToResults = isTyping && search !== null;
  useBackButton(stopTyping, useIsFocused() && canReturnToResults);

  const header = (
    <Header
      right={<CartButton />}
      onBack={canReturnToResults ? stopTyping : undefined}
    >
      <SearchField
        ref={field}
        label={name ? t('field.within', { name }) : unscopedLabel}
        value={draft ?? search.q}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={search === null}
        onFocus={() => setDraft(typed => typed ?? search.q)}
        onChangeText={type}
        onClear={() => {
          setDraft('');
          field.current.focus();
        }}
        onSubmitEditing={submit}
      />
    </Header>
  );
  return (
    <>
      <Covered isCovered={filtering !== null}>
        <Screen scroll={false} header={header}>
          {isTyping && (
            <Suggestions
              typed={draft.trim()}
              within={within}
              onSearch={choose}
              onFill={setDraft}
            />
          )}
          {search && (
            <Covered isCovered={isTyping}>
              <Results
                search={search}
                scope={scope}
                onChange={setSearch}
                onFilter={filter}
              />
            </Covered>
          )}
        </Screen>
      </Covered>
      {filtering && (
        <FilterPage
          {...filtering}
          search={search}
          scope={scope}
          onApply={filtered => {
            setSearch(filtered);
            setFiltering(null);
          }}
          onClose={() => setFiltering(null)}
        />
      )}
    </>
  );
}

export const SearchScreen = ({ route: { params = {} } }) => (
  <Search key={JSON.stringify(params)} opened={params} />
);
