import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as wait } from 'node:timers/promises';
import { newId } from './ids.js';

const CHUNK_BYTES = 64 * 1024;
const LOOK_AGAIN_MS = 20;

/** Reads a file that is still being written, until `isWhole()` and nothing is left. */
async function* follow(path, isWhole) {
  const file = await open(path);
  try {
    for (;;) {
      const wasWhole = isWhole();
      const { buffer, bytesRead } = await file.read(
        Buffer.allocUnsafe(CHUNK_BYTES),
      );
      if (bytesRead > 0) {
        yield buffer.subarray(0, bytesRead);
      } else if (wasWhole) {
        return;
      }
      if (bytesRead < CHUNK_BYTES && !wasWhole) {
        await wait(LOOK_AGAIN_MS);
      }
    }
  } finally {
    await file.close();
  }
}

/**
 * Runs `write(stream)` into a temporary file, and gives a stream that follows it. A long export is
 * then never silent, and a slow download holds neither memory nor a database connection. The writing
 * stops if the reader leaves, and the reader fails if the writing does.
 */
export async function spool({ log }, write) {
  const path = join(tmpdir(), `potli-export-${newId()}.csv`);
  const file = createWriteStream(path, { flags: 'wx', mode: 0o600 });
  await once(file, 'open');
  let hasEnded = false;
  let failure;
  const writing = write(file)
    .catch(error => (failure = error))
    .then(() => (hasEnded = true));
  function isWhole() {
    if (failure) {
      throw failure;
    }
    return hasEnded;
  }
  return Readable.from(follow(path, isWhole), { objectMode: false }).on(
    'close',
    () => {
      file.destroy();
      writing
        .then(() => rm(path, { force: true }))
        .catch(err => log.warn({ err }, 'an export was left on disk'));
    },
  );
}
