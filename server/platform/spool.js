import { createReadStream, createWriteStream } from 'node:fs';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newId } from './ids.js';

/**
 * Runs `write(stream)` into a temporary file, and gives a stream of it. A slow download then holds
 * neither memory nor a database connection.
 */
export async function spool({ log }, write) {
  const path = join(tmpdir(), `potli-export-${newId()}.csv`);
  const discard = () =>
    rm(path, { force: true }).catch(err =>
      log.warn({ err }, 'an export was left on disk'),
    );
  const file = createWriteStream(path, { flags: 'wx', mode: 0o600 });
  await once(file, 'open');
  try {
    await write(file);
  } catch (error) {
    file.destroy();
    await discard();
    throw error;
  }
  return createReadStream(path).on('close', discard);
}
