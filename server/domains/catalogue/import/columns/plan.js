import { shortened } from '../problems.js';

const SAMPLES_SHOWN = 3;

export const filledFirst = (a, b) => b.isFilled - a.isFilled;

/** Says which column is read as what. */
export class Plan {
  fields = {};
  /** `{column, kind}`, from the one that is usually lowest. */
  prices = [];
  /** `{column, name}`, or `{column, nameColumn}` where each row names its own. A `unit` or `unitColumn` follows a bare number. */
  options = [];
  attributes = [];
  uses = [];
  /** The columns that the merchant named. */
  chosen = [];

  constructor(columns, findings) {
    Object.assign(this, { columns, findings, unreadSet: new Set(columns) });
  }

  get unread() {
    return this.columns.filter(column => this.unreadSet.has(column));
  }

  /** The unread columns that have one of these names, the surest first. */
  named(names) {
    return this.unread
      .filter(column => column.rankAmong(names) >= 0)
      .sort((a, b) => a.rankAmong(names) - b.rankAmong(names));
  }

  /** Whether any column's name, read or not, has such words. */
  mentions(pattern) {
    return this.columns.some(({ words }) => pattern.test(words));
  }

  use(column, field) {
    this.unreadSet.delete(column);
    this.uses.push({ column, field });
    return column;
  }

  setField(field, columns) {
    if (columns.length > 0) {
      this.fields[field] = columns.map(column => this.use(column, field));
    }
  }

  /** Takes a field's columns from it, and gives them. */
  dropField(field) {
    const columns = this.fields[field] ?? [];
    delete this.fields[field];
    this.uses = this.uses.filter(use => use.field !== field);
    return columns;
  }

  addOption(column, name, more) {
    this.options.push({ name, column: this.use(column, 'variant'), ...more });
  }

  addAttribute(column, name) {
    this.attributes.push({ name, column: this.use(column, 'attribute') });
  }

  /** Whether two rows of one title and brand differ in this column, and in no option so far. */
  isToldApartBy(column) {
    const { title = [], brand = [] } = this.fields;
    const known = [...title, ...brand, ...this.options.map(o => o.column)];
    const seen = new Map();
    return column.cells.some((cell, row) => {
      const item = known.map(({ cells }) => cells[row]).join('\n');
      const earlier = seen.get(item);
      seen.set(item, cell);
      return title[0]?.cells[row] && cell && earlier && earlier !== cell;
    });
  }

  /** Each column, with the field that it is read as, or `ignore`. */
  describe() {
    return this.columns.map(column => ({
      index: column.index,
      column: column.name,
      field: this.uses.find(use => use.column === column)?.field ?? 'ignore',
      isChosen: this.chosen.includes(column),
      samples: [...new Set(column.values)]
        .slice(0, SAMPLES_SHOWN)
        .map(shortened),
    }));
  }
}
