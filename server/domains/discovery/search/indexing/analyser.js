import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { nichesOf } from '../text/niches.js';
import { lazily } from '../text/wordLists.js';
import { isNumber, wordsOf } from '../text/words.js';
import { FACET, isLeafFacet, nameKey } from './facetValues.js';
import { ROLES } from './postings.js';
import { asRow, SEPARATOR } from './rows.js';
import { AUDIENCES, joined, placesOf, termsByRole } from './roles.js';

const MAX_TITLE_WORDS = 40;
const MAX_FILTER_VALUE_LENGTH = 60;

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
    'roles.js',
    'rows.js',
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

/** Each term under its best role. `5 kg` is also found as `5` and as `kg`. */
function packTerms(byRole) {
  const seen = new Set();
  const packed = {};
  let fresh;
  function add(term) {
    if (!seen.has(term)) {
      seen.add(term);
      fresh.push(term);
    }
  }
  for (const role of ROLES) {
    fresh = [];
    for (const term of byRole[role]) {
      add(term);
      if (isNumber(term)) {
        term.split(' ').forEach(add);
      }
    }
    packed[role] = fresh.join(SEPARATOR);
  }
  return packed;
}

const packLabels = pairs =>
  [
    ...new Set(
      pairs
        .filter(([facet, name]) => name || isLeafFacet(facet))
        .map(pair =>
          pair.map(text => text.replace(/[^\S ]|\p{Cc}/gu, ' ')).join('\t'),
        ),
    ),
  ].join(SEPARATOR);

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

/** All that the index needs of a product's text. Each list is one string. */
export function analyse(product) {
  const { title, brand, options, attributes } = product;
  const facts = Object.assign({}, attributes, options);
  const byRole = termsByRole(product, Object.values(facts));
  const titleKey = nameKey(title);
  const fullTitle = titleKey.includes(nameKey(brand))
    ? title
    : `${brand} ${title}`;
  const heads = [...byRole.type, ...byRole.possibleType, ...byRole.headNoun];
  return {
    id: product.id,
    textHash: product.textHash,
    isGrocery: product.isGrocery,
    sku: codeOf(product.sku),
    barcode: product.barcode ? codeOf(product.barcode) : 0,
    titleHash: crc32(titleKey),
    title: wordsOf(fullTitle)
      .slice(0, MAX_TITLE_WORDS)
      .map(({ word, term, parts }) => (parts ? term : word))
      .join(SEPARATOR),
    kind: heads[0] ?? '',
    niches: nichesOf(
      [
        ...byRole.name,
        ...byRole.purpose.filter(term => !AUDIENCES.has(term)),
        ...byRole.category,
        ...byRole.attribute,
      ],
      heads.slice(0, 1),
    ),
    places: packLabels(joined(placesOf(product).map(placeLabels))),
    facts: packLabels([[FACET.brand, brand], ...attributeLabels(facts)]),
    ...packTerms(byRole),
  };
}

export const documentOf = products => ({
  groupId: products[0].groupId,
  products,
  variants: products.map(analyse).map(asRow),
});

/** Documents as rows of `search_documents`, in JSON. */
export const asStoredRows = documents =>
  JSON.stringify(
    documents.map(({ groupId, products, variants }) => ({
      group_id: groupId,
      index_version: indexVersion(),
      text_hashes: products.map(product => product.textHash),
      variants: JSON.stringify(variants),
    })),
  );
