import { conflict } from '../../platform/errors.js';
import { idList, qtyList } from './lists.js';

/**
 * Adds each line's quantity, times the given signs, to the three counts. It is one statement,
 * which locks the rows in id order and changes all of them or none.
 */
const stockMove =
  ({ onHand = 0, held = 0, sold = 0 }) =>
  async ({ db }, lines) => {
    const ids = idList(lines.map(line => line.productId));
    const quantities = qtyList(lines);
    const short = await db.many`
      with wanted as (
        select id, sum(qty) as qty from unnest(${ids}, ${quantities}) as line (id, qty)
        group by id
      ), counted as materialized (
        select id, on_hand + qty * ${onHand} as on_hand, held + qty * ${held} as held,
          greatest(sold + qty * ${sold}, 0) as sold
        from products join wanted using (id) order by id for no key update of products
      ), short as (
        select id from wanted left join counted using (id) where counted.id is null or held > on_hand
      ), moved as (
        update products set on_hand = counted.on_hand, held = counted.held, sold = counted.sold
        from counted where products.id = counted.id and not exists (select from short)
      )
      select id from short order by id`;
    if (short.length > 0) {
      throw conflict('soldOut', 'Some items have just sold out.', {
        productIds: short.map(({ id }) => id),
      });
    }
  };

export const holdStock = stockMove({ held: 1 });
export const releaseHeldStock = stockMove({ held: -1 });
export const sellHeldStock = stockMove({ onHand: -1, held: -1, sold: 1 });
export const sellStock = stockMove({ onHand: -1, sold: 1 });
export const restock = stockMove({ onHand: 1, sold: -1 });
