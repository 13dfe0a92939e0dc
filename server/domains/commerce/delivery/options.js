import {
  DELIVERY_TYPES,
  deliveryDay,
  deliveryFee,
} from '../../../../rules/delivery.js';
import { getSlot } from './slots.js';

export const isServed = ({ settings }, pincode) =>
  settings.SERVED_PINCODES?.some(prefix => pincode.startsWith(prefix)) ?? true;

function optionFor({ clock, settings }, type, totals) {
  const fastFeesP = {
    oneDay: settings.ONE_DAY_FEE_P,
    twoDay: settings.TWO_DAY_FEE_P,
  };
  return {
    type,
    feeP: deliveryFee(type, totals, fastFeesP),
    day: type === 'slot' ? null : deliveryDay(type, totals, clock.now()),
  };
}

/** Each way to deliver goods with these `cartTotals`, as `{type, feeP, day}`. */
export const deliveryOptions = (ctx, totals) =>
  DELIVERY_TYPES.map(type => optionFor(ctx, type, totals));

/** The option that an order asks for, with a slot's `start` and `end`. */
export const chosenDelivery = (ctx, { deliveryType, slotStart }, totals) => ({
  ...optionFor(ctx, deliveryType, totals),
  ...(deliveryType === 'slot' && getSlot(ctx, slotStart)),
});
