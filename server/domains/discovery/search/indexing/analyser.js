import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { nichesOf } from '../text/niches.js';
import { isNumber, wordsOf } from '../text/words.js';
import { FACET, isLeafFacet, nameKey } from './facetValues.js';
import {
  AUDIENCES,
  factsOf,
  joined,
  placesOf,
  ROLE,
  ROLES,
  termsByRole,
} from './roles.js';

const MAX_TITLE_WORDS = 40;
const MAX_FILTER_VALUE_LENGTH = 60;

// As in "Rice 5 kg + Sunflower oil 1 L".
const BUNDLE = /\d ?(k?g|gm|ml|l|pcs?) ?\+ ?[a-z]{3}/i;

/** A SKU or barcode as a number. Scanners pad a barcode with zeros as they please. */
export const codeOf = text =>
  parseInt(
    hash('sha1', nameKey(text).replace(/^0+(?=\d{7,}$)/, '')).slice(0, 12),
    16,
  );

/** Each term under its best role. `5 kg` is also found as `5` and as `kg`. */
function underBestRoles(byRole) {
  const seen = new Set();
  return ROLES.slice(0, ROLE.otherForm).map(role => {
    const fresh = [];
    const add = term => seen.size < seen.add(term).size && fresh.push(term);
    for (const term of byRole[role]) {
      if (add(term) && isNumber(term)) {
        term.split(' ').forEach(add);
      }
    }
    return fresh;
  });
}

const onOneLine = text => text.replace(/[^\S ]|\p{Cc}/gu, ' ');

const asLabels = pairs => [
  ...new Set(
    pairs
      .filter(([facet, name]) => name || isLeafFacet(facet))
      .map(([facet, name]) => `${onOneLine(facet)}\t${onOneLine(name)}`),
  ),
];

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

/** All that the index needs of a product's text. */
export function analyse(product) {
  const { title, brand } = product;
  const byRole = termsByRole(product);
  const titleKey = nameKey(title);
  const fullTitle = titleKey.includes(nameKey(brand))
    ? title
    : `${brand} ${title}`;
  const heads = [...byRole.type, ...byRole.possibleType, ...byRole.headNoun];
  return {
    id: product.id,
    textHash: product.textHash,
    isGrocery: Number(product.isGrocery),
    sku: codeOf(product.sku),
    barcode: product.barcode ? codeOf(product.barcode) : 0,
    titleHash: crc32(titleKey),
    title: wordsOf(fullTitle)
      .slice(0, MAX_TITLE_WORDS)
      .map(({ word, term, parts }) => (parts ? term : word)),
    kind: heads[0] ?? '',
    niches: nichesOf(
      [
        ...byRole.name,
        ...byRole.purpose.filter(term => !AUDIENCES.has(term)),
        ...byRole.category,
        ...byRole.attribute,
        BUNDLE.test(title) && 'combo',
      ],
      heads.slice(0, 1),
    ),
    labels: asLabels([
      ...joined(placesOf(product).map(placeLabels)),
      [FACET.brand, brand],
      ...attributeLabels(factsOf(product)),
    ]),
    termsByRole: underBestRoles(byRole),
  };
}
