import { sql } from '../../platform/database/index.js';

export const BATCH_ROWS = 2000;

/** Reads a query of any size, a batch of rows at a time. Call it in a transaction. */
export async function* inBatches({ db }, query) {
  await db.run`declare batches no scroll cursor for ${query}`;
  const next = () => db.many`fetch ${sql.lit(BATCH_ROWS)} from batches`;
  for (let rows = await next(); rows.length > 0; rows = await next()) {
    yield rows;
  }
  await db.run`close batches`;
}
