import { spawn } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventually } from './eventually.js';
import { reservePorts } from './ports.js';
import { administer, databaseOwner } from './postgres.js';
import { findProgram } from './programs.js';

export const pgbouncer = findProgram('pgbouncer', ['/usr/sbin']);

/** PgBouncer in session mode, in front of the database at `directUrl`. Gives `{url, close}`. */
export async function startPgBouncer(directUrl) {
  const folder = mkdtempSync(join(tmpdir(), 'potli-pgbouncer-'));
  chmodSync(folder, 0o755);
  const [direct, port] = [new URL(directUrl), await reservePorts()];
  const configuration = [
    '[databases]',
    `* = host=${direct.hostname} port=${direct.port} user=${direct.username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = session',
    'default_pool_size = 40',
  ];
  writeFileSync(join(folder, 'pgbouncer.ini'), configuration.join('\n'));
  const pooler = spawn(pgbouncer, ['pgbouncer.ini'], {
    cwd: folder,
    stdio: 'ignore',
    ...databaseOwner(),
  });
  const url = Object.assign(direct, { port }).href;
  await eventually(() => administer(url, 'select'));
  return {
    url,
    close() {
      pooler.kill();
      rmSync(folder, { recursive: true });
    },
  };
}
