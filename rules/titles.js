// A shorter ending may be chance: "City pack, 24 L" does not say that its size is L.
const SHORTEST_ENDING = 3;

// About what two lines of a card hold.
const SHORT_TITLE = 28;

const squashed = text => text.toLowerCase().replace(/\s/g, '');

function isNamedIn(title, value) {
  const [, ...parts] = title.split(/[,()|]| - /);
  const endings = title
    .split(' ')
    .map((_, at, words) => words.slice(at).join(''))
    .filter(ending => ending.length >= SHORTEST_ENDING);
  return [...parts, ...endings].map(squashed).includes(squashed(value));
}

/** The values of an item's options, less any that its title lists or ends with, as it often does a pack size. */
export const variantWords = ({ title, options }) =>
  Object.values(options).filter(value => !isNamedIn(title, value));

/** The title with the options, which tells one variant from another. */
export const fullTitle = item => [item.title, ...variantWords(item)].join(', ');

/** The title without any options that it lists: "Green tea" for "Green tea, 250 g". */
export const bareTitle = ({ title, options }) =>
  title
    .split(', ')
    .filter(
      (part, index) => index === 0 || !Object.values(options).includes(part),
    )
    .join(', ');

/** The title less the brand that it starts with, for where the brand is written before it. */
export const withoutBrand = (title, brand) =>
  title.toLowerCase().startsWith(`${brand} `.toLowerCase())
    ? title.slice(brand.length + 1)
    : title;

const asWords = text =>
  ` ${text
    .toLowerCase()
    .replace(/[\s,.()'’-]+/g, ' ')
    .trim()} `;

/** The title after its brand, unless it names the brand. Many catalogues call every maker's pack just "Toor Dal". */
export const brandedTitle = ({ title, brand }) =>
  !brand || asWords(title).includes(asWords(brand))
    ? title
    : `${brand} ${title}`;

/** The brand, title and options: all that it takes to find an item on a shelf. */
export const wholeName = item =>
  fullTitle({ ...item, title: brandedTitle(item) });

/** A card shows the brand and a grocery's pack on lines of their own, so a long title gives them up. */
export function cardTitle(product) {
  const title = product.isGrocery ? bareTitle(product) : product.title;
  const rest = withoutBrand(title, product.brand);
  return title.length > SHORT_TITLE && /^[A-Z\d]/.test(rest) ? rest : title;
}
