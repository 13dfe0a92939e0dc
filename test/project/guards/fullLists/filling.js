import assert from 'node:assert/strict';
import { json, sql } from '../../../../server/platform/database/index.js';
import { newId } from '../../../../server/platform/ids.js';
import { listTables } from '../../../support/contents.js';

export const PAST_MOST_LIMITS = 210;

export const many = (length, make) => Array.from({ length }, (_, n) => make(n));

export async function inTurn(count, act) {
  for (let n = 0; n < count; n++) {
    await act(n);
  }
}

/** Calls `add(n)` until it is refused because the list is full. */
export const fill = add =>
  assert.rejects(inTurn(PAST_MOST_LIMITS, add), {
    status: 409,
    code: /^tooMany|Full$/,
  });

/**
 * Adds `count` copies of a row of `table` that has the values in `like`, which is far quicker than
 * as many requests. Each has a new id, and the columns that `changesFor(n)` gives. Gives the ids.
 */
export async function copyRow(
  { ctx: { db } },
  { table, like = {}, count },
  changesFor,
) {
  const { columns } = (await listTables(db)).find(({ name }) => name === table);
  const changes = many(count, n => ({ id: newId(), ...changesFor?.(n) }));
  const added = await db.run`
    insert into ${sql.id(table)} (${sql.raw(columns.join())})
    select ${sql.raw(columns.map(column => `copied.${column}`).join())}
    from (select to_jsonb(t) as original from ${sql.id(table)} t where to_jsonb(t) @> ${json(like)} limit 1) found,
      jsonb_array_elements(${json(changes)}) as change,
      jsonb_populate_record(null::${sql.id(table)}, original || change) as copied`;
  assert.equal(added, count, `${table} has no row to copy`);
  return changes.map(({ id }) => id);
}
