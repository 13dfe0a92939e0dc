import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  exportCatalogue,
  importCatalogue,
  previewImport,
} from '../../../domains/catalogue/index.js';
import { newId } from '../../../platform/ids.js';
import { recordAction } from '../log/actions.js';

export function importFile(ctx, staff, bytes, { dryRun, ...options }) {
  const beforeSaving = ({
    name,
    choices,
    added,
    updated,
    skippedCount,
    doubts,
  }) =>
    recordAction(ctx, staff, {
      action: 'catalogue.imported',
      subject: name,
      details: {
        ...choices,
        added,
        updated,
        skippedCount,
        doubtsAccepted: doubts.length,
      },
    });
  return dryRun
    ? previewImport(ctx, [bytes], options)
    : importCatalogue(ctx, [bytes], { ...options, beforeSaving });
}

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
