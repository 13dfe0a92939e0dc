import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as Routes from '../../constants/routes.js';
import { colors, space } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { inOwnLanguage, placeOf } from '../../utils/categories';
import { ProductPicture } from '../ProductPicture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LARGEST_TILE = 88;
const CAPTION_LETTER_WIDTH = 6.8;

export function PictureTile({
  name,
  picture,
  icon,
  size,
  width,
  lines = 2,
  onPress,
}) {
  const isOneWord = !name.includes(' ');
  return (
    <Touchable label={name} onPress={onPress} style={[styles.tile, { width }]}>
      <ProductPicture
        image={picture}
        size={size}
        radius="round"
        placeholderIcon={icon}
        initial={icon ? undefined : [...name][0]}
        style={styles.picture}
      />
      <Text
        variant="caption"
        weight="medium"
        align="center"
        numberOfLines={isOneWord ? 1 : lines}
        adjustsFontSizeToFit={isOneWord}
        style={{ width: Math.max(size, width - space.sm) }}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** Opens the category's own page, or its products when it has no subcategories. */
export const CategoryTile = memo(({ category, ...look }) => {
  const navigation = useNavigation();
  // A change of language draws the name again.
  useTranslation();
  const { name, hindiName, picture, isGrocery, hasSubcategories } = category;
  const grocery = isGrocery || undefined;
  const open = () =>
    hasSubcategories
      ? navigation.push(Routes.Category, { name, grocery })
      : navigation.push(Routes.Search, { ...placeOf(category), grocery });
  return (
    <PictureTile
      name={inOwnLanguage(name, hindiName)}
      picture={picture}
      onPress={open}
      {...look}
    />
  );
});

/** The sizes that put four tiles across the screen, or three if a word would break. */
export function useTileGrid(categories) {
  const { width: screenWidth } = useWindowDimensions();
  const widthAt = across => Math.floor((screenWidth - 2 * space.md) / across);
  const letterWidth = CAPTION_LETTER_WIDTH * useTextScale();
  const fitsFour = categories
    .flatMap(({ name }) => name.split(/[ -]/))
    .every(word => word.length * letterWidth <= widthAt(4) - space.sm);
  const across = fitsFour ? 4 : 3;
  const width = widthAt(across);
  const size = Math.min(width - space.md, LARGEST_TILE);
  return { across, look: { width, size, lines: 3 } };
}

export function CategoryGrid({ categories }) {
  const { look } = useTileGrid(categories);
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
  picture: { padding: space.sm, borderWidth: 1, borderColor: colors.hairline },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: space.md - space.gutter,
  },
});
