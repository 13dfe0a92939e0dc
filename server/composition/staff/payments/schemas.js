import { paymentSchema, refundSchema } from '../../../domains/money/index.js';
import {
  count,
  listOf,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { shopperSchema } from '../shoppers.js';

const difference = object({
  paymentId: string,
  oursP: count,
  banksP: count,
  foundAt: time,
});

const purchase = object({ status: string, partnerRef: nullable(string) });

// The address of the bank's page is the payer's alone.
const { nextAction, ...shownToStaff } = paymentSchema.properties;

export const staffPayment = object(
  {},
  { ...shownToStaff, shopper: shopperSchema, difference, purchase },
);

const counted = item => listOf(item, { total: count });

export const problems = object({
  payments: counted(staffPayment),
  refunds: counted(
    object({ ...refundSchema.properties, shopper: shopperSchema }),
  ),
  differences: counted(difference),
  jobs: counted(
    object({
      id: string,
      name: string,
      failures: count,
      runAt: time,
      paymentId: nullable(string),
    }),
  ),
  reconciledAt: nullable(time),
});
