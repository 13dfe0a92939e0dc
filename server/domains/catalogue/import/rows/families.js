import {
  hasPrice,
  inheritFromFirst,
  inheritFromParent,
  inheritPrice,
} from './inheriting.js';
import { itemKey } from './identity.js';
import {
  createMemory,
  createWaitingRoom,
  nameIn,
  namesOf,
  parentNameOf,
} from './parents.js';
import { picturesOfAll } from './pictures.js';

// Shopify's own limit is 2,048 variants and 250 pictures.
const LONGEST_RUN = 2500;

const PRICED_BY_RULE = {
  text: 'Some rows change a variant’s price by a rule, which was not applied.',
  advice: 'Give each variant’s own price in its row.',
};

const hasOptions = row =>
  row.plan.options.some(({ column }) => row.textOf([column]));

const onlyAddsPictures = row =>
  row.kind === 'picture' ||
  (row.text('title') === '' &&
    row.text('images') &&
    !(row.text('sku') || hasPrice(row) || hasOptions(row)));

const groupNameOf = row => nameIn(row, 'handle') || nameIn(row, 'group');

/** Whether a row goes on with the item that `first` began. */
function follows(row, first) {
  const [parentName, groupName] = [parentNameOf(row), groupNameOf(row)];
  if (parentName || row.parent) {
    return namesOf(first).includes(parentName);
  }
  if (groupName && groupName !== groupNameOf(first)) {
    return false;
  }
  if (
    nameIn(row, 'handle') ||
    ['variant', 'picture', 'rule'].includes(row.kind)
  ) {
    return true;
  }
  return (
    !row.kind &&
    row.text('title') === '' &&
    (hasOptions(row) || onlyAddsPictures(row))
  );
}

const familyOf = (first, pictured) => ({
  name:
    groupNameOf(first) ||
    namesOf(first)[0] ||
    itemKey({ brand: first.text('brand'), title: first.text('title') }),
  pictures: picturesOfAll(pictured),
});

function adopted(row, { parent, family = familyOf(parent, [parent]) }) {
  inheritFromParent(row, parent);
  return Object.assign(row, { family });
}

function isOnlyAParent(first, variants) {
  const isNamedLater = first.plan.fields.parent && !first.plan.fields.rowKind;
  return (
    first.kind === 'parent' ||
    (first.kind !== 'variant' && variants[0]?.kind === 'variant') ||
    ((variants.length > 0 || (isNamedLater && !parentNameOf(first))) &&
      first.plan.prices.length > 0 &&
      !hasPrice(first) &&
      !hasOptions(first))
  );
}

/** The rows of one run that are sold, with what they leave unsaid filled in. */
function soldIn(run, parents) {
  const first = run.find(row => row.text('title')) ?? run[0];
  const rest = run.filter(row => row !== first);
  const rules = rest.filter(({ kind }) => kind === 'rule');
  rules.filter(hasPrice).forEach(rule => rule.doubt(PRICED_BY_RULE));
  const variants = rest.filter(
    row => row.kind !== 'rule' && !onlyAddsPictures(row),
  );

  if (isOnlyAParent(first, variants)) {
    const pictured = [first, ...rest.filter(onlyAddsPictures)];
    const home = { parent: first, family: familyOf(first, pictured) };
    namesOf(first).forEach(name => parents.set(name, home));
    return variants.map(row => adopted(row, home));
  }
  if (rest.length > 0 || nameIn(first, 'handle')) {
    first.family = familyOf(first, run);
  }
  // One price above several sizes is the price of each. One gap among prices is only a gap.
  const sharesPrice = !variants.some(hasPrice);
  for (const row of variants) {
    row.family = first.family;
    inheritFromFirst(row, first);
    if (sharesPrice) {
      inheritPrice(row, first);
    }
  }
  return [first, ...variants];
}

async function* runsOf(rows) {
  let run = [];
  for await (const row of rows) {
    if (
      run.length > 0 &&
      (run.length >= LONGEST_RUN || !follows(row, run[0]))
    ) {
      yield run;
      run = [];
    }
    run.push(row);
  }
  if (run.length > 0) {
    yield run;
  }
}

/**
 * Gives the rows that are sold. A row that only carries a variant belongs to the product above it,
 * or to the parent that it names, wherever that stands.
 */
export async function* soldRows(rows) {
  const parents = createMemory();
  const orphans = createWaitingRoom();
  const homeOf = row =>
    row.parent ? { parent: row.parent } : parents.get(parentNameOf(row));
  function atLast(row) {
    if (!homeOf(row) && row.kind === 'variant') {
      row.note(
        'Its parent was not found, so it has only what its own row says',
      );
    }
    return homeOf(row) ? adopted(row, homeOf(row)) : row;
  }
  for await (const run of runsOf(rows)) {
    for (const row of soldIn(run, parents)) {
      if (row.family) {
        yield row;
      } else if (row.kind === 'variant' && !homeOf(row)) {
        yield* [...orphans.admit(row)].map(atLast);
      } else {
        yield atLast(row);
      }
    }
  }
  yield* orphans.rows.map(atLast);
}
