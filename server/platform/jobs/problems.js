import { sql } from '../database/index.js';

// The condition of the index jobs_failing.
const failing = sql`from jobs where failures >= 3`;

/** The oldest jobs that keep failing, each with the `total` of them. */
export const failingJobs = ({ db }, limit = 50) => db.many`
  select id::text, name, failures, run_at, last_error, payload->>'paymentId' as payment_id,
    count(*) over () as total
  ${failing} order by jobs.id limit ${limit}`;

export const countFailingJobs = async ({ db }) =>
  (await db.one`select count(*) ${failing}`).count;
