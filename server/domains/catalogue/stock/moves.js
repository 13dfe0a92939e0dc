import { arrayOf, idList, sql } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';

function explainShortage(error) {
  throw error.constraint === 'stock_is_short'
    ? conflict('soldOut', 'Some items have just sold out.', {
        productIds: error.detail.split(','),
      })
    : error;
}

/**
 * Adds each line's quantity, times the given signs, to the counters. It is one statement, which
 * locks the rows in id order and changes all of them or none. Only a move that leaves less to buy
 * can be refused. It is logged only if a product sells out, comes back or has doubled its sales.
 */
const stockMove =
  ({ held = 0, sold = 0 }) =>
  ({ db }, lines) => {
    const ids = idList(lines.map(line => line.productId));
    const quantities = arrayOf(
      'integer',
      lines.map(line => line.qty),
    );
    const move = db.run`
      with wanted as (
        select id, sum(qty) * ${sql.lit(held)} as holds, sum(qty) * ${sql.lit(sold)} as sells
        from unnest(${ids}, ${quantities}) as line (id, qty) group by id
      ), locked as materialized (
        select id, holds, sells, held, sold, sold + sold_elsewhere as sales,
          case when status = 'active' then greatest(stock_base + adjusted - sold - held, 0) else 0 end as stock
        from wanted join products using (id) join stock_counters on product_id = id
        order by id for no key update of stock_counters
      ), short as (
        select id from wanted except select id from locked where holds + sells <= stock
      ), moved as (
        update stock_counters set held = locked.held + holds, sold = locked.sold + sells
        from locked where product_id = id and not exists (select from short)
        returning id, (stock > 0) <> (stock > holds + sells) or (sales # (sales + sells)) > sales as is_news
      ), logged as (insert into product_changes (product_id) select id from moved where is_news)
      select refuse_short_stock(array_agg(id order by id)) from short having count(*) > 0`;
    return db.withoutWaiting(move.catch(explainShortage));
  };

export const holdStock = stockMove({ held: 1 });
export const releaseHeldStock = stockMove({ held: -1 });
export const sellHeldStock = stockMove({ held: -1, sold: 1 });
export const sellStock = stockMove({ sold: 1 });
export const restock = stockMove({ sold: -1 });

/** For a transaction that will move stock twice, and so must lock both sets at once. */
export const lockProducts = ({ db }, ids) =>
  db.run`
    select from stock_counters where product_id = any(${idList(ids)})
    order by product_id for no key update`;
