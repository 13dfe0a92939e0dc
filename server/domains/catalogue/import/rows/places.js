import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { placesOf, readPaths } from '../cells/categories.js';
import { meansNothing, textUpTo } from '../cells/text.js';

const readName = text =>
  meansNothing(text) ? '' : textUpTo(PRODUCT_LIMITS.name)(text);

// "Oil, Ghee & Masala" and "Tops/Tunics" are single names, unless their column says otherwise.
const styleOf = column => ({
  listsWithCommas: /categories|collections/.test(column.words),
  nestsWithSlashes:
    /categories|tree|path/.test(column.words) ||
    (column.isFilled && column.mostly(text => /\/|^all$/i.test(text))),
});

// A marketplace's tree goes on down to the brand and the product itself.
function withoutOwnNames(path, { brand, title }) {
  const isOwn = level => {
    const name = level.replace(/\.{3}$/, '').toLowerCase();
    return (
      (brand && name.startsWith(`${brand.toLowerCase()} `)) ||
      title?.toLowerCase() === name ||
      level.endsWith('...')
    );
  };
  return path.filter((level, at) =>
    at < 2 ? !level.endsWith('...') : !isOwn(level),
  );
}

/** Gives `placesIn(row, item)`: a row's category, subcategory and other categories, where it has any. */
export function createPlaceReader({ fields }) {
  const pathReader = field => {
    const style = fields[field] && styleOf(fields[field][0]);
    return row => row.read(field, text => readPaths(text, style)) ?? [];
  };
  const below = fields.subcategory ? 'subcategory' : 'type';
  const [mainPaths, lowerPaths, otherPaths] = [
    'category',
    below,
    'otherCategories',
  ].map(pathReader);
  const listsAll =
    fields.otherCategories ??
    (fields.category && styleOf(fields.category[0]).listsWithCommas);

  return (row, item) => {
    const paths = mainPaths(row)
      .map(path => withoutOwnNames(path, item))
      .filter(path => path.length > 0);
    const subcategory = paths.length > 0 ? row.read(below, readName) : '';
    const [first, ...more] = paths.length > 0 ? paths : lowerPaths(row);
    if (!first) {
      return undefined;
    }
    const [main, ...others] = [
      subcategory ? [first[0], subcategory] : first,
      ...more,
      ...otherPaths(row),
    ].flatMap(placesOf);
    return {
      category: main.category,
      subcategory: main.subcategory || subcategory,
      otherCategories:
        listsAll || others.length > 0
          ? others.slice(0, PRODUCT_LIMITS.otherCategories)
          : undefined,
    };
  };
}
