import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { layoutFor } from '../../utils/layouts';
import { LongList } from '../LongList';
import { PagedList } from '../PagedList';
import { SectionTitle } from '../SectionTitle';
import { SkeletonRows } from '../Skeleton';
import { ProductCell, ProductGridSkeleton, useCardWidth } from './ProductGrid';

const HEADING = { id: 'heading' };

const idOf = item => item.id;
const typeOf = item => (item === HEADING ? 'heading' : 'product');

function spanOf(cell, item, _index, columns) {
  cell.span = item === HEADING ? columns : 1;
}

/**
 * Any number of products, as a PagedList in the layout that suits them. A `heading` comes before
 * the product whose index is `headingAt`.
 */
export function ProductList({
  query,
  layout = layoutFor(query.data ?? []),
  heading,
  headingAt = Infinity,
  contentContainerStyle,
  ...list
}) {
  const width = useCardWidth();
  const products = query.data;
  const isRows = layout === 'rows';
  const data = useMemo(
    () =>
      products?.flatMap((product, index) =>
        index === headingAt ? [HEADING, product] : product,
      ),
    [products, headingAt],
  );
  // Cards do not depend on the count, so a new page leaves those on show alone.
  const total = isRows ? products?.length : 0;
  const renderItem = useCallback(
    ({ item, index: place }) => {
      if (item === HEADING) {
        return <SectionTitle title={heading} style={styles.heading} />;
      }
      const [index, count] =
        place < headingAt
          ? [place, Math.min(headingAt, total)]
          : [place - headingAt - 1, total - headingAt];
      return (
        <ProductCell
          product={item}
          cardStyle={index % 2 === 0 ? styles.left : styles.right}
          {...{ layout, width, index, count }}
        />
      );
    },
    [layout, width, total, heading, headingAt],
  );
  return (
    <PagedList
      key={layout}
      as={LongList}
      query={query}
      data={data}
      keyExtractor={idOf}
      getItemType={typeOf}
      renderItem={renderItem}
      numColumns={isRows ? 1 : 2}
      overrideItemLayout={spanOf}
      onEndReachedThreshold={3}
      skeleton={
        isRows ? (
          <SkeletonRows count={6} height={88} />
        ) : (
          <ProductGridSkeleton />
        )
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  heading: { paddingVertical: space.md },
  left: { flexGrow: 1, marginBottom: space.md },
  right: { flexGrow: 1, marginBottom: space.md, alignSelf: 'flex-end' },
});
