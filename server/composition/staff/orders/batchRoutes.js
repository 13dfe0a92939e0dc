import { cleanTyped } from '../../../../rules/typedInput.js';
import {
  pdfSchema,
  queuedOrderIds,
  QUEUES,
} from '../../../domains/commerce/index.js';
import {
  array,
  boolean,
  count,
  enumOf,
  id,
  listOf,
  object,
  string,
} from '../../../platform/schemas.js';
import { forPackers } from '../access.js';
import { fileOf, takeFilesAsBodies } from '../uploads.js';
import { advanceEach } from './batches.js';
import { importCourierFile } from './courierFile.js';
import { exportOrders } from './ordersFile.js';
import { PAPERS, printPapers } from './papers.js';
import { nextStatus, shownStatus, trackingText } from './schemas.js';

const MAX_ORDERS = 1000;
const MAX_FILE_BYTES = 5 * 2 ** 20;

const orderIds = { ...array(id, MAX_ORDERS), minItems: 1 };

const report = object({
  changedIds: array(string),
  unchangedCount: count,
  refused: array(
    object(
      { code: string, message: string },
      { line: count, orderId: string, number: string },
    ),
  ),
});

function uploadRoutes(app, ctx) {
  takeFilesAsBodies(app);
  app.post(
    '/staff/orders/import',
    {
      bodyLimit: MAX_FILE_BYTES,
      ...forPackers('Apply the courier’s file that is the request’s body', {
        querystring: object({}, { courier: trackingText, ship: boolean }),
        reply: report,
      }),
    },
    request =>
      importCourierFile(ctx, request.staff, fileOf(request), request.query),
  );
}

export function batchRoutes(app, ctx) {
  app.get(
    '/staff/orders/queue/ids',
    forPackers(`The ids of the first ${MAX_ORDERS} orders of a queue`, {
      querystring: object({ status: enumOf(QUEUES) }),
      reply: listOf(string),
    }),
    async ({ query }) => ({
      items: await queuedOrderIds(ctx, { ...query, limit: MAX_ORDERS }),
    }),
  );

  app.post(
    '/staff/orders/advance',
    forPackers('Take many orders one step, and list those that could not be', {
      body: object(
        { orderIds, status: nextStatus },
        { from: shownStatus, courier: trackingText },
      ),
      reply: report,
    }),
    ({ staff, body: { orderIds: ids, ...step } }) =>
      advanceEach(ctx, staff, ids, {
        orderIdOf: orderId => orderId,
        stepOf: () => ({ ...step, courier: cleanTyped(step.courier) }),
      }),
  );

  app.post(
    '/staff/orders/print',
    forPackers(
      'One PDF of the pick list, the labels or the invoices of many orders',
      {
        body: object({ orderIds, paper: enumOf(Object.keys(PAPERS)) }),
        reply: pdfSchema,
      },
    ),
    async ({ body }, reply) => {
      const pdf = await printPapers(ctx, body);
      return reply.type('application/pdf').send(pdf);
    },
  );

  app.post(
    '/staff/orders/export',
    forPackers('Many orders as a CSV file for a courier', {
      body: object({ orderIds }),
      reply: { content: { 'text/csv': { schema: string } } },
    }),
    async ({ staff, body }, reply) => {
      const csv = await exportOrders(ctx, staff, body.orderIds);
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  );

  app.register(async scope => uploadRoutes(scope, ctx));
}
