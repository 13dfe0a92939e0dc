import { setTimeout as wait } from 'node:timers/promises';
import { clientFor } from '../../dev/support/http.js';
import { eventually } from '../../harness/eventually.js';
import { reservePorts } from '../../harness/ports.js';
import { silenceableProxy } from '../../harness/silenceableProxy.js';
import { PATIENCE_MS } from './persistentShopper.js';

const UNTIL_BUSY_MS = 2000;
// About half the default, since each new connection plans every query afresh after a kill.
const POOL_SIZE = 16;

/** Two server processes, and the things that can be done to the one at `index`. */
export async function startFleet(
  potli,
  findings,
  { plugin, queryTimeoutS = 10 },
) {
  // Longer than a checkout's lock takes to lapse, and a silent connection to be dropped.
  const stallMs = queryTimeoutS * 1500;
  const ports = [await reservePorts(), await reservePorts()];
  const servers = [];
  const proxies = [];
  let stalledUrl;

  async function start(index) {
    const settings = {
      DATABASE_URL: proxies[index]?.url ?? potli.env.DATABASE_URL,
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      QUERY_TIMEOUT_SECONDS: String(queryTimeoutS),
      LOG_LEVEL: 'error',
    };
    servers[index] = await eventually(
      () =>
        potli.addServer({
          ownPort: ports[index],
          plugin,
          settings,
          logsToFile: true,
        }),
      PATIENCE_MS,
    );
  }

  async function kill(index) {
    const [code, signal] = await servers[index].stop('SIGKILL');
    if (signal !== 'SIGKILL') {
      findings.add(`A server process ended by itself, with ${signal ?? code}.`);
    }
    proxies[index]?.close();
    proxies[index] = null;
  }

  await Promise.all(ports.map((_, index) => start(index)));
  const urls = servers.map(({ url }) => url);

  return {
    urls,
    /** As a load balancer would, this leaves out a process that answers nothing. */
    awakeUrls: () => urls.filter(url => url !== stalledUrl),
    hasStalledProcess: () => Boolean(stalledUrl),
    start,
    kill,
    async freezeAWhile(index) {
      const { pid, url } = servers[index];
      stalledUrl = url;
      process.kill(pid, 'SIGSTOP');
      await wait(stallMs);
      process.kill(pid, 'SIGCONT');
      stalledUrl = null;
    },
    /** The connections stay silent for as long as the process lives, so it has to recover by itself. */
    async startAndSilence(index) {
      proxies[index] = await silenceableProxy(potli.env.DATABASE_URL);
      await start(index);
      await wait(UNTIL_BUSY_MS);
      proxies[index].silence();
      stalledUrl = urls[index];
      await wait(stallMs);
      stalledUrl = null;
      await findings.attempt('Recovering from silence', () =>
        eventually(() => clientFor(urls[index]).get('/health'), PATIENCE_MS),
      );
    },
    close: () => Promise.all(servers.map((_, index) => kill(index))),
  };
}
