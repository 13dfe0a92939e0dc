import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startDemo } from '../dev/demo.js';
import { demoUrls } from '../dev/server.js';
import { startChild } from '../dev/support/childProcess.js';
import { clientFor } from '../dev/support/http.js';
import { setClock } from './clock.js';
import { copyEmptyDatabase } from './embedded.js';
import { reservePorts } from './ports.js';
import { createDatabase } from './postgres.js';
import { shopperClient } from './shopper.js';

export const CLI = fileURLToPath(new URL('../bin/potli.js', import.meta.url));

/** Runs `potli …` and gives `{code, stdout, stderr}`. */
export const runCommand = (env, ...args) =>
  new Promise(resolve => {
    const options = {
      env: { PATH: process.env.PATH, ...env },
      maxBuffer: Infinity,
    };
    execFile(
      process.execPath,
      [CLI, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** A new database on `postgresUrl`'s server, or else an embedded one. */
async function emptyStorage(postgresUrl) {
  const database = postgresUrl ? await createDatabase(postgresUrl) : null;
  const folder = mkdtempSync(join(tmpdir(), 'potli-'));
  if (!database) {
    await copyEmptyDatabase(folder);
  }
  return {
    env: { DATA_DIR: folder, DATABASE_URL: database?.url ?? '' },
    async remove() {
      await database?.drop();
      rmSync(folder, { recursive: true });
    },
  };
}

/**
 * The whole demo on free ports, and on an empty database unless `settings` name a DATA_DIR.
 * `api`, `controls`, `bank` and shoppers are real HTTP clients. `prepare(env)` may fill the
 * database and the data folder first. The clock runs on from `startsAt`, or is the real one.
 */
export async function startPotli({
  settings,
  sampleData = false,
  postgresUrl = process.env.TEST_POSTGRES_URL,
  logDestination,
  launch = startDemo,
  prepare,
  startsAt,
} = {}) {
  const port = await reservePorts();
  const storage = settings?.DATA_DIR ? null : await emptyStorage(postgresUrl);
  const env = {
    PORT: String(port),
    ...storage?.env,
    LOG_LEVEL: 'error',
    ...settings,
  };
  const startedAheadMs = startsAt ? setClock(env, startsAt) : 0;
  await prepare?.(env);
  const urls = demoUrls(env, port);
  const start = () => launch({ env, sampleData, logDestination });
  let demo = await start();
  const others = new Set();
  const controls = clientFor(urls.controls);

  return {
    env,
    urls,
    startedAheadMs,
    get pid() {
      return demo.pid;
    },
    get ctx() {
      return demo.ctx;
    },
    api: clientFor(urls.api),
    bank: clientFor(urls.bank),
    controls,

    /** `wishes` are those of POST /shoppers. */
    shopper: async (wishes = {}) =>
      shopperClient(urls.api, await controls.post('/shoppers', wishes)),

    /** Moves the clock on and runs the jobs then due. `advance(0)` only runs the jobs. */
    async advance(advanceS) {
      await controls.post('/clock', { advanceS });
      await Promise.all(
        [...others].map(({ url }) => clientFor(url).post('/clock-moved')),
      );
    },

    /** Another server process on the same PostgreSQL and bank. Reach it with `shopper.at(url)`. */
    async addServer({ ownPort, settings: own, ...wishes } = {}) {
      ownPort ??= await reservePorts();
      const child = await startChild(
        new URL('otherServer.js', import.meta.url),
        { env: { ...env, ...own }, ownPort, ...wishes },
      );
      const server = {
        pid: child.pid,
        url: `http://127.0.0.1:${ownPort}`,
        stop(signal) {
          others.delete(server);
          return child.stop(signal);
        },
      };
      others.add(server);
      return server;
    },

    /** Stops everything, runs `whileStopped`, and starts again on the same data. */
    async restart(whileStopped) {
      await demo.close();
      try {
        return await whileStopped?.();
      } finally {
        demo = await start();
      }
    },

    async close() {
      await Promise.all([...others].map(server => server.stop()));
      await demo.close();
      await storage?.remove();
    },
  };
}
