import { analyse } from './analyser.js';
import {
  bytesFrom,
  IntegerReader,
  integersFrom,
  longAsIntegers,
  uuidAsIntegers,
} from './integers.js';
import { posting } from './postings.js';

/**
 * A segment is the analysis of some groups of products, as JSON. It holds each of their `texts` once,
 * and all else as integers, where a text is given by its place. Each group is a list of its variants.
 * It is a generator, so that `inTurns` can pause it.
 */
export function* segmentOf(groups) {
  const places = new Map();
  const integers = [];
  function placeOf(text) {
    let place = places.get(text);
    if (place === undefined) {
      places.set(text, (place = places.size));
    }
    return place;
  }
  function addList(list) {
    integers.push(list.length);
    list.forEach(item => integers.push(item));
  }
  function addVariant(variant) {
    const terms = [];
    variant.termsByRole.forEach((texts, role) =>
      texts.forEach(text => terms.push(posting(placeOf(text), role))),
    );
    integers.push(
      ...uuidAsIntegers(variant.id),
      variant.textHash,
      variant.titleHash,
      ...longAsIntegers(variant.sku),
      ...longAsIntegers(variant.barcode),
      variant.isGrocery,
      variant.niches,
      variant.kind ? placeOf(variant.kind) : -1,
    );
    addList(variant.title.map(placeOf));
    addList(variant.labels.map(placeOf));
    addList(terms);
  }
  for (const products of groups) {
    integers.push(...uuidAsIntegers(products[0].groupId), products.length);
    for (const product of products) {
      yield addVariant(analyse(product));
    }
  }
  return JSON.stringify({
    texts: [...places.keys()],
    integers: bytesFrom(integers).toString('base64'),
  });
}

const readVariant = reader => ({
  id: reader.uuid(),
  textHash: reader.integer(),
  titleHash: reader.integer(),
  sku: reader.long(),
  barcode: reader.long(),
  isGrocery: reader.integer(),
  niches: reader.integer(),
  kind: reader.integer(),
  title: reader.list(),
  labels: reader.list(),
  terms: reader.list(),
});

function readGroup(reader) {
  const group = { id: reader.uuid(), variants: [] };
  for (let left = reader.integer(); left > 0; left--) {
    group.variants.push(readVariant(reader));
  }
  return group;
}

/** The segment's `groups`, and the `dictionary` that gives what each place stands for in this index. */
export function unpackSegment({ vocabulary, facetValues }, segment) {
  const { texts, integers } = JSON.parse(segment);
  function onceForEach(read) {
    const known = new Array(texts.length);
    return place => (known[place] ??= read(texts[place]));
  }
  const reader = new IntegerReader(
    integersFrom(Buffer.from(integers, 'base64')),
  );
  return {
    groups: reader.all(readGroup),
    dictionary: {
      term: onceForEach(text => vocabulary.add(text)),
      titleWord: onceForEach(word => vocabulary.addTitleWord(word)),
      value: onceForEach(label => facetValues.add(label)),
    },
  };
}
