import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';
import { layoutFor } from '../../utils/layouts';
import { PagedList } from '../PagedList';
import { Row } from '../Row';
import { Skeleton, SkeletonRows } from '../Skeleton';
import { GroceryRow } from './GroceryRow';
import { ProductCard } from './ProductCard';

/** The width that puts two cards across the screen. */
export const useCardWidth = () =>
  Math.floor((useWindowDimensions().width - 2 * space.gutter - space.md) / 2);

export const ProductGridSkeleton = ({ rows = 2 }) =>
  Array.from({ length: rows }, (_, index) => (
    <Row key={index} gap="md">
      <Skeleton height={230} radius="product" style={styles.half} />
      <Skeleton height={230} radius="product" style={styles.half} />
    </Row>
  ));

function useRenderItem(layout, count) {
  const width = useCardWidth();
  // Cards do not depend on the count, so a new page leaves those on show alone.
  const lastRow = layout === 'rows' ? count - 1 : null;
  return useCallback(
    ({ item, index }) =>
      layout === 'rows' ? (
        <GroceryRow
          key={item.id}
          product={item}
          isFirst={index === 0}
          isLast={index === lastRow}
        />
      ) : (
        <ProductCard
          key={item.id}
          product={item}
          width={width}
          isTall={layout === 'tall'}
        />
      ),
    [layout, width, lastRow],
  );
}

/** A few products, inside a screen that scrolls. */
export function ProductGrid({ products, layout = layoutFor(products) }) {
  const renderItem = useRenderItem(layout, products.length);
  return (
    <View style={layout !== 'rows' && styles.grid}>
      {products.map((item, index) => renderItem({ item, index }))}
    </View>
  );
}

const idOf = product => product.id;

/** Any number of products, as a PagedList in the layout that suits them. */
export function ProductList({
  query,
  layout = layoutFor(query.data ?? []),
  contentContainerStyle,
  ...list
}) {
  const renderItem = useRenderItem(layout, query.data?.length);
  const shape =
    layout === 'rows'
      ? {
          initialNumToRender: 7,
          maxToRenderPerBatch: 3,
          skeleton: <SkeletonRows count={6} height={88} />,
        }
      : {
          numColumns: 2,
          initialNumToRender: 3,
          maxToRenderPerBatch: 1,
          columnWrapperStyle: styles.pair,
          skeleton: <ProductGridSkeleton />,
        };
  return (
    <PagedList
      key={shape.numColumns}
      query={query}
      keyExtractor={idOf}
      renderItem={renderItem}
      // Without it FlatList wraps renderItem afresh each time, and every cell is drawn again.
      strictMode
      windowSize={7}
      updateCellsBatchingPeriod={16}
      onEndReachedThreshold={3}
      contentContainerStyle={[
        layout === 'rows' && styles.joined,
        contentContainerStyle,
      ]}
      {...shape}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  pair: { gap: space.md },
  joined: { gap: 0 },
  half: { flex: 1 },
});
