import DataLoader from 'dataloader';
import { sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { idList } from './lists.js';
import { joinDeal, productColumns } from './products.js';

async function variantsForEach(ctx, requests) {
  const ids = idList(requests.map(({ id }) => id));
  const userIds = idList(requests.map(({ userId }) => userId));
  const deal = joinDeal(ctx, sql`asked.user_id`);
  const rows = await ctx.db.many`
    select asked.place, ${productColumns}, case when p.id = chosen.id then p.description end as description
    from unnest(${ids}, ${userIds}) with ordinality as asked (id, user_id, place)
      join products chosen using (id) join products p using (group_id) ${deal}
    order by p.id`;
  const variants = requests.map(() => []);
  rows.forEach(row => variants[row.place - 1].push(row));
  return variants;
}

/** Requests that arrive together share one query. Nothing is kept, so price and stock are never stale. */
export function createProductPageReader(ctx) {
  const loader = new DataLoader(requests => variantsForEach(ctx, requests), {
    cache: false,
    maxBatchSize: 32,
    batchScheduleFn: setImmediate,
  });
  return async request => {
    const variants = await loader.load(request);
    const product = variants.find(variant => variant.id === request.id);
    return { ...found(product, 'product'), variants };
  };
}
