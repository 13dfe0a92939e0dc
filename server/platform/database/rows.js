const camelNames = new Map();

function camelCase(column) {
  if (!camelNames.has(column)) {
    const name = column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
    camelNames.set(column, name);
  }
  return camelNames.get(column);
}

function namedRows({ fields, rows }) {
  const names = fields.map(field => camelCase(field.name));
  return rows.map(values => {
    const row = {};
    for (let column = 0; column < names.length; column++) {
      row[names[column]] = values[column];
    }
    return row;
  });
}

export const readResult = result => ({
  command: result.command,
  rowCount: result.rowCount,
  rows: namedRows(result),
});

const BIGINT = 20;
const DATE = 1082;
const NUMERIC = 1700;

/** Both engines read these types alike. A date stays YYYY-MM-DD, free of any zone. */
export const columnParsers = {
  [BIGINT]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
};

/** Migrations hold several statements, which only the simple protocol takes. */
export const isScript = (text, values) =>
  values.length === 0 && text.includes(';');
