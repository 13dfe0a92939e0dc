import { formatRupees } from '@potli/rules';
import { unitsIn } from '@potli/rules/cart.js';
import { describePlace, formatGstRate, nameFields } from './productWords.js';
import { formatTime } from './time.js';
import { formatCount, joinFacts, ORDER_STATES, ROLES } from './words.js';

const fromTo = (name, oldP, newP) =>
  oldP !== newP &&
  `${name} from ${formatRupees(oldP)} to ${formatRupees(newP)}`;

function fateOfGoods({ restock, writeOff }) {
  if (writeOff) {
    return `${unitsIn(writeOff)} written off`;
  }
  return restock !== undefined && (restock ? 'Restocked' : 'Written off');
}

/** Each gives a label, then the facts to show under it. */
const WORDING = {
  'staff.added': ({ role }) => ['Added an account', ROLES[role]],
  'staff.removed': () => ['Removed an account'],
  'staff.roleChanged': ({ role }) => ['Changed a role', ROLES[role]],
  'staff.passwordChanged': () => ['Changed a password'],
  'staff.signedIn': ({ address }) => ['Signed in', `From ${address}`],
  'staff.passkeyAdded': ({ name }) => ['Added a passkey', name],
  'staff.passkeyRemoved': ({ name }) => ['Removed a passkey', name],
  'shopper.signedOut': () => ['Signed a phone out'],
  'shopper.reopened': ({ reason }) => ['Reopened a dormant account', reason],
  'shopper.restored': ({ reason }) => ['Restored an account', reason],
  'shopper.detached': ({ reason }) => [
    'Gave its number to a restored account',
    reason,
  ],
  'review.hidden': () => ['Hid a review'],
  'review.kept': () => ['Kept a review'],
  'ticket.answered': () => ['Replied'],
  'ticket.closed': () => ['Closed a ticket'],
  'order.advanced': ({ status, courier, trackingNumber }) => [
    `Marked ${ORDER_STATES[status][0].toLowerCase()}`,
    courier,
    trackingNumber,
  ],
  'order.linesCancelled': details => [
    'Cancelled items',
    details.reason,
    fateOfGoods(details),
  ],
  'order.deliveryFailed': details => [
    'Recorded a failed delivery',
    details.reason,
    fateOfGoods(details),
  ],
  'order.returnReceived': details => [
    'Received a return',
    fateOfGoods(details),
  ],
  'orders.exported': ({ count }) => ['Exported orders', formatCount(count)],
  'order.returnRejected': ({ reason }) => ['Rejected a return', reason],
  'order.refunded': details => [
    'Refunded under the guarantee',
    details.reason,
    fateOfGoods(details),
  ],
  'payment.refundRedirected': ({ to, reason }) => [
    'Sent a refund elsewhere',
    `To ${to}`,
    reason,
  ],
  'payment.purchaseFailed': ({ reason }) => ['Failed a stuck purchase', reason],
  'payment.chargebackAnswered': ({ answer, reason }) => [
    answer === 'accepted' ? 'Accepted a chargeback' : 'Contested a chargeback',
    reason,
  ],
  'payment.writtenOff': ({ oursP, banksP, reason }) => [
    'Wrote off a difference',
    fromTo('Our books', oursP, banksP),
    reason,
  ],
  'wallet.paidOut': ({ amountP, to, reason }) => [
    'Paid out a wallet',
    `${formatRupees(amountP)} to ${to}`,
    reason,
  ],
  'wallet.forfeited': ({ amountP, reason }) => [
    'Wrote off a wallet',
    formatRupees(amountP),
    reason,
  ],
  'month.exported': ({ name }) => ['Exported a month’s file', name],
  'product.added': () => ['Added a product'],
  'product.edited': ({ fields, status }) =>
    status
      ? [status === 'active' ? 'Put a product on sale' : 'Withdrew a product']
      : ['Edited a product', nameFields(fields)],
  'product.pictureMoved': () => ['Reordered pictures'],
  'product.repriced': ({ oldPriceP, priceP, oldMrpP, mrpP }) => [
    'Changed a price',
    fromTo('Price', oldPriceP, priceP),
    fromTo('MRP', oldMrpP, mrpP),
  ],
  'product.restocked': ({ change }) => [
    'Changed stock',
    `${formatCount(Math.abs(change))} ${change < 0 ? 'fewer' : 'more'}`,
  ],
  'product.pictureAdded': () => ['Added a picture'],
  'product.pictureRemoved': ({ image }) => ['Removed a picture', image],
  'product.dealCreated': ({ priceP, quantity, startsAt }) => [
    'Set up a deal',
    `${formatCount(quantity)} at ${formatRupees(priceP)} from ${formatTime(startsAt)}`,
  ],
  'product.dealEnded': ({ priceP }) => ['Ended a deal', formatRupees(priceP)],
  'catalogue.imported': ({ added, updated, skippedCount }) => [
    'Imported products',
    `${formatCount(added)} added`,
    `${formatCount(updated)} updated`,
    `${formatCount(skippedCount)} skipped`,
  ],
  'coupon.created': () => ['Made a coupon'],
  'coupon.ended': () => ['Ended a coupon'],
  'zone.saved': ({ pincodes }) => [
    'Saved a delivery zone',
    ...pincodes.slice(0, 5),
  ],
  'zone.removed': () => ['Removed a delivery zone'],
  'catalogue.edited': ({ count, hsn, gstRateBp, ...place }) => [
    `Changed ${formatCount(count)} products`,
    describePlace(place),
    hsn && `HSN ${hsn}`,
    formatGstRate(gstRateBp),
  ],
  'category.moved': ({ merge, ...place }) => [
    merge ? 'Moved a category' : 'Renamed a category',
    `To ${describePlace(place)}`,
  ],
  'category.placed': ({ position }) => [
    'Reordered a category',
    `To place ${position}`,
  ],
  'category.namedInHindi': ({ hindiName }) => [
    'Changed a Hindi name',
    hindiName,
  ],
  'category.pictured': () => ['Gave a category a picture'],
  'category.pictureRemoved': () => ['Removed a category’s picture'],
  'banner.saved': () => ['Saved a banner'],
  'banner.pictured': () => ['Gave a banner a picture'],
  'banner.removed': () => ['Removed a banner'],
  'synonym.saved': ({ meaning }) => ['Saved a synonym', meaning],
  'synonym.removed': ({ meaning }) => ['Removed a synonym', meaning],
  'catalogue.exported': () => ['Exported the catalogue'],
};

export function describeAction({ action, details, staffName }) {
  const [label, ...facts] = WORDING[action]?.(details) ?? [action];
  const refund =
    details.refundedP && `${formatRupees(details.refundedP)} refunded`;
  return {
    label,
    facts: joinFacts(refund, ...facts),
    who: staffName ?? 'Command line',
  };
}

/** An entry of the log, as `Timeline` takes it. */
export function actionEvent(entry) {
  const { label, facts, who } = describeAction(entry);
  return { label, note: joinFacts(who, facts), at: entry.at };
}
