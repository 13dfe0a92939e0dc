import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../constants/theme';
import { ProductPicture } from './ProductPicture';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACROSS = 4;

export function PictureTile({
  name,
  picture,
  icon,
  size,
  width,
  lines = 2,
  onPress,
}) {
  return (
    <Touchable label={name} onPress={onPress} style={[styles.tile, { width }]}>
      <ProductPicture
        image={picture}
        size={size}
        ground="well"
        radius="card"
        placeholderIcon={icon}
        style={styles.picture}
      />
      <Text
        variant="caption"
        weight="medium"
        align="center"
        numberOfLines={lines}
        style={{ width: Math.max(size, width - space.sm) }}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** Opens the category's own page, or its products when it has no subcategories. */
export function CategoryTile({ category, ...look }) {
  const navigation = useNavigation();
  const { name, picture, isGrocery, hasSubcategories } = category;
  const grocery = isGrocery || undefined;
  const open = () =>
    hasSubcategories
      ? navigation.push('Category', { name, grocery })
      : navigation.push('Search', { category: name, grocery });
  return <PictureTile name={name} picture={picture} onPress={open} {...look} />;
}

/** The sizes that put four tiles across the screen. */
export function useTileGrid() {
  const width = Math.floor(
    (useWindowDimensions().width - 2 * space.md) / ACROSS,
  );
  return { across: ACROSS, look: { width, size: width - space.md, lines: 3 } };
}

export function CategoryGrid({ categories }) {
  const { look } = useTileGrid();
  return (
    <View style={styles.grid}>
      {categories.map(category => (
        <CategoryTile key={category.name} category={category} {...look} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: space.xs },
  picture: { padding: space.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: space.md - space.gutter,
  },
});
