import { cartTotals } from '../../../../rules/cart.js';
import { DELIVERY_TYPES, deliveryDay } from '../../../../rules/delivery.js';
import { Refusal } from '../../../../rules/index.js';
import { badField } from '../../../platform/errors.js';
import { getSlot } from './slots.js';
import { zoneOf } from './zones.js';

const isServed = (ctx, pincode) =>
  zoneOf(ctx, pincode).isServed &&
  (ctx.settings.SERVED_PINCODES?.some(start => pincode.startsWith(start)) ??
    true);

/** Why these lines cannot go to a pincode, or null when they can. */
export function deliveryRefusal(ctx, pincode, lines) {
  const about = refusal => Object.assign(refusal, { pincode });
  if (!isServed(ctx, pincode)) {
    return about(
      new Refusal('pincodeNotServed', `We do not deliver to ${pincode} yet.`),
    );
  }
  if (!zoneOf(ctx, pincode).groceryDays && lines.some(line => line.isGrocery)) {
    const message = `We do not deliver groceries to ${pincode} yet.`;
    return about(new Refusal('groceriesNotServed', message));
  }
  return null;
}

const offers = (zone, type) =>
  type === 'standard' || zone.speeds.includes(type);

function optionFor({ clock, settings }, zone, cart, type) {
  const totals = cartTotals(cart.lines, cart.isMember, {
    coupon: cart.coupon,
    deliveryType: type,
    fastFeesP: {
      oneDay: settings.ONE_DAY_FEE_P,
      twoDay: settings.TWO_DAY_FEE_P,
    },
  });
  return {
    type,
    feeP: totals.deliveryFeeP,
    totalP: totals.totalP,
    day: type === 'slot' ? null : deliveryDay(type, totals, clock.now(), zone),
    totals,
  };
}

/** How a cart's `{lines, isMember, coupon}` can reach a pincode. Every date that a shopper sees comes from here. */
export function deliveryOffer(ctx, cart, pincode = null) {
  const zone = zoneOf(ctx, pincode);
  const hasGroceries = cart.lines.some(line => line.isGrocery);
  return {
    pincode,
    refusal: pincode && deliveryRefusal(ctx, pincode, cart.lines),
    takesCash: zone.takesCash,
    options: DELIVERY_TYPES.filter(type => offers(zone, type)).map(type =>
      optionFor(ctx, zone, cart, type),
    ),
    groceryDay:
      hasGroceries && zone.groceryDays
        ? deliveryDay('standard', { allGrocery: true }, ctx.clock.now(), zone)
        : null,
  };
}

/** The option that an order asks for, with its `totals` and a slot's `start` and `end`. */
export function chosenDelivery(ctx, cart, { deliveryType, slotStart }) {
  const { pincode } = cart.address;
  const zone = zoneOf(ctx, pincode);
  if (!offers(zone, deliveryType)) {
    throw badField(
      'deliveryType',
      'deliveryNotOffered',
      `That kind of delivery is not offered to ${pincode}.`,
    );
  }
  return {
    ...optionFor(ctx, zone, cart, deliveryType),
    ...(deliveryType === 'slot' && getSlot(ctx, pincode, slotStart)),
  };
}
