import { sumOf } from '../../rules/money.js';
import {
  likelySpellings,
  soundsToLookUp,
  transliterations,
} from './spelling.js';
import { equivalentsBySound, equivalentsOf } from './text/equivalents.js';
import { relatedForms } from './text/inflections.js';
import { isNumber } from './text/words.js';
import { countProductsWith, findCandidates } from './wordLookUp.js';

const MUCH_COMMONER = 10;

const productsIn = candidates => sumOf(candidates, ({ products }) => products);

const distinctTerms = candidates => [
  ...new Set(candidates.map(({ term }) => term)),
];

async function gatherCandidates(ctx, typed) {
  const { term } = typed;
  const lists = [
    [term],
    equivalentsOf(term),
    equivalentsBySound(term),
    relatedForms(term),
  ];
  const found = await findCandidates(ctx, typed, {
    terms: lists.flat().flatMap(reading => reading.split(' ')),
    sounds: soundsToLookUp(term),
  });
  const ofKind = wanted => found.filter(({ kind }) => kind === wanted);
  const counts = new Map(ofKind('named').map(row => [row.term, row.products]));
  const [itself, equivalents, heardAs, forms] = lists.map(readings =>
    readings
      .map(reading => ({
        term: reading,
        products: Math.min(
          ...reading.split(' ').map(part => counts.get(part) ?? 0),
        ),
      }))
      .filter(({ products }) => products > 0),
  );
  return {
    itself,
    equivalents,
    heardAs,
    forms,
    splits: ofKind('split'),
    completions: ofKind('longer'),
    otherScript: transliterations(typed, ofKind('sounds')),
    // A listed word is spelt right, even when the shop has nothing of the kind.
    spellings:
      lists[1].length > 0
        ? []
        : likelySpellings(typed, [...ofKind('near'), ...ofKind('sounds')]),
  };
}

/** What a word that no product has was meant to be. */
function guess({ heardAs, forms, completions, spellings }, mayBeUnfinished) {
  const [spelling] = spellings;
  const isSmallSlip = spelling?.slips < 0.5;
  const looksUnfinished =
    mayBeUnfinished &&
    productsIn(completions) * MUCH_COMMONER > (spelling?.products ?? 0);
  const unannounced = [
    !isSmallSlip && heardAs,
    looksUnfinished && completions,
    !spelling && forms,
    !spelling && completions,
  ].find(meant => meant.length > 0);
  return unannounced
    ? { meant: unannounced }
    : { meant: spellings.slice(0, 1), correction: spelling };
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
  const certain = [
    ...itself,
    ...equivalents,
    ...splits.filter(({ products }) => products * 20 > Math.min(own, 300)),
    ...(own > 0 || equivalents.length === 0 ? otherScript : []),
  ];
  const { meant, correction } =
    certain.length > 0 || exact
      ? { meant: certain }
      : guess(candidates, isLast);
  const muchCommoner = ({ products }) => products > own * MUCH_COMMONER;
  const possible = [
    ...forms,
    ...spellings.filter(muchCommoner).slice(0, 3),
    ...(isLast ? completions.filter(muchCommoner) : []),
  ];
  return { meant, correction, possible: exact ? [] : possible };
}

async function readNumber(ctx, { term }) {
  const products = await countProductsWith(ctx, term);
  return {
    readings: [term],
    looseReadings: [term],
    products,
    looseProducts: products,
    completions: [],
  };
}

/**
 * What a typed word means in this catalogue. A product matches when it has one of the
 * `readings`, and is a close match with one of the `looseReadings`.
 */
export async function readWord(ctx, typed, place) {
  if (isNumber(typed.term)) {
    return { ...typed, ...(await readNumber(ctx, typed)) };
  }
  const candidates = await gatherCandidates(ctx, typed);
  const { meant, correction, possible } = choose(candidates, place);
  const loose = [
    ...new Map([...meant, ...possible].map(each => [each.term, each])).values(),
  ];
  return {
    ...typed,
    correction: correction?.word,
    readings: distinctTerms(meant.length > 0 ? meant : [typed]),
    looseReadings: distinctTerms(loose.length > 0 ? loose : [typed]),
    products: productsIn(meant),
    looseProducts: productsIn(loose),
    completions: distinctTerms(candidates.completions),
  };
}
