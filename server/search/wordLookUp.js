import { sql } from '../platform/database/index.js';
import { entriesMatching } from './matches.js';
import { allOf, phrase, quote } from './terms.js';
import { singular } from './text/inflections.js';

const LAST_CHARACTER = '\u{10ffff}';
const MAX_COMPLETIONS = 6;

/** A word in this few products may itself be a merchant's typo. */
export const RARE_WORD_PRODUCTS = 3;

const startsWith = start =>
  sql`term > ${start} and term < ${start + LAST_CHARACTER}`;

function splitsOf(word, term) {
  const letters = [...term];
  return letters.slice(1).map((_, at) => {
    const head = [...word].slice(0, at + 1).join('');
    const halves = [singular(head), singular(word.slice(head.length) || term)];
    return {
      head: halves[0],
      tail: halves[1],
      apart: allOf(halves.map(quote)),
      together: phrase(halves.join(' ')),
    };
  });
}

/**
 * The catalogue's words that a typed one may stand for, as `{kind, term, word, products}`:
 * `named` among the given terms, `longer` than it, with one of the given `sounds`, `near` it in
 * spelling, or a `split` of it into two that some product has side by side.
 */
export function findCandidates({ db }, { word, term }, { terms, sounds }) {
  const [first, second = '', ...others] = term;
  const tail = second + others.join('');
  const swapped = second + first + others.join('');
  const words = (kind, condition, limit) => sql`(
    select ${sql.lit(kind)} as kind, term, word, products from search_words
    where ${condition} and products > 0 order by products desc, term limit ${sql.lit(
    limit,
  )})`;
  const isRare = sql`not exists (
    select from search_words where term = ${term} and products > ${sql.lit(
    RARE_WORD_PRODUCTS,
  )})`;
  const near = sql`${isRare}
    and ((${startsWith(
      first,
    )}) or term in (${tail}, ${swapped}) or substr(term, 2) in (${tail}, ${term}))
    and levenshtein_less_equal(term, ${term}, 3) <= ${term.length > 5 ? 3 : 2}`;
  return db.many`
    ${words('named', sql`term = any(${terms}::text[])`, 200)}
    union all ${words('longer', startsWith(term), MAX_COMPLETIONS)}
    union all ${words('sounds', sql`sound = any(${sounds}::text[])`, 60)}
    union all ${words('near', near, 200)}
    union all
    select 'split', split.head || ' ' || split.tail, null, seen.products
    from json_to_recordset(${JSON.stringify(splitsOf(word, term))}::text::json)
      as split (head text, tail text, apart tsquery, together tsquery),
    lateral (
      select count(*) filter (where terms @@ together)::integer as products
      from (select e.terms from ${entriesMatching(
        sql`array[apart]`,
      )} limit 300) sample
      where (select count(*) from search_words where term in (head, tail)) = 2) seen
    where seen.products > 0`;
}

export async function countProductsWith({ db }, term) {
  const known =
    await db.one`select products from search_words where term = ${term}`;
  return known?.products ?? 0;
}
