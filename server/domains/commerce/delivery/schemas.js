import { DELIVERY_TYPES } from '../../../../rules/delivery.js';
import {
  array,
  boolean,
  count,
  day,
  enumOf,
  nullable,
  object,
  refusal,
  string,
  time,
} from '../../../platform/schemas.js';

export const option = object({
  type: enumOf(DELIVERY_TYPES),
  feeP: count,
  totalP: count,
  day: nullable(day),
});

export const offer = object({
  pincode: nullable(string),
  refusal: refusal({ pincode: string }),
  takesCash: boolean,
  options: array(option),
  groceryDay: nullable(day),
});

export const slot = object({ day, start: time, end: time, left: count });
