import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { listDisputesOf } from './disputes.js';
import { findPaymentById, listRefundsOf } from './queries.js';
import { WITH_THE_BANK } from './stages.js';
import { paymentView } from './view.js';

const LATEST_SHOWN = 5;
// A payment or refund younger than this is under way, not stuck.
const PATIENCE_S = 5 * MINUTE_S;

const withShopper = rows => sql`
  select theirs.*, json_build_object('name', u.name, 'phone', u.phone) as shopper
  from (${rows}) theirs join user_profiles u on u.id = theirs.user_id`;

const staffView = payment => ({
  ...paymentView(payment),
  payeeVpa: payment.bankRequest?.payee?.vpa,
});

/** Transfers to a UPI ID that begins with a mobile number, or that the number's user has linked. */
function sentTo(mobile) {
  const payee = sql`bank_request #>> '{payee,vpa}'`;
  const handle = sql`split_part(${payee}, '@', 1)`;
  const theirs = sql`from bank_links where user_id = (select id from user_profiles where phone = ${mobile})`;
  return sql`purpose = 'transfer'
    and ${handle} = any(array(select split_part(vpa, '@', 1) ${theirs} union select ${mobile}::text))
    and (${handle} = ${mobile} or ${payee} in (select vpa ${theirs}))`;
}

/** `selectPage(table, byReference)` gives the SQL of the rows wanted. */
export async function searchPayments({ db }, selectPage) {
  const page = selectPage('payments', (ref, mobile) => [
    sql`gateway_ref = ${ref}`,
    sql`id = any(array(select id from payments where ${sentTo(mobile)}))`,
  ]);
  const rows = await db.many`${withShopper(page)} order by theirs.id desc`;
  return rows.map(staffView);
}

/** The payments that a ticket is about, and the shopper's latest. */
export async function paymentsBeside({ db }, { userId, orderId, paymentId }) {
  const theirs = sql`select * from payments where user_id = ${userId}`;
  const rows = await db.many`
    ${theirs} and (id = ${paymentId} or ref_id = ${orderId})
    union (${theirs} order by id desc limit ${LATEST_SHOWN}) order by id desc`;
  return rows.map(paymentView);
}

export async function inspectPayment(ctx, id) {
  const payment = found(await findPaymentById(ctx, id), 'payment');
  const [refunds, disputes, difference] = await Promise.all([
    listRefundsOf(ctx, payment),
    listDisputesOf(ctx, payment),
    ctx.db.one`select * from bank_differences where payment_id = ${id}`,
  ]);
  return { ...staffView(payment), refunds, disputes, difference };
}

/** The rows of each kind of problem, and what puts them in order. Each condition matches an index. */
function problemKinds({ clock }) {
  const before = addSeconds(clock.now(), -PATIENCE_S);
  return {
    payments: {
      rows: withShopper(
        sql`select * from payments where ${WITH_THE_BANK} and created_at <= ${before}`,
      ),
      order: sql`id`,
      view: staffView,
    },
    refunds: {
      rows: withShopper(
        sql`select * from refunds where landed_at is null and created_at <= ${before}`,
      ),
      order: sql`id`,
    },
    disputes: {
      rows: withShopper(
        sql`select * from disputes where status = 'open' and answer is null`,
      ),
      order: sql`respond_by, id`,
    },
    differences: {
      rows: sql`select * from bank_differences`,
      order: sql`found_at, payment_id`,
    },
  };
}

/** The oldest problems of each kind, each with the `total` of its kind. */
export async function listPaymentProblems(ctx, limit) {
  const lists = Object.entries(problemKinds(ctx)).map(
    async ([kind, { rows, order, view = row => row }]) => {
      const oldest = await ctx.db.many`
        select *, count(*) over () as total from (${rows}) problems
        order by ${order} limit ${limit}`;
      return [kind, oldest.map(view)];
    },
  );
  return Object.fromEntries(await Promise.all(lists));
}

export async function countPaymentProblems(ctx) {
  const kinds = Object.values(problemKinds(ctx)).map(
    ({ rows }) => sql`select from (${rows}) problems`,
  );
  const { count } = await ctx.db.one`
    select count(*) from (${sql.join(kinds, sql` union all `)}) counted`;
  return count;
}
