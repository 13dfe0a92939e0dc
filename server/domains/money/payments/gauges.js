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
    'Age of the oldest wallet payout that the bank has not answered',
    sql`select min(created_at) from payouts where outcome = 'pending'`,
  ),
  bank_differences: countGauge(
    'Payments on which the bank and our books disagree',
    sql`select count(*) from bank_differences`,
  ),
};
