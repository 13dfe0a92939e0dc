import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { negatedIn } from '../text/negation.js';
import { nichesOf } from '../text/niches.js';
import { lineageOf, typeNamed } from '../text/productTypes.js';
import { COLOURS, headOf, readTitle } from '../text/titles.js';
import { lazily } from '../text/wordLists.js';
import { isNumber, termsOf, wordsOf } from '../text/words.js';
import { FACET, isLeafFacet, nameKey } from './facetValues.js';
import { ROLES } from './postings.js';

const MAX_TITLE_WORDS = 40;
const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_FILTER_VALUE_LENGTH = 60;

const AUDIENCES = new Map(
  Object.entries({
    men: [],
    women: [],
    kid: [],
    baby: [],
    unisex: ['men', 'women'],
    boy: ['kid'],
    girl: ['kid'],
  }),
);

/** A hash of the code and word lists that documents are made by. One of another version is made again. */
export const indexVersion = lazily(() => {
  const sources = ['../text/', '../data/'].flatMap(folder =>
    readdirSync(new URL(folder, import.meta.url))
      .filter(name => /\.(js|txt)$/.test(name))
      .map(name => folder + name),
  );
  const files = [
    'analyser.js',
    'facetValues.js',
    'postings.js',
    ...sources.sort(),
  ];
  return hash(
    'sha1',
    Buffer.concat(
      files.map(file => readFileSync(new URL(file, import.meta.url))),
    ),
  ).slice(0, 8);
});

/** A SKU or barcode as a number. Scanners pad a barcode with zeros as they please. */
export const codeOf = text =>
  parseInt(
    hash('sha1', nameKey(text).replace(/^0+(?=\d{7,}$)/, '')).slice(0, 12),
    16,
  );

// Variants and neighbouring products repeat most of their text.
function remembering(read) {
  const cache = new LRUCache({ max: 200, memoMethod: text => read(text) });
  return text => cache.memo(text);
}

const termsIn = remembering(termsOf);

const isStatedFact = term => COLOURS.has(term) || AUDIENCES.has(term);

const readDescription = remembering(description => {
  // Exports often lose the breaks between a description's lines: "zip closureMachine wash".
  const text = description
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(/(?<=[a-z]{2})(?=[A-Z][a-z])/g, '. ');
  return {
    terms: termsOf(text).filter(term => !isStatedFact(term)),
    negated: negatedIn(text),
  };
});

/** Rice that is filed under "Atta, rice & dal" is not atta, so such a category is `mixed`. */
const readCategory = remembering(name => {
  const terms = termsOf(name);
  const { type } = headOf(terms);
  return /[,&/]| and /i.test(name)
    ? { own: [], mixed: terms }
    : { own: [...terms, ...typeTerms(type)], mixed: [] };
});

const typeTerms = type => (type ? lineageOf(type).map(({ term }) => term) : []);

// A "blue & red" saree is mainly blue.
const SECOND_COLOUR = new RegExp(
  `\\b(?:${[...COLOURS].join('|')})\\S* (?:&|and) (\\S+ \\S+)`,
  'i',
);

const isClothing = type => typeTerms(type).includes('clothing');

/** A "kurta with palazzos" is a set, though it does not say so. */
const isOutfit = (type, title) =>
  isClothing(type) &&
  isClothing(headOf(termsOf(title.split(/ with /i)[1])).type);

const placesOf = ({ category, subcategory, otherCategories }) => [
  { category, subcategory },
  ...otherCategories,
];

function termsByRole(product) {
  const brand = termsIn(product.brand);
  const values = Object.values({ ...product.attributes, ...product.options });
  const negated = negatedIn(
    [product.title, product.brand, ...values].join(' | '),
  );
  const { name, head, type, possible, details, purpose } = readTitle(
    product.title,
    brand,
    negated,
  );
  const stated = [...values, product.keywords].flatMap(termsIn);
  const inTitle = [...name, ...details, ...purpose];
  const categories = placesOf(product).flatMap(Object.values).map(readCategory);
  const description = readDescription(product.description);
  const secondColours = termsOf(SECOND_COLOUR.exec(product.title)?.[1]).filter(
    term => COLOURS.has(term),
  );
  const isMain = term => !secondColours.includes(term);
  // Where a file has no brands, its titles start with them.
  const likelyBrand =
    brand.length > 0
      ? brand
      : name.slice(0, 1).filter(term => !typeNamed(term));
  return {
    type: typeTerms(type).slice(0, 1),
    widerType: typeTerms(type),
    // The salt of "bath salt" names a type that this product is not.
    headNoun: head && !(type && typeNamed(head)) ? [head] : [],
    possibleType: typeTerms(possible),
    negated: [
      ...negated,
      ...description.negated.filter(term => !inTitle.includes(term)),
    ],
    brand: likelyBrand.filter(term => brand.length === 1 || !typeNamed(term)),
    name: name.filter(isMain),
    attribute: [
      ...stated.filter(isMain),
      ...inTitle.filter(isStatedFact).filter(isMain),
      ...(isOutfit(type, product.title) ? ['set'] : []),
      ...[...inTitle, ...stated].flatMap(term => AUDIENCES.get(term) ?? []),
    ],
    category: categories.flatMap(({ own }) => own),
    detail: [...details, ...secondColours],
    partOfBrand: brand,
    purpose,
    mixedCategory: categories.flatMap(({ mixed }) => mixed),
    description: description.terms,
  };
}

/** Each term under its best role. `5 kg` is also found as `5` and as `kg`. */
function packTerms(byRole) {
  const seen = new Set();
  const pack = terms =>
    terms
      .flatMap(term => (isNumber(term) ? [term, ...term.split(' ')] : term))
      .filter(term => !seen.has(term) && seen.add(term))
      .join('\n');
  return Object.fromEntries(ROLES.map(role => [role, pack(byRole[role])]));
}

const packLabels = pairs =>
  [
    ...new Set(
      pairs
        .filter(([facet, name]) => name || isLeafFacet(facet))
        .map(pair => pair.map(text => text.replace(/\s/g, ' ')).join('\t')),
    ),
  ].join('\n');

const attributeLabels = values =>
  Object.entries(values)
    .filter(([, value]) => value.length <= MAX_FILTER_VALUE_LENGTH)
    .map(([name, value]) => [FACET.attribute(name), value]);

// The leaf category comes first, where the index looks for it.
const placeLabels = ({ category, subcategory }) => [
  [FACET.subcategoryOf(category), subcategory],
  [FACET.category, category],
  [FACET.subcategory, subcategory],
];

/** All that the index needs of a product's text. Each list is a string with an item on each line. */
export function analyse(product) {
  const byRole = termsByRole(product);
  const { title, brand, options, attributes } = product;
  const fullTitle = nameKey(title).includes(nameKey(brand))
    ? title
    : `${brand} ${title}`;
  const heads = [...byRole.type, ...byRole.possibleType, ...byRole.headNoun];
  return {
    id: product.id,
    textHash: product.textHash,
    isGrocery: product.isGrocery,
    sku: codeOf(product.sku),
    barcode: product.barcode ? codeOf(product.barcode) : 0,
    titleHash: crc32(nameKey(title)),
    title: wordsOf(fullTitle)
      .slice(0, MAX_TITLE_WORDS)
      .map(({ word, term, parts }) => (parts ? term : word))
      .join('\n'),
    kind: heads[0] ?? '',
    niches: nichesOf(
      [
        ...byRole.name,
        ...byRole.purpose,
        ...byRole.category,
        ...byRole.attribute,
      ],
      heads.slice(0, 1),
    ),
    places: packLabels(placesOf(product).flatMap(placeLabels)),
    facts: packLabels([
      [FACET.brand, brand],
      ...attributeLabels({ ...attributes, ...options }),
    ]),
    ...packTerms(byRole),
  };
}
