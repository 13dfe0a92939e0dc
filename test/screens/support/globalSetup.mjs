import { fork } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Jest cannot load the server's modules, so a process of its own asks them.
const describeApi = () =>
  new Promise((resolve, reject) =>
    fork(new URL('describeApi.mjs', import.meta.url), {
      execArgv: ['--liftoff-only'],
    })
      .on('message', resolve)
      .on('close', () => reject(new Error('The server did not start.'))),
  );

/** Saves the server's own description of its routes, once for all the test files. */
export default async function saveApiPaths() {
  const folder = mkdtempSync(join(tmpdir(), 'potli-api-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  process.env.API_PATHS_FILE = join(folder, 'paths.json');
  writeFileSync(
    process.env.API_PATHS_FILE,
    JSON.stringify(await describeApi()),
  );
}
