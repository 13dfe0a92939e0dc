export const camelCase = column =>
  column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const BIGINT = 20;
const DATE = 1082;
const NUMERIC = 1700;

/** Both engines read these types alike. A date stays YYYY-MM-DD, free of any zone. */
export const columnParsers = {
  [BIGINT]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
};
