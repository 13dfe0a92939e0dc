import {
  joinDeal,
  joinShownVariant,
  productColumns,
} from '../../domains/catalogue/index.js';

export const ROW_LENGTH = 10;

// Read beyond a row's length, in case some have sold out since they were ranked.
const SPARE = 2;

const keyOf = ({ groupId, productId }) => `${groupId} ${productId}`;

/** For each pick, a variant in stock: the one that it names, or else the cheapest. */
async function productsFor(ctx, userId, picks) {
  const groupIds = picks.map(pick => pick.groupId);
  const productIds = picks.map(pick => pick.productId ?? null);
  const offer = joinDeal(ctx, userId);
  const products = await ctx.db.many`
    select pick.place, p.variant_count, ${productColumns}
    from unnest(${groupIds}::uuid[], ${productIds}::uuid[]) with ordinality as pick (group_id, product_id, place)
    ${joinShownVariant} ${offer}
    where p.stock > 0`;
  return new Map(
    products.map(product => [keyOf(picks[product.place - 1]), product]),
  );
}

/** Turns rows of `picks` into rows of products in one query, and drops those left empty. */
export async function fillRows(ctx, { userId, rows, length = ROW_LENGTH }) {
  const wantedIn = row => row.picks.slice(0, length + SPARE);
  const picks = new Map(
    rows.flatMap(wantedIn).map(pick => [keyOf(pick), pick]),
  );
  const products = await productsFor(ctx.replica, userId, [...picks.values()]);
  return rows
    .map(row => ({
      ...row,
      items: wantedIn(row)
        .flatMap(pick => products.get(keyOf(pick)) ?? [])
        .slice(0, length),
    }))
    .filter(row => row.items.length > 0);
}
