import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { InvalidArgumentError } from 'commander';
import { ApiError, OperatorError } from '../../../platform/errors.js';
import { exportCatalogue } from './export.js';
import {
  checkCanImport,
  importCatalogue,
  previewImport,
} from './importCatalogue.js';
import { describeProgress, describeReport } from './reportText.js';
import { MAX_STOCK } from '../products/schemas.js';

const PROGRESS_EVERY_MS = 2000;
const LISTED_ROWS = 100_000;

function stockOption(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_STOCK) {
    throw new InvalidArgumentError(`Give a whole number up to ${MAX_STOCK}.`);
  }
  return Number(text);
}

const joinMaps = (map, earlier) => (earlier ? `${earlier},${map}` : map);

function progressPrinter() {
  let printedAt = performance.now();
  return progress => {
    if (performance.now() - printedAt > PROGRESS_EVERY_MS) {
      printedAt = performance.now();
      console.error(describeProgress(progress));
    }
  };
}

async function* bytesOf(file) {
  try {
    yield* createReadStream(file);
  } catch (error) {
    throw new OperatorError(`Cannot read ${file}: ${error.message}`);
  }
}

async function importFile(ctx, file, options) {
  try {
    const load = options.dryRun ? previewImport : importCatalogue;
    const report = await load(ctx, bytesOf(file), {
      ...options,
      name: basename(file),
      listedRows: LISTED_ROWS,
      onProgress: progressPrinter(),
    });
    console.log(describeReport(report));
    if (options.dryRun) {
      checkCanImport(report, options);
      console.log('This was a dry run. Nothing was changed.');
    }
  } catch (error) {
    throw error instanceof ApiError
      ? new OperatorError(`${error.message}\nNothing was changed.`)
      : error;
  }
}

// The reader, such as `head`, has all that it wants.
function ignoreClosedPipe(error) {
  if (error.code !== 'EPIPE') {
    throw error;
  }
}

export function commands(program, withContext) {
  program
    .command('catalogue:import <file>')
    .description('add and update products from a CSV file or an Excel workbook')
    .option(
      '--map <pairs>',
      'which column is what: title=Brand+Model,price=Offer',
      joinMaps,
    )
    .option('--grocery', 'the products are groceries')
    .option('--paise', 'the prices are in paise')
    .option(
      '--stock <n>',
      'the stock of new products whose row gives none',
      stockOption,
    )
    .option(
      '--category <name>',
      'the category of new products whose row gives none',
    )
    .option('--add-tax', 'add each row’s GST rate to prices that leave it out')
    .option('--sheet <name>', 'which sheet of a workbook to read')
    .option('--dry-run', 'report what would change, and change nothing')
    .option('--yes', 'go ahead in spite of doubts')
    .action((file, options) =>
      withContext(ctx => importFile(ctx, file, options)),
    );

  program
    .command('catalogue:export')
    .description('print the catalogue as a CSV that the import reads back')
    .action(() =>
      withContext(ctx => exportCatalogue(ctx, process.stdout)).catch(
        ignoreClosedPipe,
      ),
    );
}
