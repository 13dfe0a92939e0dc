import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../constants/theme';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { ProductCard } from './ProductCard';

const useCardWidth = () =>
  (useWindowDimensions().width - 2 * space.gutter - space.md) / 2;

/** A few products two across, inside a screen that scrolls. */
export function ProductGrid({ products }) {
  const width = Math.floor(useCardWidth());
  return (
    <Row wrap gap="md" style={styles.grid}>
      {products.map(product => (
        <ProductCard key={product.id} product={product} width={width} />
      ))}
    </Row>
  );
}

/** The props that make a FlatList of products two cards across. */
export function useProductGrid() {
  const width = useCardWidth();
  return {
    numColumns: 2,
    initialNumToRender: 3,
    maxToRenderPerBatch: 2,
    windowSize: 9,
    onEndReachedThreshold: 3,
    columnWrapperStyle: styles.pair,
    keyExtractor: product => product.id,
    renderItem: ({ item }) => <ProductCard product={item} width={width} />,
  };
}

export const ProductGridSkeleton = ({ rows = 2 }) =>
  Array.from({ length: rows }, (_, index) => (
    <Row key={index} gap="md">
      <Skeleton height={250} radius="product" style={styles.half} />
      <Skeleton height={250} radius="product" style={styles.half} />
    </Row>
  ));

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  pair: { gap: space.md },
  half: { flex: 1 },
});
