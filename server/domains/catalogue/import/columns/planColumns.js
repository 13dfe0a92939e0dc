import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { isFlag, statusOf } from '../cells/flags.js';
import { quoted, quotedNames } from '../problems.js';
import { hasLetters, MEANINGS } from './meanings.js';
import { anyWord } from './names.js';
import { filledFirst, Plan } from './plan.js';
import { planAttributes, planOptions } from './planOptions.js';
import { findValuation, planPrices } from './planPrices.js';
import { planStock, remarkOnStockChanges } from './planStock.js';

const WORTH_A_WARNING = ['sku', 'title', 'category'];
const OF_A_VARIANT = anyWord('variant, variation');
const OF_PURCHASING = anyWord('purchase, reorder');

function planMapped(plan, mapped) {
  const { price, mrp, variant, attribute, ignore, ...fields } = mapped;
  plan.chosen = Object.values(mapped).flat();
  for (const [field, columns] of Object.entries(fields)) {
    plan.setField(field, columns);
    // In title=Brand+Model, Brand is still the brand.
    if (columns.length > 1 && ['title', 'sku', 'group'].includes(field)) {
      columns.forEach(column => plan.unreadSet.add(column));
    }
  }
  variant?.forEach(column => plan.addOption(column, column.name));
  attribute?.forEach(column => plan.addAttribute(column, column.name));
  [price, mrp, ignore].flat().forEach(column => plan.unreadSet.delete(column));
}

/** What a column's name cannot tell, but the rest of the file can. */
const FITS_THE_FILE = {
  // To a shop a vendor is the brand, and to its accounts a supplier.
  brand: (plan, { words }) =>
    !(words.includes('vendor') && plan.mentions(OF_PURCHASING)),
  type: ({ fields }) =>
    !fields.subcategory && (fields.handle ?? fields.category),
  gstRate: (_plan, column) =>
    !/code|class|category|name/.test(column.words) || column.mostly(hasLetters),
  inStock: (_plan, column) =>
    column.values.every(text => isFlag(text) || hasLetters(text)),
};

function planField(plan, field, { names, holds, many, mustBeFilled }) {
  const found = plan
    .named(names)
    .filter(column => column.isFilled || !mustBeFilled)
    .filter(column => !holds || column.mostly(holds))
    .filter(
      column => !FITS_THE_FILE[field] || FITS_THE_FILE[field](plan, column),
    );
  const [best, ...rivals] = many ? [] : found.sort(filledFirst);
  plan.setField(field, best ? [best] : found);
  const filled = rivals.filter(({ isFilled }) => isFilled);
  if (filled.length > 0 && WORTH_A_WARNING.includes(field)) {
    plan.findings.warn({
      text: `${quoted(best.name)} was read as the ${field}, but ${quotedNames(filled)} could be too.`,
      advice: `Choose with --map "${field}=${filled[0].name}".`,
    });
  }
}

function doubtUnreadStatus(plan) {
  for (const { name, values } of plan.named(MEANINGS.status.names)) {
    const off = values.find(
      text => hasLetters(text) && statusOf(text) === 'withdrawn',
    );
    const unknown = values.find(text => !statusOf(text));
    if (off && unknown) {
      plan.findings.doubt({
        text: `${quoted(name)} was not read, since ${quoted(unknown)} is no known status. So rows that say ${quoted(off)} would be on sale.`,
        advice: 'Write Active or Inactive in each row.',
      });
    }
  }
}

// A price list often calls its goods' names their description.
function takeDescriptionAsTitle(plan) {
  const { title, description } = plan.fields;
  const isName = text => text.length <= PRODUCT_LIMITS.name && hasLetters(text);
  if (
    !title &&
    plan.prices.length > 0 &&
    description?.[0].mostly(isName, 0.9)
  ) {
    plan.setField('title', plan.dropField('description'));
  }
}

// A marketplace may number its sizes once for all products, so that only both ids name a variant.
function joinIds(plan) {
  const [own] = plan.fields.id ?? [];
  const item = plan.named(MEANINGS.id.names).find(({ isFilled }) => isFilled);
  if (!item || !OF_A_VARIANT.test(own?.words) || plan.chosen.includes(own)) {
    return;
  }
  const pairs = own.cells.flatMap((id, row) =>
    id ? `${item.cells[row]} ${id}` : [],
  );
  if (new Set(pairs).size > new Set(own.cells.filter(Boolean)).size) {
    plan.setField('id', [item, ...plan.dropField('id')]);
  }
}

// A count made with a scanner names its products in no other way.
function takeBarcodeAsSku(plan) {
  const { title, sku, id } = plan.fields;
  if (!(title ?? sku ?? id)) {
    plan.setField('sku', plan.dropField('barcode'));
  }
}

/** Why the file can add no product, though it may still update some. */
function whatIsMissing(plan) {
  const missing = (field, example) => ({
    text: `No column looks like the ${field}. The file has ${quotedNames(plan.columns)}.`,
    advice: `Say which it is, as in --map ${example}.`,
  });
  if (!plan.fields.title) {
    return missing('title', 'title=Name or --map title=Brand+Model');
  }
  if (plan.prices.length > 0) {
    return undefined;
  }
  const { rate } = plan.valuation || {};
  return rate
    ? {
        text: `${quoted(rate.name)} is what the stock is valued at, which is usually its cost, so it was not read as the selling price.`,
        advice: `If you sell at it, use --map "price=${rate.name}".`,
      }
    : missing('selling price (a cost is never read as one)', 'price=Offer');
}

function canUpdate({ fields, uses }) {
  return (fields.sku ?? fields.id)
    ? uses.some(({ field }) => !['sku', 'id'].includes(field))
    : Boolean(fields.title && fields.stock);
}

/** Decides which column is what: by the merchant's `mapped` choices, then by names and values. */
export function planColumns(columns, mapped, options, findings) {
  const plan = new Plan(columns, findings);
  planMapped(plan, mapped);
  for (const [field, meaning] of Object.entries(MEANINGS)) {
    if (!plan.fields[field]) {
      planField(plan, field, meaning);
    }
  }
  joinIds(plan);
  doubtUnreadStatus(plan);
  findValuation(plan);
  planOptions(plan);
  planAttributes(plan);
  planStock(plan);
  planPrices(plan, mapped, options);
  if (!mapped.description) {
    takeDescriptionAsTitle(plan);
  }
  takeBarcodeAsSku(plan);
  plan.missing = whatIsMissing(plan);
  plan.isUsable = !plan.missing || canUpdate(plan);
  const ofStockChanges = remarkOnStockChanges(plan);
  if (ofStockChanges && plan.isUsable) {
    findings.warn(ofStockChanges);
  } else if (ofStockChanges) {
    plan.missing = ofStockChanges;
  }
  return plan;
}
