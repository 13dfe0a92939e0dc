import { addSeconds, HOUR_S } from '../../rules/time.js';
import { json } from './database/index.js';
import { collectNamed } from './modules.js';

const LEASE_S = 60;
const MAX_AT_ONCE = 16;
const POLL_MS = 1000;

const retryDelayS = failures => Math.min(2 ** failures, HOUR_S);

/**
 * A job is a row that commits with the change that needs it, and falls due by the server's
 * clock. It runs at least once, so a handler must be safe to repeat. One that throws is retried
 * until it passes; one that returns `{againAt}` runs again then.
 */
export function createJobs(ctx) {
  const { db, clock, log } = ctx;
  const handlers = collectNamed(ctx.modules, 'jobs');
  const intervalsS = collectNamed(ctx.modules, 'schedules');
  const running = new Map();
  let claiming = Promise.resolve();
  let poll = null;

  async function perform({ id, name, payload, failures }) {
    try {
      const result = await handlers[name](ctx, payload);
      const againAt = intervalsS[name]
        ? addSeconds(clock.now(), intervalsS[name])
        : result?.againAt;
      await (againAt
        ? db.run`update jobs set run_at = ${againAt}, failures = 0 where id = ${id}`
        : db.run`delete from jobs where id = ${id}`);
    } catch (err) {
      log.warn(
        { err, job: name, failures },
        'a job failed and will be retried',
      );
      const retryAt = addSeconds(clock.now(), retryDelayS(failures));
      await db.run`update jobs set run_at = ${retryAt}, failures = failures + 1 where id = ${id}`;
    }
  }

  const warn = err => log.warn({ err }, 'jobs are waiting for the database');

  async function claimDue() {
    const now = clock.now();
    const claimed = await db.many`
      with due as materialized (
        select id from jobs
        where run_at <= ${now} and name = any(${Object.keys(handlers)})
          and id <> all(${[...running.keys()]})
        order by run_at, id limit ${MAX_AT_ONCE - running.size}
        for update skip locked)
      update jobs set run_at = ${addSeconds(now, LEASE_S)} from due where jobs.id = due.id
      returning jobs.id, name, payload, failures`;
    for (const job of claimed) {
      const finished = () => {
        running.delete(job.id);
        wake();
      };
      running.set(job.id, perform(job).catch(warn).then(finished));
    }
  }

  function claimInTurn(claim) {
    claiming = claiming.then(claim).catch(warn);
    return claiming;
  }

  let waking = false;
  function wake() {
    if (poll && !waking && running.size < MAX_AT_ONCE) {
      waking = true;
      claimInTurn(() => {
        waking = false;
        return claimDue();
      });
    }
  }

  return {
    async enqueue(name, payload, { at } = {}) {
      ctx.requireName('job', name);
      await db.run`
        insert into jobs (name, payload, run_at)
        values (${name}, ${json(payload)}, ${at ?? clock.now()})`;
      if (!at) {
        db.afterCommit(wake);
      }
    },

    async start() {
      for (const [name, intervalS] of Object.entries(intervalsS)) {
        await db.run`
          insert into jobs (name, run_at, recurring)
          values (${name}, ${addSeconds(clock.now(), intervalS)}, true)
          on conflict do nothing`;
      }
      poll = setInterval(wake, POLL_MS);
      wake();
    },

    /** Resolves once nothing is due or running in this process. */
    async runDue() {
      for (let idle = false; !idle;) {
        await Promise.all(running.values());
        await claimInTurn(async () => {
          idle = running.size === 0;
          await claimDue();
          idle &&= running.size === 0;
        });
      }
    },

    async stop() {
      clearInterval(poll);
      poll = null;
      await claiming;
      await Promise.all(running.values());
    },
  };
}
