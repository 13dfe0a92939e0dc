import { FACET } from './indexing/facetValues.js';
import {
  docOf,
  intersection,
  NO_POSTINGS,
  roleOf,
} from './indexing/postings.js';
import { ROLE } from './indexing/roles.js';
import { completionsOf, listedCompletionsOf } from './query/guesses.js';
import { understand, written } from './query/understand.js';
import {
  categoryNamed,
  filtersOf,
  PASSES,
  verdictOn,
} from './results/filters.js';
import { typeNamed } from './text/productTypes.js';
import { isIndic } from './text/sounds.js';
import { isUnit } from './text/units.js';
import { isNumber } from './text/words.js';

const MAX_SUGGESTIONS = 8;
const SAMPLE_SIZE = 40;
// `men tshirt` is a better offer than `men textured`.
const UNFINISHED_WEIGHT = 0.3;
const MAX_LOOKED_AT = 20_000;

/** Some documents from all along the list, each with its share of the list's votes. */
function sampleOf(postings, filters) {
  const docs = [];
  const stride = Math.ceil(postings.length / MAX_LOOKED_AT);
  for (let at = 0; at < postings.length; at += stride) {
    if (
      roleOf(postings[at]) !== ROLE.description &&
      verdictOn(filters, docOf(postings[at])) === PASSES
    ) {
      docs.push(docOf(postings[at]));
    }
  }
  const sample = docs.filter(
    (_, at) => at % Math.ceil(docs.length / SAMPLE_SIZE) === 0,
  );
  return sample.map(doc => ({
    doc,
    votes: Math.sqrt(docs.length * stride) / sample.length,
  }));
}

const isWord = term =>
  term?.text.length > 2 && !isNumber(term.text) && !isUnit(term.text);

/** How one product's title would go on from the term at `at`: by the next word, or to what the product is. */
function phrasesAt(title, at, kind) {
  const [before, last, after] = [title[at - 1], title[at], title[at + 1]];
  const kindAt = title.findLastIndex(({ text }) =>
    kind?.text.split(' ').includes(text),
  );
  const isModelNumber = /^\d+$/.test(after?.text) && at !== kindAt;
  if (isNumber(last.text)) {
    return [[last]];
  }
  return [
    [last],
    ((isWord(after) && at !== kindAt) || isModelNumber) && [last, after],
    at < kindAt - 1 && !kind.text.includes(last.text) && [last, kind],
    (at === kindAt || typeNamed(last.text)) && isWord(before) && [before, last],
  ].filter(Boolean);
}

/** The product's brand and categories, where the whole query is part of their name. */
const namesOf = (index, doc, earlier, isEnding) =>
  index
    .valuesOf(doc)
    .filter(
      ({ terms }) =>
        terms?.some(isEnding) &&
        earlier.every(({ expansions }) =>
          expansions.some(term => terms.includes(term)),
        ),
    )
    .filter(({ facet, postings }) => postings || facet === FACET.brand)
    .map(({ name, facet, terms }) => ({
      key: terms.join(' '),
      text: name,
      kind: facet === FACET.brand ? 'brand' : 'category',
      weight: ((earlier.length + 1) / terms.length) ** 2,
    }));

function queriesOf(index, doc, earlier, isEnding) {
  const title = index.titleOf(doc);
  const at = title.findIndex(({ text }) => isEnding(text));
  const isNew = ({ text }) =>
    !earlier.some(({ expansions }) => expansions.includes(text));
  const typed = earlier.map(({ guess, term, word }) =>
    guess ? written(index, term) : word,
  );
  return (at < 0 ? [] : phrasesAt(title, at, index.kindOf(doc)))
    .filter(
      terms =>
        terms.every(isNew) && (earlier.length === 0 || terms[0] === title[at]),
    )
    .map(terms => terms.map(({ text }) => text).join(' '))
    .map(ending => ({
      key: [...earlier.map(({ term }) => term), ending].join(' '),
      text: [...typed, written(index, ending)].join(' '),
      kind: 'query',
      weight: typeNamed(ending.split(' ').at(-1)) ? 1 : UNFINISHED_WEIGHT,
    }));
}

/** Ways to finish a query, by the votes of the products that it would find within the request's filters. */
export function suggest(index, request, staffSynonyms) {
  const { words } = understand(index, request, staffSynonyms);
  if (words.length === 0) {
    return [];
  }
  const [earlier, last] = [words.slice(0, -1), words.at(-1)];
  const filters = filtersOf(index, request, { priceInWords: {} });
  const scope = request.category
    ? [
        categoryNamed(index, request.category)?.postings.read(index) ??
          NO_POSTINGS,
      ]
    : [];
  const context = [...earlier.map(({ postings }) => postings), ...scope].reduce(
    (shared, list) => (shared ? intersection(shared, list) : list),
    null,
  );

  const endings = new Set([
    ...last.expansions,
    ...completionsOf(index, last.word),
    ...(isIndic(last.word) ? listedCompletionsOf(index, last.word) : []),
  ]);
  const lists = [...endings].map(ending => index.postingsOf(ending));
  // The context alone turns up endings that are common only there: `samsung g`.
  const sampled = context
    ? [...lists.map(list => intersection(list, context)), context]
    : lists;
  const isEnding = term =>
    (endings.has(term) || term.startsWith(last.word)) &&
    (isNumber(term) || (term.length > 1 && !isUnit(term)));

  const offers = new Map();
  for (const { doc, votes } of sampled.flatMap(list =>
    sampleOf(list, filters),
  )) {
    for (const offer of [namesOf, queriesOf].flatMap(from =>
      from(index, doc, earlier, isEnding),
    )) {
      const known = offers.get(offer.key) ?? { ...offer, votes: 0 };
      known.votes += votes * offer.weight;
      offers.set(offer.key, known);
    }
  }
  return [...offers.values()]
    .sort((a, b) => b.votes - a.votes)
    .slice(0, MAX_SUGGESTIONS);
}
