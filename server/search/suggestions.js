import { sql } from '../platform/database/index.js';
import { entriesMatching } from './matches.js';
import { filterTags, shelvesFor } from './plan.js';
import { asShown, understand } from './query.js';
import { strictly } from './ranking.js';
import { allOf, phrase } from './terms.js';
import { readTitle } from './text/titles.js';
import { isUnit } from './text/units.js';
import { isNumber, termsOf, wordsOf } from './text/words.js';

const MAX_SUGGESTIONS = 8;
const MAX_BROADER = 6;
const MAX_ENDINGS = 5;
const TITLES_FOR_EACH = sql.lit(30);

/** A few products for each query, and how many it has, counting no further than 200. */
async function sampleProducts({ db }, vocabulary, queries) {
  const rows = await db.many`
    select edition, sample.* from search_edition left join (
      select wanted.place, few.products, p.*
      from unnest((select ${queries}::tsquery[])) with ordinality as wanted (query, place),
      lateral (
        select product_id, count(*) over () as products from (
          select distinct on (group_id) product_id, standing, group_id
          from (select e.* from ${entriesMatching(
            sql`array[wanted.query]`,
          )} limit 200) first) groups
        order by standing desc, group_id limit ${TITLES_FOR_EACH}) few,
      lateral (select title, brand, category, subcategory from products where id = few.product_id offset 0) p
    ) sample on true`;
  vocabulary.sawEdition(rows[0].edition);
  return rows.filter(row => row.place);
}

/** How one product's title would finish the query, whose last word is read as `ending`. */
function phrasesFrom(product, earlier, ending) {
  const { name, thing, details } = readTitle(product.title);
  const others = wordsOf(
    `${product.brand} ${product.subcategory} ${product.category}`,
  );
  const last = ending
    .split(' ')
    .map(part =>
      [...name, ...details, ...others].find(({ term }) => term === part),
    );
  if (last.includes(undefined)) {
    return [];
  }
  const typed = [...earlier, ...last];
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
    .map(words => ({ text: words.map(asShown).join(' '), kind: 'query' }));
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
  ].filter(({ text }) => isNamedBy(termsOf(text)));
}

/** Ways to finish a query, drawn from the products that it would find. */
export async function suggest(ctx, vocabulary, request) {
  const { words } = await understand(ctx, vocabulary, request);
  if (words.length === 0) {
    return [];
  }
  const earlier = words.slice(0, -1);
  const { readings, completions } = words.at(-1);
  const endings = [...new Set([...readings, ...completions])]
    .filter(ending => ending.length > 1 || isNumber(ending))
    .slice(0, MAX_ENDINGS);
  const context = [
    ...earlier.map(word => strictly(word)),
    ...filterTags(request),
  ];
  const products = await sampleProducts(
    ctx,
    vocabulary,
    endings.map(ending => allOf([...context, phrase(ending)])),
  );

  const offers = new Map();
  for (const product of products) {
    const source = [product, earlier, endings[product.place - 1]];
    for (const offer of [...namesFrom(...source), ...phrasesFrom(...source)]) {
      const key = termsOf(offer.text).join(' ');
      const known = offers.get(key) ?? { ...offer, votes: 0 };
      offers.set(key, {
        ...known,
        votes: known.votes + Math.log(product.products + 1),
      });
    }
  }
  return [...offers.values()]
    .sort((a, b) => b.votes - a.votes)
    .slice(0, MAX_SUGGESTIONS);
}

/** What to try when nothing was found: fewer words, or the largest categories. */
export function broaderQueries(vocabulary, { q = '', grocery }, { words }) {
  const known = words
    .filter(({ products, term }) => products > 0 && !isNumber(term))
    .map(asShown);
  const categories = shelvesFor(vocabulary, { grocery })
    .sort((a, b) => b.products - a.products)
    .map(shelf => shelf.subcategory || shelf.category);
  return [...new Set([known.join(' '), ...known, ...categories])]
    .filter(text => text && text !== q.trim().toLowerCase())
    .slice(0, MAX_BROADER);
}
