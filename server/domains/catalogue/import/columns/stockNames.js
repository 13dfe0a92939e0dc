import { anyWord } from './names.js';
import { NOT_THE_PRESENT, PRIVATE } from './priceNames.js';

const COUNTS =
  /stock|inventory|quantity|\bqn?ty\b|^qty|qty$|on ?hand|स्टॉक|मात्रा|^(units|soh|available|availability|(closing )?balance|closing)( not editable)?$|units (available|left)/;
const BARE = /^((product|item|variant) ?)?(quantity|qn?ty|units|मात्रा)$/;
const OPENING = /^(opening|op)\b|^opening/;
const TO_SET = anyWord('new, your, counted, physical');

const NOT_ON_THE_SHELF =
  anyWord(`max*, low, reorder, alert, threshold, safety, notify, below, bound, limit, exported,
  value, amount, amt, rate, price, mrp, status, policy, track*, manage*, config, account, code, id, group, name,
  date, type, method, time, label, text, action, update, decimal, increments, cart, depends, yes,
  pending, reserved, committed, incoming, unavailable, blocked, bad, damaged, expired, transit, return*,
  sold, sale, sales, order*, inward*, outward*, out, issued, received,
  pack*, net, unit, size, per, case, box, carton, component, free`);

/**
 * `present` for a count of today's stock, `new` for one that is to replace it, `opening`, or `bare`
 * for a Quantity that may as well be the size of the pack. Nothing if it is none of these.
 */
export function stockKindOf(words) {
  if (
    !COUNTS.test(words) ||
    NOT_ON_THE_SHELF.test(words) ||
    PRIVATE.test(words) ||
    / in$/.test(words)
  ) {
    return undefined;
  }
  if (NOT_THE_PRESENT.test(words) || OPENING.test(words)) {
    return OPENING.test(words) ? 'opening' : undefined;
  }
  if (BARE.test(words)) {
    return 'bare';
  }
  return TO_SET.test(words) ? 'new' : 'present';
}
