import { DELIVERY_STEPS } from '../../../../rules/returns.js';
import {
  orderDetailSchema,
  parcelSchema,
} from '../../../domains/commerce/index.js';
import { array, enumOf, object, text } from '../../../platform/schemas.js';
import { actionSchema } from '../log/actions.js';
import { staffPayment } from '../payments/schemas.js';
import { shopperSchema } from '../shoppers.js';

export const MAX_TRACKING_LENGTH = 60;

export const trackingText = text(MAX_TRACKING_LENGTH, 0);
export const nextStatus = enumOf(DELIVERY_STEPS.slice(1));
export const shownStatus = enumOf(DELIVERY_STEPS);

export const staffOrder = object(
  {},
  {
    ...orderDetailSchema.properties,
    payments: array(staffPayment),
    shopper: shopperSchema,
    actions: array(actionSchema),
  },
);

export const listedOrder = object({
  ...parcelSchema.properties,
  shopper: shopperSchema,
});
