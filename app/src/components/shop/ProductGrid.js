import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';
import { layoutFor } from '../../utils/layouts';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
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

/** The product at `index` of `count`, as a row or as a card that is `width` wide. */
export const ProductCell = ({
  product,
  layout,
  width,
  index,
  count,
  cardStyle,
}) =>
  layout === 'rows' ? (
    <GroceryRow
      product={product}
      isFirst={index === 0}
      isLast={index === count - 1}
    />
  ) : (
    <ProductCard
      product={product}
      width={width}
      isTall={layout === 'tall'}
      style={cardStyle}
    />
  );

/** A few products, inside a screen that scrolls. */
export function ProductGrid({ products, layout = layoutFor(products) }) {
  const shape = { layout, width: useCardWidth(), count: products.length };
  return (
    <View style={layout !== 'rows' && styles.grid}>
      {products.map((product, index) => (
        <ProductCell
          key={product.id}
          product={product}
          index={index}
          {...shape}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flex: 1 },
});
