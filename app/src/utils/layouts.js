// Only the first page has a say, so that a list keeps its layout as it grows.
const DECIDING_ITEMS = 20;

const CLOTHES =
  /\b(?:clothing|apparel|(?:t-?|sweat)?shirts?|jeans|trousers|shorts|kurt[ai]s?|sarees?|dress(?:es)?|tops|skirts?|jackets?|sweaters?|blazers?|leggings|lehengas?)\b/i;

const isWorn = ({ category, subcategory, title, images }) =>
  images.length > 0 && CLOTHES.test(`${category} ${subcategory} ${title}`);

/** How a list shows these products: `rows` for groceries, `tall` cards for pictured clothes, or `square` ones. */
export function layoutFor(products) {
  const first = products.slice(0, DECIDING_ITEMS);
  const mostly = is => first.filter(is).length > first.length / 2;
  if (mostly(product => product.isGrocery)) {
    return 'rows';
  }
  return mostly(isWorn) ? 'tall' : 'square';
}
