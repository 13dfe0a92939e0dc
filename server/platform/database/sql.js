import { join, raw, Sql } from 'sql-template-tag';

const quoted = (text, quote) =>
  quote + text.replaceAll(quote, quote + quote) + quote;

function literalOf(value) {
  if (typeof value === 'string') {
    return `E${quoted(value.replaceAll('\\', '\\\\'), "'")}`;
  }
  if (typeof value === 'boolean' || Number.isFinite(value)) {
    return String(value);
  }
  throw new TypeError(`${value} cannot be written into a statement.`);
}

/** A statement or a part of one. Each value becomes a parameter, unless it is such a part itself. */
export const sql = (strings, ...values) => new Sql(strings, values);

/** Text that the code itself wrote, never a user. */
sql.raw = raw;

/** A name, such as `orders` or `o.status`. */
sql.id = name =>
  raw(
    name
      .split('.')
      .map(part => quoted(part, '"'))
      .join('.'),
  );

/** A value written into the statement, where the planner can see it. */
sql.lit = value => raw(literalOf(value));

sql.join = (parts, separator) => join(parts, separator?.text ?? ', ');

/** A jsonb parameter. Without it, the driver would send an array as a SQL array. */
export const json = value => sql`${JSON.stringify(value)}::text::jsonb`;

/** An array parameter. PostgreSQL plans a query afresh whenever it can see an array's length, which this hides. */
export const arrayOf = (type, values) =>
  sql`(select ${values}::${raw(type)}[])::${raw(type)}[]`;

export const idList = ids => arrayOf('uuid', ids);

/** Migrations hold several statements, which only the simple protocol takes. */
export const isScript = (text, values) =>
  values.length === 0 && text.includes(';');
