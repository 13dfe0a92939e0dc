import { formatRupees } from '../../../../rules/index.js';

async function linesAddUp({ db }) {
  const rows = await db.many`
    select number, subtotal_p, coalesce(sum(qty * price_p), 0) as lines_p
    from orders o left join order_lines l on (l.user_id, l.order_id) = (o.user_id, o.id)
    group by o.user_id, o.id having subtotal_p <> coalesce(sum(qty * price_p), 0)`;
  return rows.map(({ number, subtotalP, linesP }) => {
    const [charged, lines] = [subtotalP, linesP].map(formatRupees);
    return `Order ${number} charges ${charged} for goods, but its lines come to ${lines}.`;
  });
}

async function couponSharesAddUp({ db }) {
  const rows = await db.many`
    select number from orders o join order_lines l on (l.user_id, l.order_id) = (o.user_id, o.id)
    group by o.user_id, o.id having o.coupon_p <> sum(l.coupon_p)`;
  return rows.map(
    ({ number }) =>
      `Order ${number} and its lines disagree on what its coupon took off.`,
  );
}

// A prepaid order is paid in full when it is placed. A cash order pays for what is delivered.
async function paymentsMatchOrders({ db }) {
  const rows = await db.many`
    select * from (
      select coalesce(number, ref_id::text) as number, coalesce(paid_p, 0) as paid_p,
        case when placed_at is not null and (pay_method <> 'cod' or status_history @> '[{"status": "delivered"}]')
          then total_p + case pay_method when 'cod' then 0 else cancelled_p end else 0 end as due_p
      from orders full join (
        select ref_id, sum(amount_p) as paid_p from payment_outcomes
        where purpose = 'order' and is_paid group by ref_id) as paid on ref_id = id) as compared
    where paid_p <> due_p`;
  return rows.map(({ number, dueP, paidP }) => {
    const [due, paid] = [dueP, paidP].map(formatRupees);
    return `Order ${number} should have been paid ${due}, but its payments come to ${paid}.`;
  });
}

async function heldStockMatchesOrders({ db }) {
  const rows = await db.many`
    select sku, held, coalesce(qty, 0) as qty from product_listings left join (
      select product_id, sum(qty) as qty
      from orders o join order_lines l on (l.user_id, l.order_id) = (o.user_id, o.id)
      where status = 'awaitingPayment' group by product_id) as unpaid on product_id = id
    where held <> coalesce(qty, 0)`;
  return rows.map(
    ({ sku, held, qty }) =>
      `Product ${sku} has ${held} held, but unpaid orders have ${qty}.`,
  );
}

async function dealsMatchOrders({ db }) {
  const rows = await db.many`
    select id, claimed, coalesce(qty, 0) as qty from deal_listings left join (
      select deal_id, sum(qty) as qty
      from orders o join order_lines l on (l.user_id, l.order_id) = (o.user_id, o.id)
      where status <> 'cancelled' and deal_id is not null group by deal_id) as ordered on deal_id = id
    where claimed <> coalesce(qty, 0)`;
  return rows.map(
    ({ id, claimed, qty }) =>
      `Deal ${id} has given out ${claimed}, but orders have ${qty}.`,
  );
}

// The places in past slots are forgotten.
async function slotsMatchOrders({ db, clock }) {
  const rows = await db.many`
    select number from orders o left join slot_places place on order_id = id
    where place.slot_start is distinct from case when status <> 'cancelled' then o.slot_start end
      and coalesce(o.slot_start, place.slot_start) > ${clock.now()}`;
  return rows.map(
    ({ number }) =>
      `Order ${number} and its place in a delivery slot do not match.`,
  );
}

export const bookChecks = [
  linesAddUp,
  couponSharesAddUp,
  paymentsMatchOrders,
  heldStockMatchesOrders,
  dealsMatchOrders,
  slotsMatchOrders,
];
