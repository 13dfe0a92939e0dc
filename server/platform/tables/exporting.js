import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { setTimeout as wait } from 'node:timers/promises';
import { sql } from '../database/index.js';
import { csvLines } from './writing.js';

// A millisecond or two of work, which is the most that a request then waits.
const ROWS_AT_ONCE = 50;
// However busy the shop is, an export still gets a quarter of the time.
const REST_TO_WORK = 3;
const LONGEST_REST_MS = 20;
const REQUEST_STARTED = 'http.server.request.start';

/** Passes on `pieces`, and rests after each while this process has requests to answer. */
async function* givingWay(pieces) {
  let unanswered = 0;
  function count({ response }) {
    unanswered += 1;
    response.once('close', () => (unanswered -= 1));
  }
  subscribe(REQUEST_STARTED, count);
  try {
    let startedAt = performance.now();
    for await (const piece of pieces) {
      yield piece;
      const now = performance.now();
      const restMs = Math.min(
        REST_TO_WORK * (now - startedAt),
        LONGEST_REST_MS,
      );
      const mayRest = () => unanswered > 0 && performance.now() < now + restMs;
      while (mayRest()) {
        await wait(1);
      }
      startedAt = performance.now();
    }
  } finally {
    unsubscribe(REQUEST_STARTED, count);
  }
}

async function* piecesOf({ db }, { query, headings, cellsOf }) {
  await db.run`declare exported no scroll cursor for ${query}`;
  yield csvLines([headings]);
  let rows;
  do {
    rows = await db.many`fetch ${sql.lit(ROWS_AT_ONCE)} from exported`;
    yield csvLines(rows.map(cellsOf));
  } while (rows.length === ROWS_AT_ONCE);
}

/**
 * Takes `{query, headings, cellsOf(row)}`, and gives the CSV text of any number of rows, a piece at
 * a time. Call it once in a transaction.
 */
export const csvOfQuery = (ctx, file) => givingWay(piecesOf(ctx, file));
