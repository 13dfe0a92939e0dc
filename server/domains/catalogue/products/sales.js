import { sql } from '../../../platform/database/index.js';
import { BATCH_ROWS } from '../batches.js';
import { announceChange, markEdited } from './changeLog.js';
import { lowestGroceryPrice } from './prices.js';

// Products that an import has locked are left for the next run.
const applyBatch = ctx =>
  ctx.db.transaction(async () => {
    const count = await ctx.db.run`
      update products set upcoming_prices = upcoming_prices - 0, ${markEdited(ctx)},
        price_p = least(mrp_p, greatest((upcoming_prices -> 0 ->> 'priceP')::bigint,
          case when is_grocery then ${lowestGroceryPrice(sql`mrp_p`)} end))
      where id = any(array(
        select id from products
        where upcoming_prices <> '[]'
          and (upcoming_prices -> 0 ->> 'at') collate "C" <= ${ctx.clock.now().toISOString()}
        limit ${sql.lit(BATCH_ROWS)} for no key update skip locked))`;
    if (count > 0) {
      announceChange(ctx);
    }
    return count;
  });

/** Starts and ends the sales whose time has come. */
export async function applyDuePrices(ctx) {
  let count;
  do {
    count = await applyBatch(ctx);
  } while (count > 0);
}
