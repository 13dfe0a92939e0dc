import { addSeconds, HOUR_S } from '../../../rules/time.js';
import { json } from '../database/index.js';
import { withoutSecrets } from '../log.js';

/** A claimed job falls due again after this long, in case its process has died. */
export const LEASE_S = 60;
const MAX_ERROR_LENGTH = 500;

const retryDelayS = failures => Math.min(2 ** failures, HOUR_S);
const leaseEnd = ({ clock }) => addSeconds(clock.now(), LEASE_S);

export const insertJob = ({ db }, name, payload, runAt) =>
  db.run`insert into jobs (name, payload, run_at) values (${name}, ${json(payload)}, ${runAt})`;

export const insertRecurringJob = ({ db }, name, runAt) => db.run`
  insert into jobs (name, run_at, recurring) values (${name}, ${runAt}, true) on conflict do nothing`;

/** Leases up to `rooms[n]` due jobs of each of `names`, other than those with `heldIds`. */
export const claimJobs = (ctx, { names, rooms, heldIds }) => ctx.db.many`
  update jobs set run_at = ${leaseEnd(ctx)} where id = any(array(
    select due.id from unnest(${names}::text[], ${rooms}::integer[]) as wanted (name, room), lateral (
      select id from jobs
      where name = wanted.name and run_at <= ${ctx.clock.now()} and id <> all(${heldIds}::bigint[])
      order by run_at, id limit room for update skip locked) due))
  returning id, name, payload, failures`;

export const renewLeases = (ctx, ids) =>
  ctx.db
    .run`update jobs set run_at = ${leaseEnd(ctx)} where id = any(${ids}::bigint[])`;

export const deleteJobs = ({ db }, ids) =>
  db.run`delete from jobs where id = any(${ids}::bigint[])`;

export const repeatJob = ({ db }, { id, payload }, againAt) => db.run`
  update jobs set run_at = ${againAt}, payload = ${json(payload)}, failures = 0, last_error = null where id = ${id}`;

export function retryJob({ db, clock }, { id, failures }, error) {
  const retryAt = addSeconds(clock.now(), retryDelayS(failures));
  const lastError = withoutSecrets((error.cause ?? error).message ?? error)
    .replaceAll('\0', '')
    .slice(0, MAX_ERROR_LENGTH);
  return db.run`
    update jobs set run_at = ${retryAt}, failures = failures + 1, last_error = ${lastError} where id = ${id}`;
}
