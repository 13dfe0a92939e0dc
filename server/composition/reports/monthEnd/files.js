import { pipeline } from 'node:stream/promises';
import { spool } from '../../../platform/spool.js';
import { csvOfQuery } from '../../../platform/tables/index.js';
import { recordAction } from '../../staff/index.js';
import { inSnapshot } from '../snapshot.js';
import { BOOK_FILES } from './books.js';
import { GSTR1_FILES } from './gstr1.js';
import { gstinsIn } from './supplies.js';

export const FILES = { ...GSTR1_FILES, ...BOOK_FILES };

// Excel needs it to read UTF-8. The GST tool would take it for part of the first header.
const BYTE_ORDER_MARK = '\uFEFF';

async function* linesOf(ctx, name, filing) {
  const { rows, columns } = FILES[name];
  const cells = Object.values(columns);
  if (name in BOOK_FILES) {
    yield BYTE_ORDER_MARK;
  }
  yield* csvOfQuery(ctx, {
    query: rows(filing),
    headings: Object.keys(columns),
    cellsOf: row => cells.map(cellOf => cellOf(row)),
  });
}

/** Gives a stream of one of the month's files. */
export async function exportFile(ctx, staff, { name, period, gstin }) {
  await ctx.db.transaction(() =>
    recordAction(ctx, staff, {
      action: 'month.exported',
      subject: period.month,
      details: { name },
    }),
  );
  return spool(ctx, file =>
    inSnapshot(ctx, async () => {
      if (name in GSTR1_FILES) {
        gstin ??= (await gstinsIn(ctx, period))[0] ?? null;
      }
      await pipeline(linesOf(ctx, name, { period, gstin }), file);
    }),
  );
}
