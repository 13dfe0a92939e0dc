import { hash } from 'node:crypto';
import { openTable } from '../../../platform/tables/index.js';
import { columnsOf, isUsualName } from './columns/columns.js';
import { isMappedName, parseMap, resolveMap } from './columns/map.js';
import { phraseOf } from './columns/names.js';
import { planColumns } from './columns/planColumns.js';
import { unlessRefused } from './problems.js';
import { soldRows } from './rows/families.js';
import { withListedChildren } from './rows/parents.js';
import { checkRemark } from './rows/prices.js';
import { createProductReader } from './rows/product.js';
import { wellFormedRows } from './rows/shape.js';
import { withoutSubtotals } from './rows/subtotals.js';

// From a file's bytes to its products. Nothing here needs the database.

/** Gives the table, and a `columnsKey` that is the same for any file with these columns. */
export async function openCatalogueFile(bytes, { map, sheet }) {
  const mapped = parseMap(map);
  const table = await openTable(
    bytes,
    name => isUsualName(name) || isMappedName(mapped, name),
    { sheet },
  );
  return {
    ...table,
    columnsKey: hash('sha1', table.header.map(phraseOf).join()),
  };
}

async function* productsIn(table, plan, options) {
  const { findings } = plan;
  const productIn = createProductReader(plan, {
    ...options,
    // Spreadsheets write semicolons where the comma is the decimal sign.
    pointMayGroup: table.delimiter === ';',
  });
  for (const { line, cells } of table.titleRows) {
    checkRemark({ line, text: cells.join(' ') }, plan, options);
  }
  let rows = wellFormedRows(table, plan, remark =>
    checkRemark(remark, plan, options),
  );
  rows = plan.valuation ? withoutSubtotals(rows) : rows;
  rows = plan.fields.children ? withListedChildren(rows) : rows;
  for await (const row of soldRows(rows)) {
    const product = unlessRefused(
      () => productIn(row),
      reason => findings.skip(row.line, reason),
    );
    if (product) {
      for (const { line, notes } of [row, row.parent].filter(Boolean)) {
        notes.splice(0).forEach(text => findings.note(line, text));
      }
      yield product;
    }
  }
}

/** Gives the `plan` by which the columns are read, and the table's `products` as a stream. */
export function readProducts(table, options, findings) {
  const columns = columnsOf(table);
  const mapped = resolveMap(parseMap(options.map), columns);
  const plan = planColumns(columns, mapped, options, findings);
  if (table.otherSheets.length > 0) {
    findings.warn({
      text: `Only the sheet “${table.sheet}” was read, and not “${table.otherSheets.join('”, “')}”.`,
      advice: 'Read another with --sheet NAME.',
    });
  }
  return {
    plan,
    products: plan.isUsable ? productsIn(table, plan, options) : [],
  };
}
