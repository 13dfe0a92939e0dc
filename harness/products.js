import { randomUUID } from 'node:crypto';
import { addSeconds, HOUR_S } from '../rules/time.js';
import {
  createDeal,
  productsByIds,
  saveProducts,
} from '../server/domains/catalogue/index.js';

/** Adds products, with defaults for what is left out, and gives them in the same order. */
export async function addProducts({ ctx }, wanted) {
  const products = wanted.map(product => ({
    sku: randomUUID(),
    title: 'Steel water bottle',
    brand: 'Gharana',
    category: 'Home',
    priceP: 20_000,
    stock: 100,
    ...product,
  }));
  await saveProducts(ctx, products);
  const skus = products.map(({ sku }) => sku);
  const saved = await ctx.db.many`
    select id from unnest(${skus}::text[]) with ordinality as given (sku, place)
    join products using (sku) order by place`;
  return productsByIds(ctx, { ids: saved.map(({ id }) => id) });
}

/** Adds a deal that, unless told otherwise, is open to everyone now and for an hour. */
export function addDeal({ ctx }, { startsInS = 0, lastsS = HOUR_S, ...deal }) {
  const startsAt = addSeconds(ctx.clock.now(), startsInS);
  return createDeal(ctx, {
    startsAt,
    endsAt: addSeconds(startsAt, lastsS),
    quantity: 100,
    limitPerShopper: 10,
    ...deal,
  });
}
