import { DELIVERY_TYPES } from '../../../../rules/delivery.js';
import {
  count,
  day,
  enumOf,
  nullable,
  object,
  time,
} from '../../../platform/schemas.js';

export const option = object({
  type: enumOf(DELIVERY_TYPES),
  feeP: count,
  day: nullable(day),
});

export const slot = object({ day, start: time, end: time, left: count });
