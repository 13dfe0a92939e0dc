import { anyWord } from './names.js';
import { NOT_THE_PRESENT, PRIVATE, REVISED } from './priceNames.js';

const COUNTS =
  /stock|inventory|quantity|\b(qn?ty|stk|qoh)\b|^qty|qty$|on ?hand|स्टॉक|मात्रा|^(units|soh|left|remaining|available|availability|(closing |cl )?bal(ance)?|closing)( not editable)?$|units (available|left)/;
const BARE = /^((product|item|variant) ?)?(quantity|qn?ty|units|मात्रा)$/;
const OPENING = /^(opening|op)\b|^opening/;
const TO_SET = anyWord('your, counted, physical');
const OF_A_CHANGE = anyWord(
  'adjust*, change, add, added, deduct*, delta, diff*, variance',
);

/** Words for goods that came or went. */
export const MOVED =
  anyWord(`inward*, outward*, received, receipts?, issue[ds]?, sold, dispatch*, shipped, delivered,
  billed, consumed, (?<!. )(in|out) (qty|quantity), (qty|quantity|stock) (in|out)$`);

const NOT_ON_THE_SHELF =
  anyWord(`max*, low, reorder, alert, threshold, safety, notify, below, bound, limit, exported,
  value, amount, amt, rate, price, mrp, status, policy, track*, manage*, config, account, code, id, group, name,
  maintain, stockable, restock*, moq, old, uom, shipping, included,
  date, type, method, time, label, text, action, update, decimal, increments, cart, depends, yes,
  pending, reserved, committed, incoming, unavailable, blocked, bad, damaged, expired, transit, return*,
  unsellable, inbound, days, age, ageing, lead, required, scheme, sale, sales, order*, out,
  pack*, net, unit, size, per, case, box, carton, component, free`);

/**
 * `present` for a count of today's stock, `new` for one that is to replace it, `opening`, `change`, or
 * `bare` for a Quantity that may as well be the size of the pack. Nothing if it is none of these.
 */
export function stockKindOf(words) {
  if (
    !COUNTS.test(words) ||
    NOT_ON_THE_SHELF.test(words) ||
    MOVED.test(words) ||
    PRIVATE.test(words) ||
    / in$/.test(words)
  ) {
    return undefined;
  }
  if (NOT_THE_PRESENT.test(words) || OPENING.test(words)) {
    return OPENING.test(words) ? 'opening' : undefined;
  }
  if (OF_A_CHANGE.test(words)) {
    return 'change';
  }
  if (BARE.test(words)) {
    return 'bare';
  }
  return TO_SET.test(words) || REVISED.test(words) ? 'new' : 'present';
}
