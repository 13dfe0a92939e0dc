import { bareKeyOf, keyOf } from './columnNames.js';
import { meansNothing, tidy } from './textCells.js';

/** The file's named columns, each with the first of its values. */
export const columnsOf = ({ header, sample }) =>
  header
    .map(tidy)
    .map((name, index) => ({
      name,
      index,
      key: keyOf(name),
      bareKey: bareKeyOf(name),
      get values() {
        return sample
          .map(cells => tidy(cells[index] ?? ''))
          .filter(text => !meansNothing(text));
      },
    }))
    .filter(({ name }) => name);

/** A plan says which column is read as what. */
export const emptyPlan = columns => ({
  fields: {},
  prices: [],
  options: [],
  uses: [],
  doubts: [],
  unread: new Set(columns),
});

/** The columns not yet assigned that have one of these keys, in the keys' order. */
export const unread = (plan, keys) => [
  ...new Set(
    keys.flatMap(wanted =>
      [...plan.unread].filter(
        ({ key, bareKey }) => key === wanted || bareKey === wanted,
      ),
    ),
  ),
];

export function assign(plan, column, field) {
  plan.unread.delete(column);
  plan.uses.push({ column, field });
  return column;
}

export function setField(plan, field, columns) {
  if (columns.length > 0) {
    plan.fields[field] = columns.map(column => assign(plan, column, field));
  }
}

export function addOption(plan, column, name) {
  const unit = /^weight.*g/.test(column.bareKey) ? 'g' : '';
  plan.options.push({
    name,
    unit,
    column: assign(plan, column, `variant (${name})`),
  });
}

export function describeColumns(columns, { uses }) {
  const fieldsOf = column => [
    ...new Set(
      uses.filter(use => use.column === column).map(({ field }) => field),
    ),
  ];
  const described = columns.map(column => ({
    column: column.name,
    field: fieldsOf(column).join(' and '),
  }));
  return {
    columns: described.filter(({ field }) => field),
    ignored: described
      .filter(({ field }) => !field)
      .map(({ column }) => column),
  };
}
