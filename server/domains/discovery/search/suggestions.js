import { sql } from '../../../platform/database/index.js';
import { entriesMatching } from './matches.js';
import { filterTags } from './plan.js';
import { asShown, understand } from './query.js';
import { strictly } from './ranking.js';
import { IS_SAMPLED, isLarge } from './sample.js';
import { allOf, phrase } from './terms.js';
import { readTitle } from './text/titles.js';
import { isUnit } from './text/units.js';
import { isNumber, termsOf, wordsOf } from './text/words.js';

const MAX_SUGGESTIONS = 8;
const MAX_ENDINGS = 5;
const TITLES_FOR_EACH = sql.lit(16);

/** A few products for each query, and how many it has, counting no further than 200. */
async function sampleProducts(ctx, vocabulary, queries) {
  const parts = isLarge(ctx, vocabulary)
    ? [IS_SAMPLED, sql`not ${IS_SAMPLED}`]
    : [sql`true`];
  const matchesIn = part =>
    sql`select e.* from ${entriesMatching(sql`array[wanted.query]`, part)}`;
  const matches = sql.join(parts.map(matchesIn), sql` union all `);
  const rows = await ctx.db.many`
    select edition, sample.* from search_edition left join (
      select wanted.place, few.products, p.*
      from unnest((select ${queries}::tsquery[])) with ordinality as wanted (query, place),
      lateral (
        select product_id, count(*) over () as products from (
          select distinct on (group_id) product_id, standing, group_id
          from (${matches} limit 200) first) groups
        order by standing desc, group_id limit ${TITLES_FOR_EACH}) few,
      lateral (select title, brand, category, subcategory from products where id = few.product_id offset 0) p
    ) sample on true`;
  vocabulary.sawEdition(rows[0].edition);
  return rows.filter(row => row.place);
}

const asQuery = words => ({
  text: words.map(asShown).join(' '),
  kind: 'query',
  terms: words.map(({ term }) => term),
  weight: 1,
});

/** How one product's title would finish the query, whose last word is read as `ending`. */
function phrasesFrom(product, earlier, ending) {
  const { name, thing, details } = readTitle(product.title);
  const inTitle = [...name, ...details];
  const asWritten = wanted => {
    const isIt = ({ term }) => term === wanted;
    return (
      inTitle.find(isIt) ??
      wordsOf(`${product.brand} ${product.subcategory}`).find(isIt)
    );
  };
  const last = ending.split(' ').map(asWritten);
  if (last.includes(undefined)) {
    return [];
  }
  const typed = [...earlier, ...last];
  const next = inTitle[inTitle.indexOf(last.at(-1)) + 1];
  if (isNumber(ending) && isUnit(next?.term)) {
    return [asQuery([...typed, next])];
  }
  const isNew = word =>
    word &&
    !typed.some(({ term, readings = [term] }) => readings.includes(word.term));
  const isWord = word =>
    isNew(word) &&
    word.term.length > 2 &&
    !isNumber(word.term) &&
    !isUnit(word.term);
  const at = name.indexOf(last.at(-1));
  const [before, after] = [name[at - last.length], at >= 0 && name[at + 1]];
  const isModelNumber =
    isNew(after) && isNumber(after.term) && !isUnit(name[at + 2]?.term);
  return [
    typed,
    (isWord(after) || isModelNumber) && [...typed, after],
    isNew(thing) &&
      thing !== after &&
      at < name.indexOf(thing) &&
      (at >= 0 || termsOf(product.brand).includes(ending)) && [...typed, thing],
    name[at] === thing && isWord(before) && [...earlier, before, ...last],
  ]
    .filter(Boolean)
    .map(asQuery);
}

/** The product's brand and categories, where the whole query is part of their name. */
function namesFrom(product, earlier, ending) {
  const isNamedBy = terms =>
    terms.includes(ending) &&
    earlier.every(({ readings }) =>
      readings.some(term => terms.includes(term)),
    );
  return [
    { text: product.brand, kind: 'brand' },
    { text: product.subcategory, kind: 'category' },
    { text: product.category, kind: 'category' },
  ].flatMap(name => {
    const terms = termsOf(name.text);
    return isNamedBy(terms)
      ? { ...name, terms, weight: (earlier.length + 1) / terms.length }
      : [];
  });
}

const canEnd = term => isNumber(term) || (term.length > 1 && !isUnit(term));

function mostVoted(ballots) {
  const offers = new Map();
  for (const ballot of ballots) {
    const key = ballot.terms.join(' ');
    const known = offers.get(key);
    offers.set(
      key,
      known ? { ...known, votes: known.votes + ballot.votes } : ballot,
    );
  }
  return [...offers.values()]
    .sort((a, b) => b.votes - a.votes)
    .slice(0, MAX_SUGGESTIONS);
}

/** Ways to finish a query, drawn from the products that it would find. */
export async function suggest(ctx, vocabulary, request) {
  const { words } = await understand(ctx, vocabulary, request);
  if (words.length === 0) {
    return [];
  }
  const earlier = words.slice(0, -1);
  const last = words.at(-1);
  const endings = [...new Set([...last.readings, ...last.completions])]
    .filter(canEnd)
    .slice(0, MAX_ENDINGS);
  const context = [
    ...earlier.map(word => strictly(word)),
    ...filterTags(request),
  ];
  // The earlier words alone turn up endings that are common only beside them: `samsung g`.
  const queries = endings.map(ending => allOf([...context, phrase(ending)]));
  const products = await sampleProducts(
    ctx,
    vocabulary,
    earlier.length > 0 ? [...queries, allOf(context)] : queries,
  );
  const startsAsTyped = term => term.startsWith(last.term);

  return mostVoted(
    products.flatMap(product => {
      const ending =
        endings[product.place - 1] ??
        termsOf(product.title).filter(canEnd).find(startsAsTyped);
      if (!ending || earlier.some(({ term }) => term === ending)) {
        return [];
      }
      const votes =
        Math.log(product.products + 1) * (startsAsTyped(ending) ? 2 : 1);
      return [namesFrom, phrasesFrom]
        .flatMap(from => from(product, earlier, ending))
        .map(offer => ({ ...offer, votes: votes * offer.weight }));
    }),
  );
}
