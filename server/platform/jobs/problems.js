import { sql } from '../database/index.js';
import { secondsSince } from '../gauges.js';

// The condition of the index jobs_failing.
const failing = sql`from jobs where failures >= 3`;

/** The oldest jobs that keep failing, each with the `total` of them. */
export const failingJobs = ({ db }, limit = 50) => db.many`
  select id::text, name, failures, run_at, last_error, payload->>'paymentId' as payment_id,
    count(*) over () as total
  ${failing} order by jobs.id limit ${limit}`;

export const countFailingJobs = async ({ db }) =>
  (await db.one`select count(*) ${failing}`).count;

/** Leaves out the jobs of a module that is switched off, which no worker will take. */
export const longestWaitS = ctx =>
  secondsSince(
    ctx,
    sql`select min(run_at) from unnest(${ctx.jobs.names}::text[]) as worked (name), lateral (
      select run_at from jobs where name = worked.name order by run_at limit 1) oldest`,
  );
