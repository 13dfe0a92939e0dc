import DataLoader from 'dataloader';
import { sql } from '../../../../platform/database/index.js';
import {
  joinDeal,
  productColumns,
  productFields,
} from '../../../catalogue/index.js';
import { hasChangedAfter } from '../indexing/catalogueReads.js';

// A document's card has one place, so it takes that of any other whose number leaves the same remainder.
const CARDS_KEPT = 2 ** 14;

// Two batches are then under way at once, so the database works while this process does.
const PAGES_IN_A_BATCH = 8;

const NO_STAMP = '0';

const FIELDS = sql.raw(
  Object.keys(productFields)
    .map(name => `${name.replace(/[A-Z]/g, '_$&')} as "${name}"`)
    .join(),
);

/**
 * For each page `[isMember, spentDeals, changed]`, where `changed` has `[place, stamp, json]` for each
 * product that is not as its card says. One with a deal is priced for each shopper, and so has no stamp.
 */
function readDifferences(ctx, snapshot, pages) {
  const now = ctx.clock.now();
  const asked = pages.map(
    ({ userId = '', cards }) =>
      `${userId};{${cards.map(card => card.id)}};{${cards.map(card => card.stamp)}}`,
  );
  return ctx.db.one`
    select ${hasChangedAfter(snapshot)} as is_behind, json_agg(json_build_array(
      (select is_member_at(member_until, ${now}) from user_profiles where id = page.user_id),
      array(select deal_id from spent_deals where user_id = page.user_id and ends_at > ${now}),
      (select json_agg(json_build_array(card.place, case when deal is null then stamp::text end,
          case when status = 'active' then to_json(product)::text end))
        from unnest(ids, stamps) with ordinality as card (id, known, place),
        lateral (
          select id, stamp from product_stamps where id = card.id and (stamp <> known
            or exists (select from deal_listings where product_id = card.id and ends_at > ${now})) offset 0) changed,
        lateral (
          select ${FIELDS} from (select ${productColumns} from product_listings p ${joinDeal(ctx, sql`page.user_id`)}) priced
          where id = changed.id offset 0) product)) order by page.place) as answers
    from (
      select place, nullif(split_part(asked, ';', 1), '')::uuid as user_id,
        split_part(asked, ';', 2)::uuid[] as ids, split_part(asked, ';', 3)::integer[] as stamps
      from string_to_table((select ${asked.join(' ')}::text), ' ') with ordinality as pages (asked, place)
      offset 0) page`;
}

/**
 * Step 4: gives `readPage(index, docs, userId)`. Every product on a page is checked in the database,
 * but is read whole only if it has changed since its last card was made. The same query says whether
 * the index is behind, and how the shopper stands with deals.
 */
export function createPageReader(ctx, follower) {
  const keptByIndex = new WeakMap();

  async function readPages(pages) {
    const { snapshot } = follower.position;
    const { isBehind, answers } = await readDifferences(ctx, snapshot, pages);
    return answers.map(([isMember, spentDeals, changed]) => ({
      isBehind,
      shopper: { isMember, spentDeals },
      changed: changed ?? [],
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
    const cards = docs.map(doc =>
      kept[doc % CARDS_KEPT]?.doc === doc
        ? kept[doc % CARDS_KEPT]
        : { doc, id: index.ids.at(doc), stamp: NO_STAMP, openJson: '' },
    );
    const { isBehind, shopper, changed } = await loader.load({ userId, cards });
    for (const [place, stamp, json] of changed) {
      const { doc, id } = cards[place - 1];
      cards[place - 1] = kept[doc % CARDS_KEPT] = {
        doc,
        id,
        stamp: stamp ?? NO_STAMP,
        openJson: json?.slice(0, -1) ?? '',
      };
    }
    const items = cards
      .filter(({ openJson }) => openJson)
      .map(
        ({ doc, openJson }) =>
          `${openJson},"variantCount":${index.variantCountOf(doc)}}`,
      );
    return { items, isBehind, shopper };
  };
}
