import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { sql } from '../../../../platform/database/index.js';
import {
  joinDeal,
  productColumns,
  productFields,
} from '../../../catalogue/index.js';
import { hasChangedAfter } from '../indexing/catalogueReads.js';

const MAX_CARD_CHARACTERS = 12_000_000;

// Several batches are then under way at once, so the database works while this process does.
const PAGES_IN_A_BATCH = 6;

const FIELDS = Object.keys(productFields);

/** A Product as JSON, without its closing brace. */
const cardOf = row => ({
  hash: row.hash,
  json: JSON.stringify(
    Object.fromEntries(FIELDS.map(name => [name, row[name]])),
  ).slice(0, -1),
});

/** For each page, a row about its shopper, or a row for each product that is not as its known card says. */
function readChangedCards(ctx, snapshot, pages) {
  const now = ctx.clock.now();
  const asked = pages.map(({ userId, ids, known }) => ({
    user_id: userId,
    ids: `{${ids}}`,
    hashes: `{${known.map(card => card?.hash ?? 0)}}`,
  }));
  return ctx.db.many`
    select place, ${hasChangedAfter(snapshot)} as is_behind, shopper.*, card.*
    from rows from (json_to_recordset((select ${JSON.stringify(asked)}::text::json))
      as (user_id uuid, ids uuid[], hashes bigint[])) with ordinality as page (user_id, ids, hashes, place)
    cross join lateral (
      select (select is_member_at(member_until, ${now}) from user_profiles where id = page.user_id) as is_member,
        (select json_agg(deal_id) from spent_deals where user_id = page.user_id and ends_at > ${now}) as spent_deals
      offset 0) shopper
    left join lateral (
      select known.at, product.*, hashtextextended(product::text, 0)::text as hash
      from unnest(ids, hashes) with ordinality as known (id, hash, at),
        lateral (
          select ${productColumns} from product_listings p ${joinDeal(ctx, sql`page.user_id`)}
          where p.id = known.id offset 0) product
      where hashtextextended(product::text, 0) <> known.hash offset 0) card on true`;
}

/**
 * Step 4: gives `readPage(index, docs, userId)`. Every product on a page is read from the database,
 * priced for this shopper, but is sent back and serialised only if it differs from its last card.
 * The same query says whether the index is behind, and how the shopper stands with deals.
 */
export function createPageReader(ctx, follower) {
  const cards = new LRUCache({
    maxSize: MAX_CARD_CHARACTERS,
    sizeCalculation: ({ json }) => json.length,
  });

  async function readPages(pages) {
    for (const row of await readChangedCards(
      ctx,
      follower.position.snapshot,
      pages,
    )) {
      const page = pages[row.place - 1];
      page.isBehind = row.isBehind;
      page.shopper = {
        isMember: row.isMember,
        spentDeals: row.spentDeals ?? [],
      };
      if (row.id) {
        const card = row.status === 'active' ? cardOf(row) : undefined;
        page.known[row.at - 1] = card;
        cards.set(page.ids[row.at - 1], card);
      }
    }
    return pages;
  }

  const loader = new DataLoader(readPages, {
    cache: false,
    maxBatchSize: PAGES_IN_A_BATCH,
    batchScheduleFn: setImmediate,
  });

  return async (index, docs, userId) => {
    const ids = docs.map(doc => index.ids.hexAt(doc));
    const variantCounts = docs.map(doc => index.variantCountOf(doc));
    const { known, isBehind, shopper } = await loader.load({
      userId,
      ids,
      known: ids.map(id => cards.get(id)),
    });
    const items = known
      .map(
        (card, at) =>
          card && `${card.json},"variantCount":${variantCounts[at]}}`,
      )
      .filter(Boolean);
    return { items, isBehind, shopper };
  };
}
