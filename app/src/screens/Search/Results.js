import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearchResults } from '../../api/search';
import { PagedList, Row, SectionTitle } from '../../components';
import {
  ProductGridSkeleton,
  useProductGrid,
} from '../../components/ProductGrid';
import { space } from '../../constants/theme';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { Summary } from './Summary';

function CloseMatches({ items }) {
  const { t } = useTranslation('search');
  const { renderItem } = useProductGrid();
  return (
    <View style={styles.close}>
      <SectionTitle title={t('closeMatches')} />
      <Row wrap gap="md" style={styles.cards}>
        {items.map(item => (
          <Row key={item.id} style={styles.cards}>
            {renderItem({ item })}
          </Row>
        ))}
      </Row>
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
      initialNumToRender={3}
      windowSize={9}
      contentContainerStyle={styles.list}
      {...useProductGrid()}
      {...(endsWithClose && {
        ListFooterComponent: <CloseMatches items={items.slice(closestFrom)} />,
      })}
    />
  );
}

/** While `hidden` it stays mounted, so that leaving the keyboard needs no new request. */
export const Results = memo(({ search, onChange, hidden }) => {
  const query = useSearchResults(search);
  const shared = {
    search,
    results: query.data,
    onChange: changes => onChange({ ...search, ...changes }),
  };
  return (
    <View style={[styles.fill, hidden && styles.hidden]}>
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
  hidden: { display: 'none' },
  list: { paddingTop: space.xs },
  close: { gap: space.md, paddingTop: space.sm },
  cards: { alignItems: 'stretch' },
});
