import { setTimeout as wait } from 'node:timers/promises';
import { addSeconds } from '../../../rules/time.js';
import { collectNamed } from '../modules.js';
import * as queue from './queue.js';

// Counted for each name, so that mail to a relay that hangs never keeps a refund waiting.
const MAX_AT_ONCE = 16;
const POLL_MS = 1000;
// Under load, jobs are then claimed and deleted many at a time.
const GATHER_MS = 40;
const RENEW_AFTER_S = queue.LEASE_S / 3;

const countNamed = (jobs, name) => jobs.filter(job => job.name === name).length;

/**
 * A job is a row that commits with the change that needs it, and falls due by the server's
 * clock. It runs at least once, so a handler must be safe to repeat. One that throws is retried
 * until it passes; one that returns `{againAt}` runs again then. One that will run again may
 * return the `payload` for that run.
 */
export function createJobs(ctx) {
  const { db, clock, log } = ctx;
  const handlers = {
    ...collectNamed(ctx.allModules, 'jobsWhenOff'),
    ...collectNamed(ctx.modules, 'jobs'),
  };
  const intervalsS = collectNamed(ctx.modules, 'schedules');
  const allNames = Object.keys(handlers);
  const running = new Map();
  const wanted = new Set();
  // By name, whether the last claim took all that it had room for. A backlog needs no gathering.
  const hasBacklog = new Map();
  let ended = [];
  let renewedAt = clock.now();
  let lastRound = Promise.resolve();
  let poll = null;

  const warn = err => log.warn({ err }, 'jobs are waiting for the database');

  const roomFor = name => MAX_AT_ONCE - countNamed([...running.values()], name);

  async function perform(job) {
    const { name, payload, failures } = job;
    try {
      const result = await handlers[name](ctx, payload);
      const againAt = intervalsS[name]
        ? addSeconds(clock.now(), intervalsS[name])
        : result?.againAt;
      return { job: { ...job, payload: result?.payload ?? payload }, againAt };
    } catch (err) {
      log.warn(
        { err, job: name, failures },
        'a job failed and will be retried',
      );
      return { job, error: err };
    }
  }

  function begin(job) {
    const finishing = perform(job).then(ending => {
      running.delete(job.id);
      ended.push(ending);
      if (
        poll &&
        hasBacklog.get(job.name) &&
        roomFor(job.name) === MAX_AT_ONCE
      ) {
        workRound([job.name]);
      } else {
        wake([job.name]);
      }
    });
    running.set(job.id, { name: job.name, finishing });
  }

  async function recordEndings() {
    const endings = ended;
    ended = [];
    const doneIds = [];
    for (const { job, error, againAt } of endings) {
      if (error) {
        await queue.retryJob(ctx, job, error);
      } else if (againAt) {
        await queue.repeatJob(ctx, job, againAt);
      } else {
        doneIds.push(job.id);
      }
    }
    if (doneIds.length > 0) {
      await queue.deleteJobs(ctx, doneIds);
    }
  }

  async function keepLeases() {
    if (addSeconds(renewedAt, RENEW_AFTER_S) <= clock.now()) {
      if (running.size > 0) {
        await queue.renewLeases(ctx, [...running.keys()]);
      }
      renewedAt = clock.now();
    }
  }

  async function claim(names) {
    const rooms = names.map(roomFor);
    const claimed = await queue.claimJobs(ctx, {
      names,
      rooms,
      heldIds: [...running.keys(), ...ended.map(({ job }) => job.id)],
    });
    names.forEach((name, place) =>
      hasBacklog.set(name, countNamed(claimed, name) === rooms[place]),
    );
    claimed.sort((a, b) => a.id - b.id).forEach(begin);
    return claimed.length;
  }

  // Rounds take turns, so that a renewed lease never overwrites the time of a job's next run.
  function inTurn(round) {
    lastRound = lastRound.then(() => db.inLane('jobs', round)).catch(warn);
    return lastRound;
  }

  const workRound = names =>
    inTurn(async () => {
      await recordEndings();
      await keepLeases();
      return claim(names);
    });

  async function wake(names) {
    const isWaking = wanted.size > 0;
    names.filter(name => name in handlers).forEach(name => wanted.add(name));
    if (isWaking || wanted.size === 0) {
      return;
    }
    await wait(GATHER_MS);
    const gathered = [...wanted];
    wanted.clear();
    if (poll) {
      workRound(gathered);
    }
  }

  const allFinished = () =>
    Promise.all([...running.values()].map(({ finishing }) => finishing));

  return {
    names: allNames,

    async enqueue(name, payload, { at } = {}) {
      ctx.requireName('job', name);
      await db.withoutWaiting(
        queue.insertJob(ctx, name, payload, at ?? clock.now()),
      );
      if (!at) {
        db.afterCommit(() => wake([name]));
      }
    },

    /** Does a job's work as part of the job that is running, which is retried if it fails. */
    performNow(name, payload) {
      ctx.requireName('job', name);
      return handlers[name](ctx, payload);
    },

    async start() {
      for (const [name, intervalS] of Object.entries(intervalsS)) {
        await queue.insertRecurringJob(
          ctx,
          name,
          addSeconds(clock.now(), intervalS),
        );
      }
      poll = setInterval(wake, POLL_MS, allNames);
      wake(allNames);
    },

    /** Resolves once nothing is due or running in this process. */
    async runDue() {
      for (let isBusy = true; isBusy;) {
        await allFinished();
        isBusy = await inTurn(async () => {
          const wasRunning = running.size > 0;
          await recordEndings();
          return (await claim(allNames)) > 0 || wasRunning;
        });
      }
    },

    async stop() {
      clearInterval(poll);
      poll = null;
      await lastRound;
      await allFinished();
      await inTurn(recordEndings);
    },
  };
}
