import { MAX_CART_LINES, MAX_LINE_QTY } from '../../../../rules/cart.js';
import { MAX_MESSAGE_LENGTH, parseMessage } from '../../../../rules/tickets.js';
import { parseField } from '../../../platform/errors.js';
import {
  array,
  boolean,
  count,
  enumOf,
  id,
  integer,
  MAX_AMOUNT_P,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { paymentSchema, refundSchema } from '../../money/index.js';
import { orderSchema } from '../orders/index.js';

export const reasonOf = request => parseField(request, 'reason', parseMessage);

const returnLine = object({ productId: id, qty: integer(1, MAX_LINE_QTY) });

export const returnRequest = object(
  { reason: text(MAX_MESSAGE_LENGTH) },
  {
    lines: { ...array(returnLine, MAX_CART_LINES), minItems: 1 },
    refundP: integer(0, MAX_AMOUNT_P),
  },
);

const givenBack = { reason: string, cashbackP: count, refundP: count };

const orderReturn = object({
  id: string,
  status: enumOf(['open', 'received', 'rejected']),
  ...givenBack,
  rejection: nullable(string),
  lines: array(returnLine),
  createdAt: time,
});

const line = object({
  ...orderSchema.properties.lines.items.properties,
  returnedQty: count,
});

export const orderDetailSchema = object({
  ...orderSchema.properties,
  lines: array(line),
  courier: nullable(string),
  trackingNumber: nullable(string),
  deliveryFailure: nullable(string),
  paymentId: nullable(string),
  payments: array(paymentSchema),
  refunds: array(refundSchema),
  returns: array(orderReturn),
  guaranteeRefunds: array(object(givenBack)),
  paidP: count,
  refundedP: count,
  refundableP: count,
  cashbackCreditedP: count,
  cashbackTakenBackP: count,
  cashbackOwedP: count,
  canCancel: boolean,
  canReturn: boolean,
  returnsCloseAt: nullable(time),
  asOf: time,
});

// The reason for a guarantee refund is staff's own note.
const { guaranteeRefunds, ...shownToShopper } = orderDetailSchema.properties;

export const ownOrder = object(shownToShopper);
