import { formatAddress } from '../../../../rules/address.js';
import { formatRupees } from '../../../../rules/index.js';
import { changesSince, comparedParts } from '../../../../rules/orderChanges.js';
import { conflict } from '../../../platform/errors.js';

const SENTENCES = {
  added: (_change, title) => `${title} has been added.`,
  removed: () => 'An item is no longer in the cart.',
  qty: ({ was, now }, title) =>
    `There are now ${now.qty} of ${title}, not ${was.qty}.`,
  price: ({ was, now }, title) =>
    `${title} is now ${formatRupees(now.priceP)}, not ${formatRupees(was.priceP)}.`,
  address: ({ now }) =>
    `The address is now ${now.name}, ${formatAddress(now)}.`,
  deliveryDay: ({ was, now }) => `It would arrive on ${now}, not ${was}.`,
};

function describe(change, lines) {
  const line = lines.find(({ productId }) => productId === change.productId);
  return SENTENCES[change.kind](change, line?.product.title);
}

/** Compares the request's `totalP`, and whatever else it says was `shown`, with the `order` that it would make. */
export function refuseIfNotAsShown({ totalP: shownP, shown = {} }, order) {
  const { totalP, lines, coupon } = order;
  const changes = changesSince(shown, comparedParts(order));
  if (shownP === totalP && changes.length === 0) {
    return;
  }
  const isNewTotal = shownP !== totalP;
  const sentences = [
    ...changes.map(change => describe(change, lines)),
    isNewTotal && coupon?.refusal?.message,
    isNewTotal && `Your total is now ${formatRupees(totalP)}.`,
    'Nothing has been charged.',
  ];
  throw conflict(
    isNewTotal ? 'totalChanged' : 'orderChanged',
    sentences.filter(Boolean).join(' '),
    { totalP, changes },
  );
}
