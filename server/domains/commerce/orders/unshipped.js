import { sql } from '../../../platform/database/index.js';

/** Selects the units that are sold but still on the shelf, and so are part of any count of it. */
export const unshippedUnits = () => sql`
  select l.product_id, l.qty
  from orders o join order_lines l on (l.user_id, l.order_id) = (o.user_id, o.id)
  where o.status in ('placed', 'packed')`;
