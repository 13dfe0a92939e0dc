import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchItems, useSearchResults } from '../../api/search';
import { useCategoryName } from '../../api/storefront';
import { Footer } from '../../components';
import { ProductList, useBasketBar } from '../../components/shop';
import { space } from '../../constants/theme';
import { layoutFor } from '../../utils/layouts';
import { FilterBar } from './FilterBar';
import { chosenIn, filterSections } from './filterSections';
import { NoResults } from './NoResults';
import { Reading } from './Reading';
import { NO_SCOPE, scopeName } from './scope';
import { SortSheet } from './SortSheet';
import { Summary } from './Summary';

function Found({ search, layout }) {
  const { t } = useTranslation('search');
  const query = useSearchItems(search);
  const { items, closestFrom } = query.data ?? {};
  return (
    <ProductList
      query={{ ...query, data: items }}
      layout={layout}
      contentContainerStyle={layout === 'rows' ? styles.rows : styles.cards}
      heading={t('closeMatches')}
      headingAt={closestFrom || undefined}
    />
  );
}

export const Results = memo(({ search, scope, onChange, onFilter }) => {
  const { t } = useTranslation('search');
  const [isSorting, setSorting] = useState(false);
  const query = useSearchResults(search);
  const results = query.data;
  const layout = search.grocery ? 'rows' : layoutFor(results?.items ?? []);
  const basketBar = useBasketBar(layout === 'rows');
  const categoryName = useCategoryName(search.grocery);

  const change = changes => onChange({ ...search, ...changes });
  const sort = () => setSorting(true);
  const shared = { search, results, onChange: change };
  const sections = results
    ? filterSections(t, { facets: results.facets, search, scope, categoryName })
    : [];
  const chosen = chosenIn(sections);
  const name = search.q && scopeName(scope, categoryName);
  const isEmpty = results?.total === 0;
  const hasFailed = !results && !query.isLoading;
  return (
    <>
      {!hasFailed && (!isEmpty || chosen.length > 0) && (
        <FilterBar
          sections={sections}
          within={name ? { name, onLeave: () => change(NO_SCOPE) } : undefined}
          onFilter={onFilter}
          onSort={layout === 'rows' && sort}
        />
      )}
      {isEmpty ? (
        <NoResults {...shared} />
      ) : (
        <>
          {results && <Reading {...shared} />}
          {!hasFailed && layout !== 'rows' && (
            <Summary
              search={search}
              query={query}
              chosen={chosen}
              onSort={sort}
            />
          )}
          <Found key={JSON.stringify(search)} search={search} layout={layout} />
        </>
      )}
      {basketBar && <Footer>{basketBar}</Footer>}
      {isSorting && (
        <SortSheet
          sort={search.sort}
          onChoose={changes => {
            setSorting(false);
            change(changes);
          }}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  cards: { paddingTop: 0 },
  rows: { paddingTop: space.sm },
});
