import { sql } from '../../../platform/database/index.js';
import { ageGauge, countGauge } from '../../../platform/gauges.js';

export const gauges = {
  oldest_pending_payment_age_seconds: ageGauge(
    'Age of the oldest pending payment',
    sql`select min(created_at) from payments where stage = 'pending'`,
  ),
  oldest_unlanded_refund_age_seconds: ageGauge(
    'Age of the oldest refund that the bank has not taken',
    sql`select min(created_at) from refunds where landed_at is null`,
  ),
  oldest_pending_payout_age_seconds: ageGauge(
    'Age of the oldest payout that its partner has not answered',
    sql`select min(created_at) from payouts where outcome = 'pending'`,
  ),
  open_disputes: countGauge(
    'Chargebacks that wait for the shop’s answer',
    sql`select count(*) from disputes where status = 'open' and answer is null`,
  ),
  bank_differences: countGauge(
    'Payments on which the bank and our books disagree',
    sql`select count(*) from bank_differences`,
  ),
};
