import { hash } from 'node:crypto';
import { brevityOf } from './ranking.js';
import { quote, SAMPLES, tag, ZONE } from './terms.js';
import { isAccessory, readTitle } from './text/titles.js';
import { wordsOf } from './text/words.js';

const MAX_WORDS_IN_FIELD = 60;

const numberFrom = text => parseInt(hash('sha1', text).slice(0, 12), 16);

// Nobody calls it a shirt, but a search for shirts is expected to reach it.
const impliedBy = words =>
  words.some(({ term }) => term === 'tshirt') ? wordsOf('shirt') : [];

/** Rice that is filed under `Atta, rice & dal` is not atta, nor is all dal under `Toor & moong dal` moong. */
function categoryWords(category, known) {
  const isKnown = word => known.some(({ term }) => term === word.term);
  const [first, ...others] = category.split(/[,&]| and /i).map(wordsOf);
  const named = [
    ...(first.some(isKnown) ? first : []),
    ...others.flat().filter(isKnown),
  ];
  return named.length > 0 ? named : first.concat(...others);
}

const fieldsOf = (product, title) => [
  [title.name, ZONE.name],
  [title.details, ZONE.name],
  [wordsOf(product.brand), ZONE.name],
  [wordsOf(Object.values(product.options).join(' ')), ZONE.name],
  [
    categoryWords(product.subcategory || product.category, title.name),
    ZONE.category,
  ],
  [
    product.subcategory
      ? categoryWords(product.category, [
          ...title.name,
          ...wordsOf(product.subcategory),
        ])
      : [],
    ZONE.elsewhere,
  ],
  [title.purpose, ZONE.elsewhere],
  [wordsOf(product.barcode), ZONE.elsewhere],
  [impliedBy([...title.name, ...title.details]), ZONE.elsewhere],
];

function tagsOf(
  { groupId, brand, category, subcategory, isGrocery },
  { thing, things },
) {
  const lot = numberFrom(groupId);
  return [
    tag.grocery(isGrocery),
    brand && tag.brand(brand),
    category && tag.category(category),
    subcategory && tag.category(subcategory),
    ...things.map(({ term }) => tag.thing(term)),
    thing && isAccessory(thing.term) && tag.accessory,
    ...SAMPLES.filter(oneIn => lot % oneIn === 0).map(tag.sample),
  ].filter(Boolean);
}

/** A product's row of the index, and the words and things in it. */
export function entryFor(product) {
  const { id, category, subcategory, isGrocery } = product;
  const title = readTitle(product.title);
  const words = new Map();
  const placed = [];
  let position = 0;
  for (const [field, zone] of fieldsOf(product, title)) {
    for (const found of field.slice(0, MAX_WORDS_IN_FIELD)) {
      words.set(found.term, found.word);
      const weight = title.things.includes(found) ? ZONE.thing : zone;
      placed.push(`${quote(found.term)}:${++position}${weight}`);
    }
    // The gap keeps a phrase from running on into the next field.
    position++;
  }
  const row = {
    id,
    shelf: numberFrom(JSON.stringify([category, subcategory, isGrocery])),
    brevity: brevityOf(
      title.name.length + title.details.length + title.purpose.length,
    ),
    terms: [...placed, ...tagsOf(product, title)].join(' '),
  };
  return { row, words, things: new Set(title.things.map(({ term }) => term)) };
}
