import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { rupees } from '../../../rules/money.js';
import { seededRandom } from '../../support/random.js';
import { sunglassesUrl } from '../tryOn/sunglasses.js';
import { factsOf } from './facts.js';
import { COLOURS, LIP_SHADES } from './pictures/colours.js';
import { galleryOf, isPackaged } from './pictures/drawing.js';
import { DEPARTMENTS, SERIES, VARIANTS } from './shelves.js';

export const KINDS = parse(
  readFileSync(new URL('kinds.csv', import.meta.url)),
  {
    columns: true,
  },
).map(kind => ({
  ...kind,
  ...DEPARTMENTS.find(({ shelves }) => shelves.includes(kind.shelf)),
  styles: kind.styles.split('|'),
  rupees: kind.rupees.split('-').map(Number),
  variants: kind.variants.split(' ').filter(Boolean),
}));

/** `count` neighbours from a random place in the list. */
function pickSome(random, choices, count) {
  const first = random.integer(0, choices.length - 1);
  return [...choices, ...choices].slice(first, first + count);
}

function variantAxis(variant, random) {
  const palette = { colour: COLOURS, shade: LIP_SHADES }[variant];
  if (!palette) {
    const { name, inTitle, costs } = VARIANTS[variant];
    return Object.entries(costs).map(([value, cost]) => ({
      name,
      value,
      cost,
      inTitle,
    }));
  }
  return pickSome(random, Object.keys(palette), random.integer(1, 3)).map(
    value => ({
      name: 'Colour',
      value,
      cost: 1,
    }),
  );
}

const combinations = axes =>
  axes.reduce(
    (sofar, axis) =>
      sofar.flatMap(choices => axis.map(choice => [...choices, choice])),
    [[]],
  );

/** Rounds up as shops do: ₹86, ₹349, ₹1,499, ₹23,999. */
function shelfPrice(amount) {
  const step = [
    [10_000, 1000],
    [1000, 100],
    [150, 10],
  ].find(([from]) => amount >= from)?.[1];
  return step ? Math.ceil(amount / step) * step - 1 : Math.round(amount);
}

// EAN-13 numbers that start with 2 are for a shop's own use, so none belongs to a real product.
function barcodeOf(number) {
  const digits = `2${String(number).padStart(11, '0')}`;
  const sum = [...digits].reduce(
    (total, digit, place) => total + digit * (place % 2 ? 3 : 1),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
}

function titleOf(kind, style, random) {
  const name = `${style} ${kind.noun}`.trim();
  if (kind.category === 'Grocery' || kind.brandsEach) {
    return name;
  }
  const isNumbered =
    ['Mobiles', 'Gadgets'].includes(kind.category) || random.chance(0.15);
  return [random.pick(SERIES), isNumbered && random.integer(2, 12), name]
    .filter(Boolean)
    .join(' ');
}

function stockOf(random) {
  const luck = random.fraction();
  if (luck < 0.03) {
    return 0;
  }
  return luck < 0.08 ? random.integer(2, 5) : random.integer(25, 400);
}

/** The variants of one made-up item. The same arguments give the same products. */
export function makeItem({ kind, style, brand }, number) {
  const random = seededRandom(`item ${number}`);
  const isGrocery = kind.category === 'Grocery';
  const title = titleOf(kind, style, random);
  const [least, most] = kind.rupees;
  const price = least * (most / least) ** random.fraction();
  const markUp =
    1 + random.fraction() * (isGrocery || price > 10_000 ? 0.35 : 1.1);
  const ratingCount = Math.round(8 * 1500 ** random.fraction());
  const shared = {
    group: `demo ${number}`,
    brand,
    category: kind.category,
    subcategory: kind.shelf,
    description: `${title} from ${brand}. ${kind.about}`,
    rating: random.integer(34, 48) / 10,
    ratingCount,
    isGrocery,
    primeEligible: random.chance(0.92),
  };
  const packColour = isPackaged(kind.picture)
    ? random.pick(Object.keys(COLOURS))
    : undefined;
  const axes = kind.variants.map(variant => variantAxis(variant, random));
  return combinations(axes).map((choices, index, all) => {
    const cost = choices.reduce(
      (product, choice) => product * choice.cost,
      price,
    );
    const options = Object.fromEntries(
      choices.map(({ name, value }) => [name, value]),
    );
    const pack = choices.find(choice => choice.inTitle);
    return {
      ...shared,
      ...factsOf({ kind, brand, title, pack: pack?.value }, number),
      sku: `DEMO-${number}-${index + 1}`,
      title: pack ? `${title}, ${pack.value}` : title,
      options,
      images: galleryOf(kind.picture, options.Colour ?? packColour),
      tryOnModelUrl:
        kind.picture === 'sunglasses'
          ? sunglassesUrl(style, options.Colour)
          : undefined,
      barcode: barcodeOf(number * 100 + index),
      priceP: rupees(shelfPrice(cost)),
      mrpP: rupees(Math.max(shelfPrice(cost), shelfPrice(cost * markUp))),
      stock: stockOf(random),
      sold: Math.round((ratingCount * 4) / all.length),
    };
  });
}

const itemsOf = kind =>
  kind.styles.flatMap(style =>
    pickSome(
      seededRandom(style),
      kind.brands,
      kind.brandsEach ?? kind.brands.length,
    ).map(brand => ({ kind, style, brand })),
  );

export const demoProducts = () =>
  KINDS.flatMap(itemsOf).flatMap((item, index) => makeItem(item, 1001 + index));
