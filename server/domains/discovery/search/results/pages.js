import DataLoader from 'dataloader';
import { sql } from '../../../../platform/database/index.js';
import {
  joinDeal,
  productColumns,
  productFields,
} from '../../../catalogue/index.js';
import { hasChangedAfter } from '../indexing/catalogueReads.js';

// A document's card has one place, so it takes that of any other whose number leaves the same remainder.
const CARDS_KEPT = 2 ** 15;

// Two batches are then under way at once, so the database works while this process does.
const PAGES_IN_A_BATCH = 8;

const COLUMNS = Object.keys(productFields).map(field => [
  field,
  field.replace(/[A-Z]/g, '_$&').toLowerCase(),
]);

// PostgreSQL hashes JSON only as text.
const HASH = sql.raw(
  `hash_record_extended(row(${COLUMNS.map(([, column]) => `product.${column}${column === 'deal' ? '::text' : ''}`)}), 0)`,
);

/** A Product as JSON, without its closing brace. */
const openJsonOf = row =>
  JSON.stringify(
    Object.fromEntries(COLUMNS.map(([field, column]) => [field, row[column]])),
  ).slice(0, -1);

/** For each page `[isMember, spentDeals, changed]`, where `changed` are the products that are not as their cards say. */
function readDifferences(ctx, snapshot, pages) {
  const now = ctx.clock.now();
  const asked = pages.map(
    ({ userId = '', cards }) =>
      `${userId};{${cards.map(card => card.id)}};{${cards.map(card => card.hash)}}`,
  );
  return ctx.db.one`
    select ${hasChangedAfter(snapshot)} as is_behind, json_agg(json_build_array(
      (select is_member_at(member_until, ${now}) from user_profiles where id = page.user_id),
      array(select deal_id from spent_deals where user_id = page.user_id and ends_at > ${now}),
      (select json_agg(json_build_array(card.place, ${HASH}::text, product))
        from unnest(ids, hashes) with ordinality as card (id, hash, place), lateral (
          select ${productColumns} from product_listings p ${joinDeal(ctx, sql`page.user_id`)}
          where p.id = card.id offset 0) product
        where ${HASH} <> card.hash)) order by page.place) as answers
    from (
      select place, nullif(split_part(asked, ';', 1), '')::uuid as user_id,
        split_part(asked, ';', 2)::uuid[] as ids, split_part(asked, ';', 3)::bigint[] as hashes
      from string_to_table((select ${asked.join(' ')}::text), ' ') with ordinality as pages (asked, place)
      offset 0) page`;
}

/**
 * Step 4: gives `readPage(index, docs, userId)`. Every product on a page is read from the database,
 * priced for this shopper, but is sent back and serialised only if it differs from its last card.
 * The same query says whether the index is behind, and how the shopper stands with deals.
 */
export function createPageReader(ctx, follower) {
  const keptByIndex = new WeakMap();

  function cardOf(index, kept, doc) {
    if (kept[doc % CARDS_KEPT]?.doc !== doc) {
      kept[doc % CARDS_KEPT] = {
        doc,
        id: index.ids.at(doc),
        hash: '0',
        json: '',
      };
    }
    return kept[doc % CARDS_KEPT];
  }

  function withChanges({ kept, cards }, changed) {
    for (const [place, hash, row] of changed ?? []) {
      const old = cards[place - 1];
      cards[place - 1] = {
        doc: old.doc,
        id: old.id,
        hash,
        json: row.status === 'active' ? openJsonOf(row) : '',
      };
      if (kept[old.doc % CARDS_KEPT] === old) {
        kept[old.doc % CARDS_KEPT] = cards[place - 1];
      }
    }
    return cards;
  }

  async function readPages(pages) {
    const { isBehind, answers } = await readDifferences(
      ctx,
      follower.position.snapshot,
      pages,
    );
    return answers.map(([isMember, spentDeals, changed], at) => ({
      isBehind,
      shopper: { isMember, spentDeals },
      cards: withChanges(pages[at], changed),
    }));
  }

  const loader = new DataLoader(readPages, {
    cache: false,
    maxBatchSize: PAGES_IN_A_BATCH,
    batchScheduleFn: setImmediate,
  });

  return async (index, docs, userId) => {
    if (!keptByIndex.has(index)) {
      keptByIndex.set(index, new Array(CARDS_KEPT));
    }
    const kept = keptByIndex.get(index);
    const variantCounts = docs.map(doc => index.variantCountOf(doc));
    const { cards, isBehind, shopper } = await loader.load({
      userId,
      kept,
      cards: docs.map(doc => cardOf(index, kept, doc)),
    });
    const items = cards
      .map(
        ({ json }, at) =>
          json && `${json},"variantCount":${variantCounts[at]}}`,
      )
      .filter(Boolean);
    return { items, isBehind, shopper };
  };
}
