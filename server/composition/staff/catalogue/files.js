import {
  exportCatalogue,
  importCatalogue,
  previewImport,
} from '../../../domains/catalogue/index.js';
import { spool } from '../../../platform/spool.js';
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

export async function exportFile(ctx, staff) {
  await ctx.db.transaction(() =>
    recordAction(ctx, staff, {
      action: 'catalogue.exported',
      subject: 'The catalogue',
    }),
  );
  return spool(ctx, file => exportCatalogue(ctx, file));
}
