import { sumOf } from '../../../../rules/money.js';
import { homeShelvesOf } from './homeShelves.js';
import {
  likelySpellings,
  soundsToLookUp,
  transliterations,
} from './spelling.js';
import {
  equivalentsBySound,
  equivalentsByStart,
  equivalentsOf,
} from './text/equivalents.js';
import { halvesOf, relatedForms } from './text/inflections.js';
import { asInitials, soundOf } from './text/sounds.js';
import { asUnit } from './text/units.js';
import { isNumber } from './text/words.js';
import {
  countProductsWith,
  findCandidates,
  MAX_COUNTED,
  RARE_WORD_PRODUCTS,
} from './wordLookUp.js';

const MUCH_COMMONER = 10;
const MAX_SPELLINGS = 4;
const SMALL_SLIP = 0.5;

const productsIn = candidates => sumOf(candidates, ({ products }) => products);

const distinct = candidates => [
  ...new Map(candidates.map(each => [each.term, each])).values(),
];

/** For `aata`, atta comes before flour. */
function otherNamesOf(term) {
  const sound = soundOf(term);
  const soundsAlike = name => soundOf(name) === sound;
  return [
    ...equivalentsOf(term).sort((a, b) => soundsAlike(b) - soundsAlike(a)),
    ...asInitials(term),
    ...asUnit(term),
  ];
}

async function gatherCandidates(ctx, typed) {
  const { term } = typed;
  const lists = {
    itself: [term],
    equivalents: otherNamesOf(term),
    heardAs: equivalentsBySound(term),
    startOf: equivalentsByStart(term),
    forms: relatedForms(term),
    halves: halvesOf(typed.word).filter(reading =>
      /^\S{4,} \S{3,}$/.test(reading),
    ),
  };
  const found = await findCandidates(ctx, typed, {
    terms: Object.values(lists)
      .flat()
      .flatMap(reading => reading.split(' ')),
    sounds: soundsToLookUp(term),
    things: [term, ...lists.equivalents],
  });
  const ofKind = (...kinds) =>
    distinct(found.filter(({ kind }) => kinds.includes(kind)));
  const counts = new Map(ofKind('named').map(row => [row.term, row.products]));
  const inCatalogue = readings =>
    readings
      .map(reading => ({
        term: reading,
        products: Math.min(
          ...reading.split(' ').map(part => counts.get(part) ?? 0),
        ),
      }))
      .filter(({ products }) => products > 0);
  return {
    ...Object.fromEntries(
      Object.entries(lists).map(([name, list]) => [name, inCatalogue(list)]),
    ),
    things: found
      .filter(({ kind }) => kind === 'shelf')
      .map(row => ({ shelf: Number(row.term), products: row.products })),
    splits: ofKind('split'),
    completions: ofKind('longer'),
    otherScript: transliterations(typed, ofKind('sounds')),
    // A listed word is spelt right, even when the shop has nothing of the kind.
    spellings:
      lists.equivalents.length > 0
        ? []
        : likelySpellings(typed, ofKind('near', 'sounds')).slice(
            0,
            MAX_SPELLINGS,
          ),
  };
}

/** What a word that no product has was meant to be. Only a change of spelling is a `correction`. */
function guess({ heardAs, startOf, forms, completions, spellings }, isLast) {
  const [spelling] = spellings;
  const isSure =
    spelling?.slips <= SMALL_SLIP && spelling.products > RARE_WORD_PRODUCTS;
  const ifLikelier = unfinished =>
    isLast &&
    !isSure &&
    productsIn(unfinished) * MUCH_COMMONER > spelling.products
      ? unfinished
      : [];
  const isHeardOtherwise =
    !isSure && !heardAs.some(({ term }) => term === spelling?.term);
  const rivals = spelling
    ? [
        isHeardOtherwise ? heardAs : [],
        ifLikelier(completions),
        ifLikelier(startOf),
      ]
    : [heardAs, completions, forms, isLast ? startOf : []];
  const meant = rivals.find(candidates => candidates.length > 0);
  return meant
    ? { meant }
    : { meant: spellings.slice(0, 1), correction: spelling?.word };
}

function choose(candidates, { isLast, exact }) {
  const {
    itself,
    equivalents,
    splits,
    otherScript,
    forms,
    spellings,
    completions,
  } = candidates;
  const own = productsIn(itself);
  const certain = distinct([
    ...itself,
    ...equivalents,
    ...splits.filter(
      ({ products }) => products * 20 > Math.min(own, MAX_COUNTED),
    ),
    ...(own > 0 || equivalents.length === 0 ? otherScript : []),
  ]);
  const isMuchCommoner = ({ products }) => products > own * MUCH_COMMONER;
  const possible = [
    ...forms,
    ...[...spellings, ...(isLast ? completions : [])].filter(isMuchCommoner),
  ];
  return {
    ...(certain.length > 0 || exact
      ? { meant: certain }
      : guess(candidates, isLast)),
    possible: exact ? [] : possible,
  };
}

/**
 * What a typed word means in this catalogue, `inMiddle` of a query and `atEnd` of it. A product
 * matches when it has one of the `readings`. It is a close match with one of the
 * `looseReadings`, and less so with one of the `parts`.
 */
export async function readWord(ctx, vocabulary, typed, exact) {
  if (isNumber(typed.term)) {
    const products = await countProductsWith(ctx, typed.term);
    const number = describe(typed, { meant: [{ ...typed, products }] });
    return { inMiddle: number, atEnd: number };
  }
  const candidates = await gatherCandidates(ctx, typed);
  const read = isLast =>
    describe(typed, {
      ...candidates,
      homeShelves: homeShelvesOf(candidates.things, vocabulary),
      ...choose(candidates, { isLast, exact }),
    });
  return { inMiddle: read(false), atEnd: read(true) };
}

function describe(
  typed,
  {
    meant,
    correction,
    possible = [],
    spellings = [],
    completions = [],
    startOf = [],
    halves = [],
    homeShelves = [],
  },
) {
  const loose = distinct([...meant, ...possible]);
  const termsOf = found =>
    (found.length > 0 ? found : [typed]).map(({ term }) => term);
  return {
    ...typed,
    correction,
    spellings,
    readings: termsOf(meant),
    products: productsIn(meant),
    looseReadings: termsOf(loose),
    looseProducts: productsIn(loose),
    parts: halves.flatMap(({ term }) => term.split(' ')),
    completions: [
      ...completions,
      ...startOf.toSorted((a, b) => b.products - a.products),
    ].map(({ term }) => term),
    homeShelves,
    compounds: [],
    withPrevious: [],
  };
}
