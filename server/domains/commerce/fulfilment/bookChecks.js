import { formatRupees } from '../../../../rules/index.js';
import { sql } from '../../../platform/database/index.js';

const paidOrders = sql`
  select o.number, o.status, p.id as payment_id, p.amount_p as paid_p, p.refunded_p,
    coalesce(f.cashback_credited_p, 0) as credited_p,
    coalesce(given.cashback_p, 0) as taken_back_p, coalesce(given.refund_p, 0) as granted_p
  from orders o
  join payment_outcomes p on (p.user_id, p.ref_id) = (o.user_id, o.id) and p.is_paid and p.purpose = 'order'
  left join fulfilments f on (f.user_id, f.order_id) = (o.user_id, o.id)
  left join (
    select order_id, sum(cashback_p) as cashback_p, sum(refund_p) as refund_p from (
      select order_id, cashback_p, refund_p from returns
      union all select order_id, 0, refund_p from cancellations
      union all select order_id, cashback_p, refund_p from guarantee_refunds) as each_refund
    group by order_id) as given on given.order_id = o.id`;

async function refundsHaveTheirCause({ db }) {
  const rows = await db.many`
    select * from (
      select number, refunded_p, case status when 'cancelled' then paid_p else granted_p end as due_p
      from (${paidOrders}) as paid) as compared
    where refunded_p <> due_p`;
  return rows.map(({ number, refundedP, dueP }) => {
    const [refunded, due] = [refundedP, dueP].map(formatRupees);
    return `Order ${number} is due ${due} in refunds, but has had ${refunded}.`;
  });
}

async function noMoreBackThanPaid({ db }) {
  const rows = await db.many`
    select number, paid_p, refunded_p + credited_p as back_p from (${paidOrders}) as paid
    where refunded_p + credited_p > paid_p`;
  return rows.map(({ number, paidP, backP }) => {
    const [paid, back] = [paidP, backP].map(formatRupees);
    return `Order ${number} was paid ${paid}, but its refunds and cashback come to ${back}.`;
  });
}

async function cashbackMatchesLedger({ db }) {
  const rows = await db.many`
    select * from (
      select coalesce(number, payment_id::text) as number,
        coalesce(credited_p - taken_back_p, 0) as kept_p, coalesce(booked.cashback_p, 0) as booked_p
      from (${paidOrders}) as paid full join cashback_by_payment booked using (payment_id)) as compared
    where kept_p <> booked_p`;
  return rows.map(({ number, keptP, bookedP }) => {
    const [kept, booked] = [keptP, bookedP].map(formatRupees);
    return `Order ${number} has kept ${kept} of cashback, but the ledger has ${booked}.`;
  });
}

export const bookChecks = [
  refundsHaveTheirCause,
  noMoreBackThanPaid,
  cashbackMatchesLedger,
];
