import { setTimeout as wait } from 'node:timers/promises';
import { eventually } from '../../harness/eventually.js';
import { reservePorts } from '../../harness/ports.js';
import { silenceableProxy } from '../../harness/silenceableProxy.js';

// Longer than a lock takes to lapse, and a silent connection to be dropped.
const STALL_MS = 15_000;
const UNTIL_BUSY_MS = 2000;

/** Two server processes, and the things that can be done to the one at `index`. */
export async function startFleet(potli, plugin) {
  const ports = [await reservePorts(), await reservePorts()];
  const servers = [];
  const proxies = [];
  let frozenUrl;

  async function start(index, settings) {
    servers[index] = await eventually(() =>
      potli.addServer({ ownPort: ports[index], plugin, settings }),
    );
  }
  await Promise.all(ports.map((_, index) => start(index)));
  const urls = servers.map(({ url }) => url);

  return {
    urls,
    /** As a load balancer would, this leaves out a process that answers nothing. */
    awakeUrls: () => urls.filter(url => url !== frozenUrl),
    start,
    async kill(index) {
      await servers[index].stop('SIGKILL');
      proxies[index]?.close();
      proxies[index] = null;
    },
    async freezeAWhile(index) {
      const { pid, url } = servers[index];
      frozenUrl = url;
      process.kill(pid, 'SIGSTOP');
      await wait(STALL_MS);
      process.kill(pid, 'SIGCONT');
      frozenUrl = null;
    },
    async startAndSilence(index) {
      proxies[index] = await silenceableProxy(potli.env.DATABASE_URL);
      await start(index, { DATABASE_URL: proxies[index].url });
      await wait(UNTIL_BUSY_MS);
      const hangUp = proxies[index].silence();
      await wait(STALL_MS);
      hangUp();
    },
    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      proxies.forEach(proxy => proxy?.close());
    },
  };
}
