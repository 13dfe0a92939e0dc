import { sql } from '../../../platform/database/index.js';
import { entriesMatching } from './matches.js';
import { allOf, phrase, quote, thingOnShelf } from './terms.js';
import { halvesOf } from './text/inflections.js';
import { isDevanagari, plainSpelling } from './text/sounds.js';
import { isBarcode } from './text/words.js';

const LAST_CHARACTER = '\u{10ffff}';

export const MAX_COUNTED = 300;

/** A word in this few products may itself be a merchant's typo. */
export const RARE_WORD_PRODUCTS = 3;

// Out of the planner's sight, so that it keeps one plan and does not plan again for each word.
const hidden = value => sql`(select ${value}::text)`;

const startsWith = start =>
  sql`(term > ${hidden(start)} and term < ${hidden(start + LAST_CHARACTER)})`;

const commonest = (limit, kind, condition) => sql`(
  select ${sql.lit(kind)} as kind, term, word, products from search_words
  where ${condition} and products > 0 order by products desc, term limit ${sql.lit(limit)})`;

const firstMatchesOf = query => sql`
  (select e.terms from ${entriesMatching(sql`array[${query}::tsquery]`)} limit ${sql.lit(MAX_COUNTED)}) first`;

/** Words that start alike, or differ only at the start. Levenshtein counts a swap as two edits. */
function isNear(term) {
  const [first, second = '', ...others] = term;
  const tail = second + others.join('');
  const swapped = second + first + others.join('');
  return sql`
    not exists (select from search_words where term = ${term} and products > ${sql.lit(RARE_WORD_PRODUCTS)})
    and (${startsWith(first)} or term in (${tail}, ${swapped}) or substr(term, 2) in (${tail}, ${term}))
    and levenshtein_less_equal(term, ${term}, 3) <= ${term.length > 5 ? 3 : 2}`;
}

// The last vowel of an unfinished Devanagari word says little about its English spelling.
const isLonger = term =>
  isDevanagari(term) && term.length > 2
    ? sql`(${startsWith(term)} or ${startsWith(plainSpelling(term).replace(/(?<=..)[aeiou]+$/, ''))})`
    : startsWith(term);

function splitsSeen(word) {
  const splits = halvesOf(word).map(reading => ({
    reading,
    halves: reading.split(' '),
    apart: allOf(reading.split(' ').map(quote)),
    together: phrase(reading),
  }));
  return sql`
    select 'split', reading, null, seen.products
    from json_to_recordset(${JSON.stringify(splits)}::text::json)
      as split (reading text, halves text[], apart tsquery, together tsquery),
    lateral (
      select count(*) filter (where terms @@ together)::integer as products from ${firstMatchesOf(sql`apart`)}
      where (select count(*) from search_words where term = any(halves)) = 2) seen
    where seen.products > 0`;
}

const shelvesHolding = things => sql`
  select 'shelf', split_part(term, ' ', 2), null, products
  from unnest((select ${things.map(term => thingOnShelf(term))}::text[])) as thing (start),
  lateral (
    select * from search_words
    where term > start and term < start || ':' and products > 0 offset 0) counts`;

/**
 * The catalogue's words that a typed one may stand for, as `{kind, term, word, products}`:
 * `named` among the given terms, `longer` than it, with one of the given `sounds`, `near` it in
 * spelling, or a `split` of it into two that some product has side by side. A `shelf`
 * has its id as the term, and counts the products there that are one of the `things`.
 */
export const findCandidates = (
  { db },
  { word, term },
  { terms, sounds, things },
) => db.many`
  ${commonest(500, 'named', sql`term = any((select ${terms}::text[])::text[])`)}
  union all ${commonest(6, 'longer', isLonger(word))}
  union all ${commonest(60, 'sounds', sql`sound = any((select ${sounds}::text[])::text[])`)}
  union all ${commonest(200, 'near', isNear(term))}
  union all ${splitsSeen(word)}
  union all ${shelvesHolding(things)}`;

export async function countProductsWith({ db }, term) {
  if (isBarcode(term)) {
    return countMatches({ db }, phrase(term));
  }
  const known =
    await db.one`select products from search_words where term = ${term}`;
  return known?.products ?? 0;
}

const countMatches = async ({ db }, query) =>
  (await db.one`select count(*) from ${firstMatchesOf(query)}`).count;

export const countOf = (ctx, vocabulary, query) =>
  vocabulary.remember(query, () => countMatches(ctx, query));
