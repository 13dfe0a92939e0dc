import { join } from 'node:path';
import { port as portNumber } from 'envalid';
import { bufferedDestination } from '../server/platform/log.js';
import { readSettings, storageSettings } from '../server/platform/settings.js';
import { buildControls } from './controls/index.js';
import { openDemoServer } from './server.js';

const LOOPBACK = '127.0.0.1';

export function readPlace(env) {
  const { PORT, DATA_DIR } = readSettings(env, {
    PORT: portNumber({ default: 4000 }),
    DATA_DIR: storageSettings.DATA_DIR,
  });
  return { port: PORT, dataDir: DATA_DIR };
}

export const logFileOf = env => join(readPlace(env).dataDir, 'server.log');

export const openLogFile = env =>
  bufferedDestination({ dest: logFileOf(env), mkdir: true });

/** Starts the API on PORT, the controls on PORT+1 and the bank on PORT+2, all on loopback. */
export async function startDemo({ env, sampleData = true, ...options }) {
  const { port, dataDir } = readPlace(env);
  const server = await openDemoServer({ env, port, dataDir, ...options });
  const { ctx, api, urls, callStandIns } = server;
  const controls = await buildControls(server);

  async function close() {
    await Promise.all([controls.close(), api.close()]);
    await ctx.close();
    await callStandIns('close');
  }

  try {
    await callStandIns('start');
    await callStandIns('seed', ctx, { sampleData });
    await ctx.jobs.start();
    await controls.listen({ host: LOOPBACK, port: port + 1 });
    await api.listen({ host: LOOPBACK, port });
  } catch (error) {
    await close();
    throw error;
  }
  return { ctx, urls, close };
}
