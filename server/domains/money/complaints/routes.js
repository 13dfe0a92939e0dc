import { COMPLAINT_REASONS } from '../../../../rules/complaints.js';
import {
  array,
  boolean,
  count,
  day,
  enumOf,
  idParams,
  listOf,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { raiseComplaint, readComplaints } from './complaints.js';

const reason = enumOf(Object.keys(COMPLAINT_REASONS));

const complaint = object({
  id: string,
  number: string,
  paymentId: string,
  reason,
  status: enumOf(['sending', 'open', 'closed', 'refused']),
  ref: nullable(string),
  answerDueOn: day,
  isOverdue: boolean,
  createdAt: time,
  acceptedAt: nullable(time),
  endedAt: nullable(time),
});

const complaints = listOf(complaint, {
  reasons: array(reason),
  lateReversal: nullable(object({ dueOn: day, days: count, owedP: count })),
});

export function routes(app, ctx) {
  app.post(
    '/payments/:id/complaints',
    {
      schema: {
        summary:
          'Complain to the bank about a payment from a linked account. The same reason again gives the same complaint',
        params: idParams,
        body: object({ reason }),
        response: { 200: complaint },
      },
    },
    ({ userId, params, body }) =>
      raiseComplaint(ctx, userId, params.id, body.reason),
  );

  app.get(
    '/payments/:id/complaints',
    {
      schema: {
        summary:
          'A payment’s complaints, newest first, with the reasons that a new one may give and what the bank owes for a late reversal',
        params: idParams,
        response: { 200: complaints },
      },
    },
    ({ userId, params }) => readComplaints(ctx, userId, params.id),
  );
}
