import { paymentSchema, refundSchema } from '../../../domains/money/index.js';
import {
  array,
  count,
  day,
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

const dispute = object(
  {
    id: string,
    paymentId: string,
    amountP: count,
    status: string,
    respondBy: nullable(time),
  },
  { shopper: shopperSchema },
);

const purchase = object({ status: string, partnerRef: nullable(string) });

// The address of the bank's page is the payer's alone.
const { nextAction, ...shownToStaff } = paymentSchema.properties;

export const staffPayment = object(
  {},
  {
    ...shownToStaff,
    shopper: shopperSchema,
    difference,
    purchase,
    disputes: array(dispute),
  },
);

const counted = item => listOf(item, { total: count });

export const problems = object({
  payments: counted(staffPayment),
  refunds: counted(
    object({ ...refundSchema.properties, shopper: shopperSchema }),
  ),
  disputes: counted(dispute),
  differences: counted(difference),
  jobs: counted(
    object({
      id: string,
      name: string,
      failures: count,
      runAt: time,
      lastError: nullable(string),
      paymentId: nullable(string),
    }),
  ),
  reconciledAt: nullable(time),
});

export const settlement = object({
  id: string,
  day,
  utr: string,
  paymentsP: count,
  refundsP: count,
  chargebacksP: count,
  feesP: count,
  taxP: count,
  otherP: count,
  netP: count,
});
