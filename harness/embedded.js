import { cpSync, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createEmbeddedDatabase } from '../server/platform/database/embedded.js';

const TEMPLATE = fileURLToPath(
  new URL('../node_modules/.cache/potli/empty-database', import.meta.url),
);

/** Making an embedded database takes seconds, so tests copy one that was made once. */
export async function copyEmptyDatabase(dataDir) {
  if (!existsSync(TEMPLATE)) {
    const draft = `${TEMPLATE}-${process.pid}`;
    await mkdir(dirname(draft), { recursive: true });
    await createEmbeddedDatabase(draft);
    // Another test file may have got there first.
    await rename(draft, TEMPLATE).catch(() => rm(draft, { recursive: true }));
  }
  cpSync(TEMPLATE, join(dataDir, 'database'), { recursive: true });
}
