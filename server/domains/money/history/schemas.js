import { pageQuery } from '../../../platform/paging.js';
import {
  boolean,
  count,
  day,
  enumOf,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { subjectSchema } from '../payments/index.js';
import { STATUS_CONDITIONS, TRANSACTION_ID } from './filters.js';

const recentDay = { ...day, pattern: '^[12]' };

export const historyQuery = pageQuery({
  cursor: { ...string, pattern: TRANSACTION_ID },
  type: text(40),
  status: enumOf(Object.keys(STATUS_CONDITIONS)),
  direction: enumOf(['in', 'out']),
  vpa: text(300),
  from: recentDay,
  to: recentDay,
  q: text(80, 0),
});

export const period = object({ from: recentDay, to: recentDay });

export const monthTotals = object({ month: string, inP: count, outP: count });

export const transaction = object({
  id: string,
  kind: enumOf(['payment', 'refund', 'cashback', 'received']),
  paymentId: nullable(string),
  receivedId: nullable(string),
  purpose: nullable(string),
  title: nullable(string),
  subject: nullable(subjectSchema),
  vpa: nullable(string),
  note: nullable(string),
  amountP: count,
  walletP: count,
  method: string,
  status: string,
  stage: nullable(string),
  isScanned: boolean,
  complaintStatus: nullable(string),
  createdAt: time,
});
