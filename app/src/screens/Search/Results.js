import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearchResults } from '../../api/search';
import { PagedList, SectionTitle } from '../../components';
import {
  ProductGrid,
  ProductGridSkeleton,
  useProductGrid,
} from '../../components/shop';
import { space } from '../../constants/theme';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { Summary } from './Summary';

function CloseMatches({ items }) {
  const { t } = useTranslation('search');
  return (
    <View style={styles.close}>
      <SectionTitle title={t('closeMatches')} />
      <ProductGrid products={items} />
    </View>
  );
}

function ProductList({ query }) {
  const { items, closestFrom } = query.data ?? {};
  const endsWithClose = closestFrom > 0;
  return (
    <PagedList
      query={{
        ...query,
        data: endsWithClose ? items.slice(0, closestFrom) : items,
      }}
      skeleton={<ProductGridSkeleton />}
      contentContainerStyle={styles.list}
      {...useProductGrid()}
      {...(endsWithClose && {
        ListFooterComponent: <CloseMatches items={items.slice(closestFrom)} />,
      })}
    />
  );
}

/** While `hidden` it stays laid out, so that the list is where it was when the keyboard is left. */
export const Results = memo(({ search, onChange, hidden }) => {
  const query = useSearchResults(search);
  const shared = {
    search,
    results: query.data,
    onChange: changes => onChange({ ...search, ...changes }),
  };
  return (
    <View
      aria-hidden={hidden}
      inert={hidden}
      style={[styles.fill, hidden && styles.hidden]}
    >
      {query.data?.total === 0 ? (
        <NoResults {...shared} />
      ) : (
        <>
          <Summary {...shared} isLoading={query.isLoading} />
          <FilterBar {...shared} />
          <ProductList key={JSON.stringify(search)} query={query} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  list: { paddingTop: space.xs },
  close: { gap: space.md, paddingTop: space.sm },
});
