const PLAIN = /^\d*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})*,\d{3}$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}(,\d{3})+$/;

export const rupees = wholeRupees => wholeRupees * 100;

export const sumOf = (items, amountOf) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** Reads `1,299.5` as 129950. Gives null for anything that is not a number of rupees. */
export function paiseFromDecimal(text) {
  const [, whole, fraction = ''] =
    /^([\d,]*)(?:\.(\d{0,2}))?$/.exec(text) ?? [];
  const wellGrouped = [PLAIN, INDIAN_GROUPING, WESTERN_GROUPING].some(form =>
    form.test(whole),
  );
  if (!wellGrouped || whole + fraction === '') {
    return null;
  }
  const paise = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** Writes 129950 as `1299.50`. */
export function decimalFromPaise(paise) {
  const digits = String(paise).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

// Hermes does not promise Intl's Indian grouping.
export const groupDigits = digits =>
  digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');

export function formatRupees(paise) {
  const [whole, fraction] = decimalFromPaise(Math.abs(paise)).split('.');
  return `${paise < 0 ? '-' : ''}₹${groupDigits(whole)}.${fraction}`;
}

export function discountPercent(mrpP, priceP) {
  if (mrpP <= priceP) {
    return 0;
  }
  return Math.floor(((mrpP - priceP) * 200 + mrpP) / (mrpP * 2));
}
