export { chosenDelivery, deliveryOffer, deliveryRefusal } from './options.js';
export {
  offer as deliveryOfferSchema,
  option as deliveryOptionSchema,
  slot as slotSchema,
} from './schemas.js';
export { listSlots, releaseSlotPlace, takeSlotPlace } from './slots.js';
export {
  changeZones,
  DEFAULT_ZONE_ID,
  deleteZone,
  listZones,
  saveZone,
  zoneOf,
} from './zones.js';
