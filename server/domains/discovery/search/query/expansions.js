import { docOf, roleOf, union } from '../indexing/postings.js';
import { ROLE } from '../indexing/roles.js';
import { halvesOf, relatedForms, stem } from '../text/inflections.js';
import { lineageOf, typeNamed } from '../text/productTypes.js';
import { isTradeName, otherNamesOf, translationsOf } from '../text/synonyms.js';
import { asUnit } from '../text/units.js';
import { findPhrases, isEnglish, isNumber } from '../text/words.js';

const distinct = items => [...new Set(items)];

const LEAST_SOLD = 10;

/** Whether the shop has a range of products that are this, by their titles. */
function isSoldAs(index, term) {
  let count = 0;
  return index
    .postingsOf(term)
    .some(entry => roleOf(entry) <= ROLE.headNoun && ++count === LEAST_SOLD);
}

/** People say `pampers` for diapers and `ornaments` for jewellery, but not in a shop that has Pampers or ornaments. */
const meansItself = (index, phrase) =>
  (isTradeName(phrase) &&
    index.postingsOf(phrase).some(entry => roleOf(entry) <= ROLE.name)) ||
  (isEnglish(phrase) && !typeNamed(phrase) && isSoldAs(index, phrase));

/** The phrase and its translations. `atta` is a type of its own, and so is not widened to all flour. */
function meaningsOf(index, phrase, staffSynonyms) {
  const type = typeNamed(phrase);
  const wider = type ? lineageOf(type).slice(1) : [];
  return [
    ...(staffSynonyms.get(phrase) ?? []),
    phrase,
    ...translationsOf(phrase).filter(
      name => !wider.includes(typeNamed(name)) && !meansItself(index, phrase),
    ),
  ];
}

const withOtherNames = (index, meanings) =>
  meanings.flatMap(meaning =>
    index.remember(`names ${meaning}`, () =>
      distinct([meaning, ...otherNamesOf(meaning), ...asUnit(meaning)]).filter(
        name => index.postingsOf(name).length > 0,
      ),
    ),
  );

/** `air fryer` for `airfryer`, where titles write it so often enough. */
const splitsOf = (index, { word, term }) =>
  index.remember(`splits ${word} ${term}`, () => {
    const own = index.postingsOf(term).length;
    return halvesOf(isNumber(term) ? '' : word, own > 0 ? 3 : 1)
      .map(halves => halves.join(' '))
      .filter(phrase => index.postingsOf(phrase).length * 20 > own);
  });

/** "Colgate MaxFresh" is toothpaste by its trade name alone, but a "Colgate toothbrush" says what it is. */
const knownOnlyBy = (index, tradeName) =>
  index.remember(`only ${tradeName}`, () =>
    index
      .postingsOf(tradeName)
      .filter(entry => !typeNamed(index.kindOf(docOf(entry))?.text)),
  );

const inEnglish = meanings => meanings.find(typeNamed) ?? meanings.at(-1);

/** Neighbours that mean something together: `kali mirch`, `washing machine`, `blue tooth`. */
function compoundsIn(index, words, staffSynonyms) {
  const listed = findPhrases(
    words.map(({ term }) => term),
    phrase => {
      const meanings = meaningsOf(index, phrase, staffSynonyms);
      return (meanings.length > 1 || typeNamed(phrase)) && meanings;
    },
    2,
  );
  const joined = words.slice(1).flatMap((word, start) => {
    const term = stem(words[start].word + word.word);
    const isWord =
      !isNumber(term) &&
      term !== words[start].term &&
      index.postingsOf(term).length > 0;
    return isWord
      ? { start, end: start + 2, found: [term], isJoined: true }
      : [];
  });
  return [...listed, ...joined];
}

/** What a word means, given the compounds `around` it. */
function readingOf(index, word, around, staffSynonyms) {
  const unit = around.find(
    ({ found, isJoined }) => !isJoined || typeNamed(found[0]),
  );
  const own = word.guess?.meanings ?? [word.term];
  const meanings = unit
    ? own
    : own.flatMap(phrase => meaningsOf(index, phrase, staffSynonyms));
  const asked = [
    ...meanings,
    ...around.flatMap(({ found }) => found),
    ...(word.guess ? [stem(word.word)] : []),
    ...(word.negation ? meanings.flatMap(relatedForms) : []),
  ];
  const splits = splitsOf(index, word);
  const expansions = distinct([...withOtherNames(index, asked), ...splits]);
  const postingsOf = phrase =>
    isTradeName(phrase) && !asked.includes(phrase) && !splits.includes(phrase)
      ? knownOnlyBy(index, phrase)
      : index.postingsOf(phrase);
  const senses = unit?.found ?? meanings;
  return {
    expansions,
    postings: union(expansions.map(postingsOf)),
    isSold: isSoldAs(index, word.term),
    isListed: Boolean(unit) || meanings.length > own.length,
    isTranslated:
      senses.length > 1 &&
      !typeNamed(senses[0]) &&
      (Boolean(unit) || !isEnglish(word.term)),
    english: inEnglish(senses),
    unit,
  };
}

/**
 * Gives each word its `expansions`, the phrases of which a product must have one, with their
 * `postings`, and its `english`. The last word of a `compound` has that compound's expansions.
 */
export function expand(index, words, staffSynonyms) {
  const compounds = compoundsIn(index, words, staffSynonyms);
  return words.map((word, at) => {
    const around = compounds.filter(
      ({ start, end }) => start <= at && at < end,
    );
    const read = () => readingOf(index, word, around, staffSynonyms);
    const isAlone =
      around.length === 0 &&
      !word.guess &&
      !word.negation &&
      !staffSynonyms.has(word.term);
    const reading = isAlone ? index.remember(word.word, read) : read();
    const { expansions, postings, isListed, isTranslated, english, unit } =
      reading;
    const endsUnit = unit?.end === at + 1;
    return {
      word: word.word,
      term: word.term,
      parts: word.parts,
      negation: word.negation,
      isAfterName: word.isAfterName,
      guess: word.guess,
      expansions,
      postings,
      isListed,
      isSold: reading.isSold,
      isTranslated: isTranslated && (!unit || endsUnit),
      english: unit && !endsUnit ? '' : english,
      compound: endsUnit ? withOtherNames(index, unit.found) : null,
    };
  });
}
