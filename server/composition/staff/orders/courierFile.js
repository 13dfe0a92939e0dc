import { Readable } from 'node:stream';
import { cleanTyped } from '../../../../rules/typedInput.js';
import { orderIdsTrackedAs } from '../../../domains/commerce/index.js';
import { conflict } from '../../../platform/errors.js';
import {
  badFile,
  openTable,
  unguardText,
} from '../../../platform/tables/index.js';
import { advanceEach } from './batches.js';
import { columnMeant, isFailure, statusMeant } from './courierWords.js';
import { byNumber } from './queries.js';
import { MAX_TRACKING_LENGTH } from './schemas.js';

const MAX_ROWS = 2000;

const badRow = message => conflict('badRow', message);

function fieldsOf(header) {
  const fields = header.map(columnMeant);
  if (!fields.includes('order') && !fields.includes('trackingNumber')) {
    throw badFile(
      'The file needs a column named “order” or “tracking_number”.',
    );
  }
  if (!fields.includes('status') && !fields.includes('trackingNumber')) {
    throw badFile(
      'The file needs a column named “status” or “tracking_number”.',
    );
  }
  const repeated = fields.find(
    (field, place) => field && fields.indexOf(field) < place,
  );
  if (repeated) {
    const names = header.filter((_name, place) => fields[place] === repeated);
    throw badFile(
      `The columns “${names.join('” and “')}” mean the same. Keep one.`,
    );
  }
  return fields;
}

/** Reads the whole file first, so that one which is broken halfway changes nothing. */
async function readRows(bytes) {
  const table = await openTable(Readable.from(bytes), name =>
    Boolean(columnMeant(name)),
  );
  const fields = fieldsOf(table.header);
  const rows = [];
  for await (const { line, cells } of table.rows) {
    if (rows.length === MAX_ROWS) {
      throw badFile(`The file has more than ${MAX_ROWS} rows. Split it.`);
    }
    const cell = field => unguardText(cleanTyped(cells[fields.indexOf(field)]));
    rows.push({
      line,
      order: cell('order'),
      status: cell('status'),
      courier: cell('courier'),
      trackingNumber: cell('trackingNumber'),
    });
  }
  return rows;
}

function checkCells({ order, status, courier, trackingNumber }) {
  const isOdd = cell =>
    cell.length > MAX_TRACKING_LENGTH || /\p{Cc}/u.test(cell);
  if ([order, status, courier, trackingNumber].some(isOdd)) {
    throw badRow(
      `A cell is longer than ${MAX_TRACKING_LENGTH} characters, or is not text.`,
    );
  }
  if (/^\d([.,]\d+)?e\+\d+$/i.test(trackingNumber)) {
    throw badRow(
      `A spreadsheet has rounded the tracking number to ${trackingNumber}. Format that column as text.`,
    );
  }
}

async function orderIdOf(ctx, { order, trackingNumber }) {
  if (order) {
    const match = await ctx.db.one`
      select id from order_summaries where ${byNumber(order.replace(/^#| /g, ''))}`;
    if (!match) {
      throw badRow(`There is no order ${order}.`);
    }
    return match.id;
  }
  const ids = trackingNumber
    ? await orderIdsTrackedAs(ctx, trackingNumber)
    : [];
  if (ids.length !== 1) {
    throw badRow(
      `The row has no order number, and ${ids.length} orders have its tracking number.`,
    );
  }
  return ids[0];
}

function statusOf({ status, trackingNumber }, { ship }) {
  const meant = status ? statusMeant(status) : 'packed';
  if (!meant) {
    throw badRow(
      isFailure(status)
        ? `The courier says “${status}”. If it will not be delivered, record that on the order’s page.`
        : `“${status}” is not a status that Potli knows.`,
    );
  }
  if (meant === 'packed' && !trackingNumber) {
    throw badRow('The row has no tracking number.');
  }
  return meant === 'packed' && ship ? 'shipped' : meant;
}

/**
 * Applies a courier's tracking numbers and statuses. `courier` is for rows that name none, and
 * `ship` sends off each order that has a tracking number. The same file can be sent again.
 */
export async function importCourierFile(ctx, staff, bytes, options) {
  return advanceEach(ctx, staff, await readRows(bytes), {
    orderIdOf(row) {
      checkCells(row);
      return orderIdOf(ctx, row);
    },
    stepOf: row => ({
      status: statusOf(row, options),
      courier: row.courier || cleanTyped(options.courier),
      trackingNumber: row.trackingNumber || undefined,
      catchesUp: true,
    }),
  });
}
