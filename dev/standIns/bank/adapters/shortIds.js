// Some gateways take ids of only 23 characters. A UUID is 22 in base 62.

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const BASE = BigInt(DIGITS.length);

export function shorten(uuid) {
  let short = '';
  for (
    let left = BigInt(`0x${uuid.replaceAll('-', '')}`);
    left > 0n;
    left /= BASE
  ) {
    short = DIGITS[Number(left % BASE)] + short;
  }
  return short.padStart(22, '0');
}

/** Gives undefined for an id that `shorten` did not make. */
export function lengthen(short) {
  if (!/^[0-9A-Za-z]{22}$/.test(short)) {
    return undefined;
  }
  const value = [...short].reduce(
    (sum, digit) => sum * BASE + BigInt(DIGITS.indexOf(digit)),
    0n,
  );
  const hex = value.toString(16).padStart(32, '0');
  return /^(.{8})(.{4})(.{4})(.{4})(.{12})$/.exec(hex)?.slice(1).join('-');
}
