import { pipeline } from 'node:stream/promises';
import { sql } from '../../../platform/database/index.js';
import { spool } from '../../../platform/spool.js';
import { csvLines } from '../../../platform/tables/index.js';
import { recordAction } from '../../staff/index.js';
import { inSnapshot } from '../snapshot.js';
import { BOOK_FILES } from './books.js';
import { GSTR1_FILES } from './gstr1.js';
import { gstinsIn } from './supplies.js';

export const FILES = { ...GSTR1_FILES, ...BOOK_FILES };

// Few enough that turning them into text keeps no request waiting.
const ROWS_AT_ONCE = 250;
// Excel needs it to read UTF-8. The GST tool would take it for part of the first header.
const BYTE_ORDER_MARK = '\uFEFF';

async function* linesOf({ db }, name, filing) {
  const { rows, columns } = FILES[name];
  const cells = Object.values(columns);
  // A prepared `fetch` must always give the same columns, so each file has its own cursor.
  const cursor = sql.id(name);
  await db.run`declare ${cursor} no scroll cursor for ${rows(filing)}`;
  yield (
    (name in BOOK_FILES ? BYTE_ORDER_MARK : '') +
    csvLines([Object.keys(columns)])
  );
  let batch;
  do {
    batch = await db.many`fetch ${sql.lit(ROWS_AT_ONCE)} from ${cursor}`;
    yield csvLines(batch.map(row => cells.map(cellOf => cellOf(row))));
  } while (batch.length === ROWS_AT_ONCE);
}

/** Gives a stream of one of the month's files. `signal` stops the work. */
export const exportFile = (ctx, staff, { name, period, gstin, signal }) =>
  spool(ctx, async file => {
    await inSnapshot(ctx, async () => {
      if (name in GSTR1_FILES) {
        gstin ??= (await gstinsIn(ctx, period))[0] ?? null;
      }
      await pipeline(linesOf(ctx, name, { period, gstin }), file, { signal });
    });
    await ctx.db.transaction(() =>
      recordAction(ctx, staff, {
        action: 'month.exported',
        subject: period.month,
        details: { name },
      }),
    );
  });
