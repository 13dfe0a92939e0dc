import { isFlag } from '../cells/flags.js';
import { readStock } from '../cells/numbers.js';
import { quoted, quotedNames, unlessRefused } from '../problems.js';
import { anyWord } from './names.js';
import { filledFirst } from './plan.js';
import { holdsPackSizes, measuresColumn } from './planOptions.js';
import { REVISED } from './priceNames.js';
import { MOVED, stockKindOf } from './stockNames.js';

// A shop's software writes many columns, and its Quantity is always the stock.
const MOST_COLUMNS_BY_HAND = 12;
const USUAL_PACK =
  /^(100|125|150|180|200|250|300|350|400|450|500|750|900|1000)$/;

const SET_ASIDE = anyWord('committed, reserved, allocated');
const IN_BULK = anyWord(
  'cartons, ctns?, cases, dozens?, doz, kgs?, ltrs?, litres, mtrs?, metres',
);

const isCount = text => /^[(\-−]*\d/.test(text);
const countIn = text => unlessRefused(() => readStock(text));

// "In stock?" holds 1 and 0 as yes and no, but "In stock" may hold counts.
const holdsOnlyFlags = column =>
  /^(is )?(in ?stock|availab)\w*$/.test(column.words) &&
  column.mostly(isFlag, 1);

// A marketplace's "Quantity (IN)" is the one for India.
const kindOf = (plan, { name, words }) =>
  stockKindOf(
    name.endsWith('(IN)') && !plan.mentions(/ out$/)
      ? words.replace(/ in$/, '')
      : words,
  );

const ofKind = (plan, kind) =>
  plan.unread
    .filter(column => kindOf(plan, column) === kind)
    .filter(column => !holdsOnlyFlags(column))
    .filter(
      column =>
        kind === 'bare' ||
        /^(stock|inventory)$/.test(column.words) ||
        column.mostly(isCount),
    )
    .sort(
      (a, b) =>
        b.values.some(isCount) - a.values.some(isCount) ||
        filledFirst(a, b) ||
        /hand|closing/.test(b.words) - /hand|closing/.test(a.words) ||
        a.words.length - b.words.length,
    );

const disagrees = (chosen, other) =>
  other.cells.some(
    (text, row) =>
      isCount(text) && countIn(text) !== countIn(chosen.cells[row]),
  );

// A new count is meant to differ, and what is on hand includes what orders have set aside.
const isExplained = (plan, chosen, other) =>
  REVISED.test(chosen.words) ||
  (/on ?hand/.test(chosen.words) &&
    /available/.test(other.words) &&
    plan.mentions(SET_ASIDE));

function planCounts(plan) {
  const [toSet] = ofKind(plan, 'new');
  const present = ofKind(plan, 'present');
  const [counted] = [...present, ...ofKind(plan, 'opening')].sort(filledFirst);
  const isOutdone =
    !present[0]?.isFilled &&
    ofKind(plan, 'bare').some(bare => bare.isFilled && !holdsPackSizes(bare));
  plan.setField('stock', counted && !isOutdone ? [counted] : []);
  plan.setField(plan.fields.stock ? 'newStock' : 'stock', toSet ? [toSet] : []);

  const [chosen, ...others] = [toSet, ...present].filter(c => c?.isFilled);
  const rivals = others.filter(
    other => disagrees(chosen, other) && !isExplained(plan, chosen, other),
  );
  if (rivals.length > 0) {
    plan.findings.doubt({
      text: `${quoted(chosen.name)} was read as the stock, but ${quotedNames(rivals)} could equally be.`,
      advice: `Choose with --map "stock=${rivals[0].name}", or add them up with --map "stock=${chosen.name}+${rivals[0].name}".`,
    });
  }
}

const mayBePackSizes = (plan, column) =>
  plan.fields.title &&
  plan.columns.length <= MOST_COLUMNS_BY_HAND &&
  ((!plan.fields.lot && plan.isToldApartBy(column)) ||
    (column.mostly(text => USUAL_PACK.test(text)) &&
      column.values.some(text => USUAL_PACK.test(text) && text !== '100')));

function planBareQuantity(plan, column) {
  const { name } = column;
  const asStock = `If it is the stock, use --map "stock=${name}".`;
  const asPack = `If it is the size of the pack, use --map "variant=${name}".`;
  if (plan.valuation && !plan.fields.stock) {
    plan.setField('stock', [column]);
  } else if (holdsPackSizes(column, plan.fields.stock ? undefined : 0.5)) {
    plan.addOption(column, 'Quantity');
    plan.findings.warn({
      text: `${quoted(name)} was read as the size of the pack.`,
      advice: asStock,
    });
  } else if (plan.fields.stock && !plan.valuation && measuresColumn(plan)) {
    plan.addOption(column, 'Quantity', {
      unitColumn: plan.use(measuresColumn(plan), 'variant'),
    });
  } else if (plan.fields.stock) {
    plan.findings.warn({
      text: `${quoted(name)} was not read, since another column is the stock.`,
      advice: asPack,
    });
  } else if (holdsPackSizes(column) || mayBePackSizes(plan, column)) {
    plan.addOption(column, 'Quantity');
    plan.findings.doubt({
      text: `${quoted(name)} was read as the size of the pack, but its numbers have no unit and could be the stock.`,
      advice: `${asStock} ${asPack}`,
    });
  } else {
    plan.setField('stock', [column]);
  }
}

function doubtBulk(plan) {
  const [column] = plan.fields.stock ?? [];
  if (column && !plan.chosen.includes(column) && IN_BULK.test(column.words)) {
    plan.findings.doubt({
      text: `${quoted(column.name)} was read as the number that shoppers can buy, but it counts whole cartons, dozens, kilograms or the like.`,
      advice: 'If you sell single pieces, give the stock in pieces.',
    });
  }
}

function doubtOpening(plan) {
  const [column] = plan.fields.stock ?? [];
  const moves = plan.unread.filter(
    other => MOVED.test(other.words) && other.numbers.some(Boolean),
  );
  if (
    column &&
    !plan.chosen.includes(column) &&
    kindOf(plan, column) === 'opening' &&
    moves.length > 0
  ) {
    plan.findings.doubt({
      text: `${quoted(column.name)} was read as the stock, but goods have since come or gone, by ${quotedNames(moves)}.`,
      advice: 'Give the number on the shelf in a column named Stock.',
    });
  }
}

/** What to say of a column that adds to the stock or takes from it, if that is all that the file has. */
export function remarkOnStockChanges(plan) {
  const column = plan.unread.find(
    ({ words }) => stockKindOf(words) === 'change',
  );
  return column && !plan.fields.stock
    ? {
        text: `${quoted(column.name)} was not read, since it is a change to the stock and not a count.`,
        advice: 'Give the number on the shelf in a column named Stock.',
      }
    : undefined;
}

export function planStock(plan) {
  if (!plan.fields.stock) {
    planCounts(plan);
  }
  ofKind(plan, 'bare').forEach(column => planBareQuantity(plan, column));
  doubtBulk(plan);
  doubtOpening(plan);
}
