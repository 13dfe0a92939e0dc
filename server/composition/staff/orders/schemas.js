import {
  orderDetailSchema,
  orderSchema,
} from '../../../domains/commerce/index.js';
import { array, object } from '../../../platform/schemas.js';
import { actionSchema } from '../log/actions.js';
import { staffPayment } from '../payments/schemas.js';
import { shopperSchema } from '../shoppers.js';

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
  ...orderSchema.properties,
  shopper: shopperSchema,
});
