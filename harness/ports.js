import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

const BLOCK = 10;

const tryListening = port =>
  new Promise(resolve => {
    const server = createServer().unref();
    server.once('error', () => resolve(null));
    server.listen(port, '127.0.0.1', () => resolve(server));
  });

/**
 * The first of nine free ports in a row, below those that the system hands out itself. The tenth
 * stays held until this process ends, which keeps tests in other processes off the block.
 */
export async function reservePorts() {
  for (;;) {
    const first = randomInt(1000, 3200) * BLOCK;
    const servers = await Promise.all(
      Array.from({ length: BLOCK }, (_, step) => tryListening(first + step)),
    );
    const isFree = servers.every(Boolean);
    const toClose = isFree ? servers.slice(0, -1) : servers.filter(Boolean);
    await Promise.all(
      toClose.map(server => new Promise(closed => server.close(closed))),
    );
    if (isFree) {
      return first;
    }
  }
}
