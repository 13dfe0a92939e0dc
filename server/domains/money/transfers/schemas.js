import {
  boolean,
  count,
  nullable,
  object,
  enumOf,
  string,
  time,
} from '../../../platform/schemas.js';
import { repeatsSchema } from '../attempts/index.js';

export const payee = object({ vpa: string, name: string });

export const resolvedPayee = object({
  ...payee.properties,
  isShop: boolean,
  isVerifiedShop: boolean,
  isStranger: boolean,
});

export const transfer = object(
  {
    id: string,
    payerId: string,
    payeeVpa: string,
    payeeName: string,
    amountP: count,
    note: nullable(string),
    status: enumOf(['awaitingPayment', 'pending', 'success', 'failed']),
    upiRef: nullable(string),
    paymentId: nullable(string),
    isPaidTwice: boolean,
    createdAt: time,
  },
  { repeats: repeatsSchema },
);

export const received = object({
  id: string,
  payerName: string,
  payerVpa: string,
  account: string,
  vpa: string,
  amountP: count,
  note: nullable(string),
  upiRef: nullable(string),
  createdAt: time,
});
