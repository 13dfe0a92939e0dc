import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import {
  exportCatalogue,
  importCatalogue,
} from '../../../domains/catalogue/index.js';
import { newId } from '../../../platform/ids.js';
import { recordAction } from '../log/actions.js';

const PIECE_BYTES = 64 * 1024;

// Shoppers' requests are served between the pieces.
async function* inPieces(bytes) {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
    await yieldTurn();
  }
}

export const importFile = (
  ctx,
  staff,
  bytes,
  { name = 'A CSV file', ...options },
) =>
  ctx.db.transaction(async () => {
    const report = await importCatalogue(ctx, inPieces(bytes), options);
    const { added, updated, skippedCount } = report;
    await recordAction(ctx, staff, {
      action: 'catalogue.imported',
      subject: name,
      details: { ...options, added, updated, skippedCount },
    });
    return report;
  });

/** Goes by way of a file, so that a slow download holds no database connection. */
export async function exportFile(ctx, staff) {
  const path = join(tmpdir(), `potli-export-${newId()}.csv`);
  const discard = () =>
    rm(path, { force: true }).catch(err =>
      ctx.log.warn({ err }, 'an export was left on disk'),
    );
  try {
    await exportCatalogue(
      ctx,
      createWriteStream(path, { flags: 'wx', mode: 0o600 }),
    );
    await ctx.db.transaction(() =>
      recordAction(ctx, staff, {
        action: 'catalogue.exported',
        subject: 'The catalogue',
      }),
    );
  } catch (error) {
    await discard();
    throw error;
  }
  return createReadStream(path).on('close', discard);
}
