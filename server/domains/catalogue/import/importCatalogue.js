import { runHooks } from '../../../platform/modules.js';
import { mergeStaged, stageProducts } from '../products/save.js';
import { isUsualName } from './columnNames.js';
import { planColumns } from './columns.js';
import { createFindings } from './findings.js';
import { plain } from './layouts/plain.js';
import { shopify } from './layouts/shopify.js';
import { wooCommerce } from './layouts/wooCommerce.js';
import { isMappedName, parseMap } from './map.js';
import { columnsOf, describeColumns } from './plan.js';
import { badFile } from './problems.js';
import { reviewStaged } from './review.js';
import { createPriceReader, priceDoubts } from './rowPrices.js';
import { wellFormedRows } from './rows.js';
import { openTable } from '../../../platform/tables/index.js';

const LAYOUTS = [shopify, wooCommerce, plain];
const LISTED_ROWS = 1000;
const EXAMPLE_ROWS = 10;

async function* asGroceries(products) {
  for await (const product of products) {
    product.isGrocery ??= true;
    yield product;
  }
}

/** Gives the file's products as a stream, and how its columns were read. It needs no database. */
export async function openCatalogueFile(bytes, options, findings) {
  const map = parseMap(options.map);
  const table = await openTable(
    bytes,
    name => isUsualName(name) || isMappedName(map, name),
  );
  const columns = columnsOf(table);
  const has = key => columns.some(column => column.key === key);
  const layout = LAYOUTS.find(({ recognises }) => recognises(has));
  const plan = planColumns(columns, layout, map);
  findings.doubt(...plan.doubts, ...priceDoubts(plan, options));

  const products = layout.products(wellFormedRows(table, plan, findings), {
    pricesOf: createPriceReader(plan, options),
    now: options.now,
  });
  return {
    products: options.grocery ? asGroceries(products) : products,
    reading: { layout: layout.name, ...describeColumns(columns, plan) },
  };
}

function nothingUsable({ skipped, skippedCount }) {
  const examples = skipped
    .slice(0, EXAMPLE_ROWS)
    .map(({ line, reason }) => `\nLine ${line}: ${reason}`);
  return badFile(
    skippedCount === 0
      ? 'The file has no products below its column names.'
      : `No row could be used: ${skippedCount} skipped.${examples.join('')}`,
  );
}

/**
 * Loads a stream of CSV bytes in one transaction, and gives the report. The options are
 * `{map, grocery, paise, stock}` as in docs/importing.md, `listedRows` and `onProgress({step, done})`.
 */
export async function importCatalogue(ctx, bytes, options = {}) {
  const findings = createFindings(options.listedRows ?? LISTED_ROWS);
  const now = ctx.clock.now();
  const { products, reading } = await openCatalogueFile(
    bytes,
    { ...options, now },
    findings,
  );
  const report = await ctx.db.transaction(async () => {
    const staged = await stageProducts(ctx, products, options.onProgress);
    if (staged === 0) {
      throw nothingUsable(findings.summary());
    }
    options.onProgress?.({ step: 'saving', done: staged });
    await reviewStaged(ctx, findings, options);
    const { count } = await ctx.db.one`select count(*) from incoming`;
    const { added, updated } = await mergeStaged(ctx, options);
    return {
      added,
      updated,
      unchanged: count - added - updated,
      ...reading,
      ...findings.summary(),
    };
  });
  await runHooks(ctx, 'productsSaved');
  return report;
}
