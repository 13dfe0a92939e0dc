import { sql } from '../platform/database/index.js';
import { ageGauge, countGauge } from '../platform/gauges.js';

export const gauges = {
  oldest_pending_payment_age_seconds: ageGauge(
    'Age of the oldest pending payment',
    sql`select min(created_at) from payments where stage = 'pending'`,
  ),
  oldest_unlanded_refund_age_seconds: ageGauge(
    'Age of the oldest refund that the bank has not taken',
    sql`select min(created_at) from refunds where landed_at is null`,
  ),
  bank_differences: countGauge(
    'Payments on which the bank and our books disagree',
    sql`select count(*) from bank_differences`,
  ),
};
