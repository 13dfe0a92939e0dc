import {
  FIELD_NAMES,
  IMAGE_NAME,
  OPTION_NAMES,
  OPTION_PAIR_NAME,
  PRICE_NAMES,
  QUANTITY_NAMES,
} from './columnNames.js';
import { resolveMap } from './map.js';
import { addOption, assign, emptyPlan, setField, unread } from './plan.js';
import { badFile, quoted, quotedNames } from './problems.js';
import { isFlag } from './textCells.js';

const MEASURE =
  /\d ?(k?g|gms?|grams?|ml|l|ltrs?|litres?|liters?)\b|pack|combo|dozen/i;

const holdsPackSizes = ({ values }) =>
  values.filter(text => MEASURE.test(text)).length > values.length / 10;

function planMapped(
  plan,
  { price, mrp, variant = [], ignore = [], ...fields },
) {
  Object.entries(fields).forEach(([field, columns]) =>
    setField(plan, field, columns),
  );
  // In title=Brand+Model, Brand is still the brand.
  for (const [field, columns] of Object.entries(fields)) {
    if (columns.length > 1 && field !== 'images') {
      columns.forEach(column => plan.unread.add(column));
    }
  }
  variant.forEach(column => addOption(plan, column, column.name));
  [price, mrp, ignore].flat().forEach(column => plan.unread.delete(column));
}

function planFields(plan, fieldNames) {
  for (const [field, keys] of Object.entries(fieldNames)) {
    const [best, ...rivals] = plan.fields[field] ? [] : unread(plan, keys);
    setField(plan, field, best ? [best] : []);
    if (rivals.length > 0 && field !== 'description') {
      plan.doubts.push(
        `${quoted(best.name)} was read as the ${field}, but ${quotedNames(rivals)} could be too. Choose with --map ${field}=Column.`,
      );
    }
  }
}

function planPrices(plan, mapped) {
  const found = kind =>
    unread(plan, PRICE_NAMES[kind]).map(column => ({ column, kind }));
  const given = (field, kind) =>
    mapped[field]?.map(column => ({ column, kind, isMapped: true }));
  const selling = given('price', 'price') ?? [
    ...found('offer'),
    ...found('price'),
  ];
  const listed = mapped.mrp && selling.length > 0 ? [] : found('list');
  plan.prices = [
    ...selling,
    ...listed,
    ...(given('mrp', 'mrp') ?? found('mrp')),
  ];
  plan.prices.forEach(({ column }, place, all) =>
    assign(
      plan,
      column,
      place > 0 && place === all.length - 1 ? 'mrp' : 'price',
    ),
  );
}

function planOptionPairs(plan) {
  for (const nameColumn of [...plan.unread].filter(({ key }) =>
    OPTION_PAIR_NAME.test(key),
  )) {
    const stem = nameColumn.key.replace(/name$/, '');
    const [column] = unread(plan, [`${stem}value`, `${stem}values`]);
    if (column) {
      plan.options.push({
        nameColumn: assign(plan, nameColumn, 'variant name'),
        column: assign(plan, column, 'variant value'),
      });
    }
  }
}

function planOptionColumns(plan) {
  unread(plan, ['unit'])
    .filter(holdsPackSizes)
    .forEach(column => addOption(plan, column, 'Unit'));
  for (const [name, keys] of Object.entries(OPTION_NAMES)) {
    unread(plan, keys).forEach((column, place) =>
      addOption(plan, column, place === 0 ? name : column.name),
    );
  }
}

// "In stock" may hold counts, and "Quantity" may hold pack sizes. Only their values tell.
function planQuantities(plan) {
  const counted = unread(plan, FIELD_NAMES.inStock).find(({ values }) =>
    values.some(text => /^\d+$/.test(text) && !isFlag(text)),
  );
  const hasStock = () =>
    plan.fields.stock || unread(plan, FIELD_NAMES.stock).length > 0;
  if (counted && !hasStock()) {
    setField(plan, 'stock', [counted]);
  }
  for (const column of unread(plan, QUANTITY_NAMES)) {
    const { name } = column;
    if (holdsPackSizes(column)) {
      addOption(plan, column, 'Quantity');
      plan.doubts.push(
        `${quoted(name)} was read as the pack size. If it is the stock, use --map stock=${name}.`,
      );
    } else if (hasStock()) {
      plan.doubts.push(
        `${quoted(name)} was not read, since another column is the stock. If it tells variants apart, use --map variant=${name}.`,
      );
    } else {
      setField(plan, 'stock', [column]);
      plan.doubts.push(
        `${quoted(name)} was read as the stock. If it is the pack size, use --map variant=${name}.`,
      );
    }
  }
}

function checkPlan(plan, columns) {
  const missing = (field, example) =>
    badFile(
      `No column looks like the ${field}. The file has ${quotedNames(columns)}. Say which it is with --map, as in --map ${example}.`,
    );
  if (!plan.fields.title) {
    throw missing(
      'title',
      'title=Name or, to join columns, --map title=Brand+Model',
    );
  }
  if (plan.prices.length === 0) {
    throw missing('selling price (a cost is never read as one)', 'price=Offer');
  }
  const { name, values } = plan.fields.title[0];
  if (values.length > 0 && !values.some(text => /\p{L}/u.test(text))) {
    plan.doubts.push(
      `${quoted(name)} was read as the title, but holds only numbers. Choose with --map title=Column.`,
    );
  }
}

/** Decides which column is what: first by the operator's map, then by the usual names. */
export function planColumns(columns, layout, map) {
  const plan = emptyPlan(columns);
  const mapped = resolveMap(map, columns);
  planMapped(plan, mapped);
  planQuantities(plan);
  planFields(plan, { ...FIELD_NAMES, ...layout.fieldNames });
  planPrices(plan, mapped);
  planOptionPairs(plan);
  if (layout.hasOptionColumns) {
    planOptionColumns(plan);
  }
  if (!mapped.images) {
    setField(
      plan,
      'images',
      [...plan.unread].filter(({ bareKey }) => IMAGE_NAME.test(bareKey)),
    );
  }
  checkPlan(plan, columns);
  return plan;
}
