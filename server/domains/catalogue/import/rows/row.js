import { rowKindsOf } from '../cells/flags.js';
import { tidy } from '../cells/text.js';
import { quoted, refuse, unlessRefused } from '../problems.js';

// "Apple" and "Apple iPhone" join as "Apple iPhone".
const joinWords = (start, rest) =>
  `${rest} `.toLowerCase().startsWith(`${start} `.toLowerCase())
    ? rest
    : `${start} ${rest}`.trim();

/** One row of the file, read by field. A field that has no column reads as undefined. */
export class Row {
  notes = [];
  /** The row that describes this variant and is not itself sold. */
  parent;
  /** What the variants of one item have in common: a `name`, and the `pictures` of them all. */
  family;
  /** `[name, value]` pairs that stand somewhere else than in its option columns. */
  listedOptions;

  constructor({ line, cells }, plan) {
    this.line = line;
    this.cells = cells;
    this.plan = plan;
    this.kinds = plan.fields.rowKind ? rowKindsOf(this.text('rowKind')) : [];
    [this.kind] = this.kinds;
  }

  textOf(columns) {
    return columns.length === 1
      ? tidy(this.cells[columns[0].index])
      : columns.map(column => this.textOf([column])).reduce(joinWords);
  }

  text(field) {
    const columns = this.plan.fields[field];
    return columns && this.textOf(columns);
  }

  /** The cell as it was written, with its line breaks. */
  written(field) {
    return this.plan.fields[field]
      ?.map(({ index }) => this.cells[index])
      .join('\n');
  }

  readColumns(columns, parse, onProblem = refuse) {
    const text = this.textOf(columns);
    return unlessRefused(
      () => parse(text),
      reason => onProblem(`${columns[0].name} ${quoted(text)} ${reason}`),
    );
  }

  /** Refuses the row if the cell cannot be read. */
  read(field, parse) {
    const columns = this.plan.fields[field];
    return columns && this.readColumns(columns, parse);
  }

  /** The same for each of a field's columns, as a list. */
  readEach(field, parse) {
    return (this.plan.fields[field] ?? []).map(column =>
      this.readColumns([column], text => parse(text, column)),
    );
  }

  /** For what a product can be sold without: a cell that cannot be read is noted and left out. */
  readExtra(field, parse, columns = this.plan.fields[field]) {
    return (
      columns &&
      this.readColumns(columns, parse, problem =>
        this.note(`${problem}, and was left out`),
      )
    );
  }

  note(text) {
    this.notes.push(text);
  }

  doubt(doubt) {
    this.plan.findings.doubt(doubt, this.line);
  }

  warn(warning) {
    this.plan.findings.warn(warning, this.line);
  }
}
