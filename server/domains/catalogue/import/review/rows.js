import { inBatches } from '../../batches.js';

// The review compares staged rows (`i`) with each other, and with stored products (`p`).

/** Gives how many rows there were. */
export async function forEachRow(ctx, query, visit) {
  let count = 0;
  for await (const rows of inBatches(ctx, query)) {
    rows.forEach(visit);
    count += rows.length;
  }
  return count;
}

/** Takes the rows whose `line` the query selects out of the import, after `visit` has seen each. */
export async function dropRows(ctx, query, visit) {
  if ((await forEachRow(ctx, query, visit)) > 0) {
    await ctx.db
      .run`delete from incoming where line in (select line from (${query}) dropped)`;
  }
}
