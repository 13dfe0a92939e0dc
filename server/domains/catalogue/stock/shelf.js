import { sql } from '../../../platform/database/index.js';
import { badField } from '../../../platform/errors.js';
import { runHooks } from '../../../platform/modules.js';
import { MAX_STOCK } from '../products/schemas.js';

/**
 * Selects each product's counters, with `unshipped`: the units that are sold but still on the
 * shelf. The orders answer with a query, not rows, so that both are read at one instant.
 */
export async function stockCounts(ctx) {
  const queries = await runHooks(ctx, 'unshippedUnits');
  return sql`
    select stock_counters.*, coalesce(qty, 0)::integer as unshipped from stock_counters left join (
      select product_id, sum(qty) as qty from (${sql.join(queries, sql` union all `)}) units group by product_id
    ) waiting using (product_id)`;
}

/** The export's `stock` and `sold`, for a product `p` and its row `stock` of `stockCounts`. */
export const ON_SHELF = sql`greatest(p.stock_base + stock.adjusted - stock.sold + stock.unshipped, 0)`;
export const SOLD_IN_ALL = sql`greatest(stock.sold + p.sold_elsewhere, 0)`;

/** Takes a new `onHand`, or a `change` to it. Call it under the product's lock. */
export async function adjustStock({ db }, id, wanted) {
  const { onHand, shown, held } = await db.one`
    select stock_base + adjusted - sold as on_hand, greatest(stock_base + adjusted - sold, held) as shown, held
    from products join stock_counters on product_id = id where id = ${id} for no key update of stock_counters`;
  const next = wanted.onHand ?? shown + wanted.change;
  if (next < held || next > MAX_STOCK) {
    throw badField(
      Object.keys(wanted)[0],
      'stockOutOfRange',
      `That would leave ${next}. Stock must be from ${held}, which unpaid orders hold, to ${MAX_STOCK}.`,
    );
  }
  await db.run`update stock_counters set adjusted = adjusted + ${next - onHand} where product_id = ${id}`;
}
