import { paymentSchema, refundSchema } from '../../../domains/money/index.js';
import {
  array,
  boolean,
  count,
  day,
  listOf,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { actionSchema } from '../log/actions.js';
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
    answer: nullable(string),
    respondBy: nullable(time),
  },
  { shopper: shopperSchema },
);

const purchase = object(
  {
    paymentId: string,
    purpose: string,
    title: string,
    amountP: count,
    status: string,
    statusAt: time,
    isAcknowledged: boolean,
  },
  {
    partnerRef: nullable(string),
    failureReason: nullable(string),
    shopper: shopperSchema,
  },
);

// The address of the bank's page is the payer's alone.
const { nextAction, ...shownToStaff } = paymentSchema.properties;

export const staffPayment = object(
  {},
  {
    ...shownToStaff,
    shopper: shopperSchema,
    payeeVpa: string,
    difference,
    purchase,
    disputes: array(dispute),
    actions: array(actionSchema),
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
  purchases: counted(purchase),
  wallets: counted(object({ id: string, balanceP: count, deletedAt: time })),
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
