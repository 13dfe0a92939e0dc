import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Stands between Potli and the database at `url`, as a firewall does. After `silence()` the open
 * connections carry nothing and are never closed, while new ones work.
 */
export async function silenceableProxy(url) {
  const target = new URL(url);
  const pairs = new Set();
  const server = createServer({ allowHalfOpen: true, noDelay: true }, near => {
    const far = connect({
      host: target.hostname,
      port: target.port,
      noDelay: true,
    });
    const pair = [near, far];
    pairs.add(pair);
    near.pipe(far).pipe(near);
    for (const socket of pair) {
      socket.on('error', () => pair.forEach(each => each.destroy()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: Object.assign(new URL(url), { port: server.address().port }).href,
    silence() {
      [...pairs].flat().forEach(socket => socket.unpipe());
    },
    /** PostgreSQL still hears what its clients say, but not that they hang up. They no longer hear it. */
    silenceReplies() {
      for (const [near, far] of pairs) {
        far.unpipe();
        near.unpipe().pipe(far, { end: false });
      }
    },
    close() {
      [...pairs].flat().forEach(socket => socket.destroy());
      server.close();
    },
  };
}
