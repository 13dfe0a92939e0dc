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
  from: recentDay,
  to: recentDay,
  q: text(80, 0),
});

export const transaction = object({
  id: string,
  kind: enumOf(['payment', 'refund', 'cashback', 'received']),
  paymentId: nullable(string),
  receivedId: nullable(string),
  purpose: nullable(string),
  title: nullable(string),
  subject: nullable(subjectSchema),
  amountP: count,
  method: string,
  status: string,
  stage: nullable(string),
  isScanned: boolean,
  createdAt: time,
});
