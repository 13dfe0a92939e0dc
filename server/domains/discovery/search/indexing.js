import { sql } from '../../../platform/database/index.js';
import { entryFor } from './entries.js';
import { thingOnShelf, thingsAmong } from './terms.js';
import { soundOf } from './text/sounds.js';
import { isBarcode, isNumber } from './text/words.js';

const PART_SIZE = 400;

const wording = sql`hashtextextended(
  row(p.group_id, p.title, p.brand, p.category, p.subcategory, p.options, p.barcode, p.is_grocery)::text, 0)`;

// `offset 0` keeps each look-up on its index while an import is outgrowing the statistics.
const rewordedProducts = ({ db }, groupIds) => db.many`
  select p.* from unnest(${groupIds}::uuid[]) as changed (id), lateral (
    select p.id, p.group_id, p.title, p.brand, p.category, p.subcategory, p.options, p.barcode, p.is_grocery
    from products p
    where p.group_id = changed.id
      and ${wording} is distinct from (select wording from search_entries where product_id = p.id)
    offset 0) p
  order by p.id`;

const removeEntries = ({ db }, ids) => db.many`
  delete from search_entries where product_id = any((select ${ids}::uuid[])::uuid[])
  returning shelf, tsvector_to_array(terms) as terms`;

const addEntries = ({ db }, rows) => db.run`
  insert into search_entries (product_id, group_id, price_p, wording, shelf, standing, rating_rank,
    traits, brevity, terms, brand, deal_until, deal_price_p)
  select entry.*
  from json_to_recordset(${JSON.stringify(rows)}::text::json)
    as given (id uuid, shelf bigint, brevity integer, terms tsvector),
  lateral (
    select p.id, p.group_id, p.price_p, ${wording}, shelf, search_standing(p), search_rating_rank(p),
      search_traits(p), brevity, terms, p.brand, deal.*
    from products p, lateral (select max(ends_at), min(price_p) from deals where product_id = p.id) deal
    where p.id = given.id offset 0) entry`;

/** Reads the words of each part while the database stores the part before it. */
async function analyseAndAdd(ctx, products) {
  const added = [];
  let storing;
  for (let start = 0; start < products.length; start += PART_SIZE) {
    const part = products
      .slice(start, start + PART_SIZE)
      .map(product => ({ product, entry: entryFor(product) }));
    await storing;
    storing = addEntries(
      ctx,
      part.map(({ entry }) => entry.row),
    );
    added.push(...part);
  }
  await storing;
  return added;
}

// A million barcodes would swamp the words.
const isWord = term => !term.startsWith('#') && !isBarcode(term);

function createTally(keyName) {
  const rows = new Map();
  return {
    add(key, change, describe) {
      if (!rows.has(key)) {
        rows.set(key, { [keyName]: key, products: 0, ...describe?.() });
      }
      rows.get(key).products += change;
    },
    toJson: () => JSON.stringify([...rows.values()]),
  };
}

function recordCounts({ db }, added, removed) {
  const words = createTally('term');
  const shelves = createTally('id');
  for (const { product, entry } of added) {
    shelves.add(entry.row.shelf, 1, () => ({
      category: product.category,
      subcategory: product.subcategory,
      is_grocery: product.isGrocery,
    }));
    for (const [term, word] of entry.words) {
      if (isWord(term)) {
        words.add(term, 1, () => ({
          word,
          sound: isNumber(term) ? '' : soundOf(term),
        }));
      }
    }
    entry.things.forEach(term =>
      words.add(thingOnShelf(term, entry.row.shelf), 1),
    );
  }
  for (const { shelf, terms } of removed) {
    shelves.add(shelf, -1);
    terms.filter(isWord).forEach(term => words.add(term, -1));
    thingsAmong(terms).forEach(term =>
      words.add(thingOnShelf(term, shelf), -1),
    );
  }
  return db.run`
    insert into search_count_changes
    values (${words.toJson()}::text::json, ${shelves.toJson()}::text::json)`;
}

/** Indexes the products of these groups whose words are new. Triggers follow prices and stock. */
export async function indexProducts(ctx, { groupIds }) {
  const products = await rewordedProducts(ctx, [...new Set(groupIds)]);
  if (products.length === 0) {
    return;
  }
  const removed = await removeEntries(
    ctx,
    products.map(({ id }) => id),
  );
  await recordCounts(ctx, await analyseAndAdd(ctx, products), removed);
}
