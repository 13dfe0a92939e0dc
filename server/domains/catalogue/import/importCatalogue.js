import { badField, conflict } from '../../../platform/errors.js';
import { runHooks } from '../../../platform/modules.js';
import { fingerprint } from '../../../platform/signing.js';
import { badFile } from '../../../platform/tables/index.js';
import { mergeStaged, stageProducts } from '../products/save.js';
import { placesOf, readPaths } from './cells/categories.js';
import { tidy } from './cells/text.js';
import { createFindings } from './findings.js';
import { LISTED_ROWS, recordImport, rememberedChoices } from './history.js';
import { unlessRefused } from './problems.js';
import { openCatalogueFile, readProducts } from './readFile.js';
import { describeDoubts, describeUnusable } from './reportText.js';
import { reviewStaged } from './review/index.js';

/** The options that say how a file is read. docs/importing.md describes them. */
const CHOICES = ['map', 'grocery', 'paise', 'addTax', 'stock', 'category'];

const choicesIn = options =>
  Object.fromEntries(
    Object.entries(options).filter(([name]) => CHOICES.includes(name)),
  );

function placeNamed(category = '') {
  const [path] = unlessRefused(
    () => readPaths(tidy(category)),
    reason => {
      throw badField('category', 'badRequest', `The category ${reason}.`);
    },
  );
  return path && placesOf(path)[0];
}

/** Stages and reviews a file, then calls `finish({report, columnsKey, defaults})` in the same transaction. */
const withReviewedFile = (ctx, bytes, options, finish) =>
  ctx.db.inLane('bulk', async () => {
    const { name = 'A file', listedRows = LISTED_ROWS, onProgress } = options;
    const table = await openCatalogueFile(bytes, options);
    const { columnsKey, sheet, otherSheets } = table;
    const choices = {
      ...(options.asLastTime && (await rememberedChoices(ctx, columnsKey))),
      ...choicesIn(options),
    };
    const defaults = {
      stock: choices.stock,
      place: placeNamed(choices.category),
    };
    const findings = createFindings(listedRows);
    const now = ctx.clock.now();
    const { plan, products } = readProducts(
      table,
      { ...choices, now },
      findings,
    );
    return ctx.db.transaction(async () => {
      const done = await stageProducts(ctx, products, onProgress);
      onProgress?.({ step: 'comparing', done });
      const outcome = await reviewStaged(ctx, findings, choices);
      const summary = findings.summary();
      const report = {
        name,
        choices,
        sheets: sheet ? [sheet, ...otherSheets] : [],
        columns: plan.describe(),
        missing: plan.missing,
        ...outcome,
        ...summary,
        doubtsKey: fingerprint(summary.doubts.map(({ text }) => text).sort()),
      };
      return finish({ report, columnsKey, defaults });
    });
  });

/**
 * Throws why the import that a report describes cannot go ahead, if it cannot. `yes` accepts any
 * doubts, and a preview's `doubtsKey` only those that it showed.
 */
export function checkCanImport(report, { yes, doubtsKey }) {
  if (report.added + report.updated + report.unchanged === 0) {
    throw badFile(describeUnusable(report));
  }
  if (report.doubts.length > 0 && !yes && doubtsKey !== report.doubtsKey) {
    const { doubts } = report;
    throw conflict('importInDoubt', describeDoubts(doubts), { doubts });
  }
}

class Previewed extends Error {}

/** Gives the report of an import, and changes nothing. */
export const previewImport = (ctx, bytes, options = {}) =>
  withReviewedFile(ctx, bytes, options, ({ report }) => {
    // Only a throw rolls a transaction back.
    throw Object.assign(new Previewed(), { report });
  }).catch(error =>
    error instanceof Previewed ? error.report : Promise.reject(error),
  );

/**
 * Loads the bytes of a CSV file or workbook in one transaction, and gives the report. Besides the
 * choices, the options are `name`, `sheet`, `yes`, `doubtsKey`, `asLastTime`, `listedRows`,
 * `onProgress({step, done})` and `beforeSaving(report)`, which runs inside the transaction.
 */
export async function importCatalogue(ctx, bytes, options = {}) {
  async function save({ report, columnsKey, defaults }) {
    checkCanImport(report, options);
    await options.beforeSaving?.(report);
    options.onProgress?.({
      step: 'saving',
      done: report.added + report.updated,
    });
    await mergeStaged(ctx, defaults);
    return { ...report, id: await recordImport(ctx, columnsKey, report) };
  }
  const report = await withReviewedFile(ctx, bytes, options, save);
  await ctx.db.inLane('bulk', () => runHooks(ctx, 'productsSaved'));
  return report;
}
