export const ADDRESS_ON_PARCEL = [
  'name',
  'phone',
  'line1',
  'line2',
  'city',
  'state',
  'pincode',
];

const lineOf = (lines, productId) =>
  lines.find(line => line.productId === productId);

function kindsOfChange(was, now) {
  if (!was || !now) {
    return [was ? 'removed' : 'added'];
  }
  return [
    was.qty !== now.qty && 'qty',
    was.priceP !== now.priceP && 'price',
  ].filter(Boolean);
}

function lineChanges(shown, actual) {
  const productIds = new Set([...shown, ...actual].map(line => line.productId));
  return [...productIds].flatMap(productId => {
    const was = lineOf(shown, productId) ?? null;
    const now = lineOf(actual, productId) ?? null;
    return kindsOfChange(was, now).map(kind => ({ kind, productId, was, now }));
  });
}

const IS_SAME = {
  address: (was, now) =>
    ADDRESS_ON_PARCEL.every(field => was[field] === now?.[field]),
  deliveryDay: (was, now) => was === now,
};

/**
 * How an order differs from what was `shown`, as `{kind, was, now}` with a line's `productId`. Both
 * are `{lines, address, deliveryDay}`, and a part that was not shown is not compared.
 */
export const changesSince = (shown, actual) => [
  ...(shown.lines ? lineChanges(shown.lines, actual.lines) : []),
  ...Object.keys(IS_SAME)
    .filter(kind => shown[kind] && !IS_SAME[kind](shown[kind], actual[kind]))
    .map(kind => ({ kind, was: shown[kind], now: actual[kind] })),
];

/** The parts of an order that are compared, and no more. */
export const comparedParts = ({ lines, address, deliveryDay }) => ({
  lines: lines.map(({ productId, qty, priceP }) => ({
    productId,
    qty,
    priceP,
  })),
  address: Object.fromEntries(
    ADDRESS_ON_PARCEL.map(field => [field, address[field]]),
  ),
  deliveryDay,
});
