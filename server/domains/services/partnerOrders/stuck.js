import { addSeconds, MINUTE_S } from '../../../../rules/time.js';

const PATIENCE_S = 5 * MINUTE_S;

/** The oldest orders that wait for their partner's answer, each with the `total` of them. */
export const listStuckPartnerOrders = ({ db, clock }, limit) => db.many`
  select o.id, payment_id, purpose, title, amount_p, status, status_at, is_acknowledged,
    json_build_object('name', u.name, 'phone', u.phone) as shopper, count(*) over () as total
  from partner_orders o join user_profiles u on u.id = o.user_id
  where status in ('processing', 'cancelling') and status_at <= ${addSeconds(clock.now(), -PATIENCE_S)}
  order by status_at limit ${limit}`;
