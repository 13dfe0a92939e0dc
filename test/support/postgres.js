import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { reservePorts } from './ports.js';
import { findPostgresProgram } from './programs.js';

// PostgreSQL refuses to run as root.
function owner() {
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

/** A PostgreSQL server of its own. `settings` are postgresql.conf's. `stop` keeps `folder`, and `close` removes it. */
export async function startPostgres(
  settings = {},
  folder = mkdtempSync(join(tmpdir(), 'potli-postgres-')),
) {
  const user = owner();
  if (user.uid) {
    chownSync(folder, user.uid, user.gid);
  }
  const port = await reservePorts();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const run = (program, ...args) =>
    promisify(execFile)(findPostgresProgram(program), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
    });
  const control = (...args) =>
    run('pg_ctl', '-w', '-l', 'log', '-o', options.join(' '), ...args);

  if (!existsSync(join(folder, 'data'))) {
    await run(
      'initdb',
      '-U',
      'potli',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    );
  }
  await control('start');
  return {
    url: `postgres://potli@127.0.0.1:${port}/postgres`,
    start: () => control('start'),
    stop: (mode = 'fast') => control('stop', '-m', mode),
    async close() {
      await control('stop', '-m', 'immediate').catch(() => {});
      rmSync(folder, { recursive: true });
    },
  };
}

export async function createDatabase(serverUrl) {
  const name = `potli_${randomUUID().replaceAll('-', '')}`;
  async function administer(statement) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
