// A spreadsheet would run these as formulas, or turn them into numbers and lose digits.
const AT_RISK = /^'*([=+\-@＝＋－＠\t\r]|(0\d+|\d{12,}|\d+e\d+)$)/i;

export const guardText = text => (AT_RISK.test(text) ? `'${text}` : text);

export const unguardText = cell =>
  cell.startsWith("'") && AT_RISK.test(cell) ? cell.slice(1) : cell;
