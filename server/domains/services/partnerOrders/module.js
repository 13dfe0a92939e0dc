import { DAY_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { defineModule } from '../../../platform/defineModule.js';
import { ageGauge } from '../../../platform/gauges.js';
import { forgetUnpaid } from './records.js';

async function ordersAgreeWithPayments({ db }) {
  const rows = await db.many`
    select b.id, b.purpose, b.status from partner_orders b
    left join payment_outcomes p on (p.user_id, p.ref_id) = (b.user_id, b.id) and is_paid
    where case b.status when 'awaitingPayment' then p.id is not null
      else (p.id, p.amount_p, p.refunded_p) is distinct from (b.payment_id, b.amount_p, b.refund_p) end`;
  return rows.map(
    ({ id, purpose, status }) =>
      `Partner order ${id} (${purpose}) is ${status}, which its payment does not bear out.`,
  );
}

export default defineModule({
  tables: ['partner_orders'],
  jobs: { 'purchases.forgetUnpaid': forgetUnpaid },
  schedules: { 'purchases.forgetUnpaid': DAY_S },
  deletion: { erases: ['partner_orders'] },
  wording: new URL('wording/', import.meta.url),
  bookChecks: [ordersAgreeWithPayments],
  gauges: {
    oldest_unanswered_purchase_age_seconds: ageGauge(
      'How long the oldest recharge, bill or booking has waited for its partner',
      sql`select min(status_at) from partner_orders where status in ('processing', 'cancelling')`,
    ),
  },
});
