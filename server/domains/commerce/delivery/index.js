export { chosenDelivery, deliveryOptions, isServed } from './options.js';
export {
  option as deliveryOptionSchema,
  slot as slotSchema,
} from './schemas.js';
export { listSlots, releaseSlotPlace, takeSlotPlace } from './slots.js';
