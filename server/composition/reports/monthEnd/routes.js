import { istDay } from '../../../../rules/time.js';
import {
  array,
  boolean,
  enumOf,
  nullable,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../../staff/index.js';
import { counts } from '../schemas.js';
import { exportFile, FILES } from './files.js';
import { periodOf } from './period.js';
import { summarise } from './summary.js';

// A download that takes no byte for this long is ended, which frees its file.
const STALLED_MS = 120_000;

const month = { type: 'string', pattern: '^20\\d\\d-(0[1-9]|1[0-2])$' };
const comparison = object(counts('totalP', 'expectedP'));

const summary = object({
  month: string,
  hasEnded: boolean,
  gstins: array(string),
  register: object(
    counts('invoices', 'creditNotes', 'totalP', 'taxableP', 'withoutGstinP'),
  ),
  gstr1: object(
    counts('taxableP', 'igstP', 'cgstP', 'stateTaxP', 'linesWithoutHsn'),
  ),
  bridge: object(
    counts(
      'paidNotInvoicedP',
      'invoicedNotPaidP',
      'refundedNotCreditedP',
      'creditedNotRefundedP',
      'servicesP',
    ),
  ),
  accounts: array(object({ account: string, ...counts('debitP', 'creditP') })),
  settled: object(counts('netP', 'otherP')),
  couriers: array(
    object({ courier: nullable(string), ...counts('parcels', 'collectedP') }),
  ),
  comparisons: object({
    gstr1: comparison,
    sales: comparison,
    settlements: comparison,
    cash: comparison,
  }),
});

export function monthEndRoutes(app, ctx) {
  const periodIn = query =>
    periodOf(query.month ?? istDay(ctx.clock.now()).slice(0, 7));

  app.get(
    '/staff/month-end',
    forAdmins('A month’s totals, and whether they agree', {
      querystring: object({}, { month }),
      reply: summary,
    }),
    ({ query }) => summarise(ctx, periodIn(query)),
  );

  app.get(
    '/staff/month-end/file',
    forAdmins('One of a month’s GSTR-1 files or books', {
      querystring: object(
        { name: enumOf(Object.keys(FILES)) },
        { month, gstin: text(15) },
      ),
      reply: { content: { 'text/csv': { schema: string } } },
    }),
    async ({ staff, query }, reply) => {
      const csv = await exportFile(ctx, staff, {
        ...query,
        period: periodIn(query),
      });
      reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  );
}
