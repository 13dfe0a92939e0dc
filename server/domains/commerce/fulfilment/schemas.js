import { MAX_CART_LINES, MAX_LINE_QTY } from '../../../../rules/cart.js';
import { RETURN_REASONS } from '../../../../rules/returns.js';
import { MAX_MESSAGE_LENGTH, parseMessage } from '../../../../rules/tickets.js';
import { parseField } from '../../../platform/errors.js';
import {
  array,
  boolean,
  clientRequestId,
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
import { invoiceSummarySchema } from '../invoices/index.js';
import { orderSchema } from '../orders/index.js';

export const reasonOf = request => parseField(request, 'reason', parseMessage);

const namedUnits = object({ productId: id, qty: integer(1, MAX_LINE_QTY) });

export const unitsSchema = {
  ...array(namedUnits, MAX_CART_LINES),
  minItems: 1,
};

export const cancelRequest = object(
  {},
  { lines: unitsSchema, clientRequestId },
);

export const returnRequest = object(
  { reason: text(MAX_MESSAGE_LENGTH) },
  {
    reasonCode: enumOf(RETURN_REASONS),
    lines: unitsSchema,
    refundP: integer(0, MAX_AMOUNT_P),
    refundToBank: boolean,
  },
);

const givenBack = {
  reason: string,
  lines: array(namedUnits),
  cashbackP: count,
  refundP: count,
};

const orderReturn = object({
  id: string,
  status: enumOf(['open', 'received', 'rejected']),
  ...givenBack,
  reasonCode: nullable(enumOf(RETURN_REASONS)),
  rejection: nullable(string),
  goodsP: count,
  couponP: count,
  deliveryFeeP: count,
  alreadyRefundedP: count,
  refundToBank: boolean,
  createdAt: time,
});

const orderedLine = orderSchema.properties.lines.items;

const line = object({
  ...orderedLine.properties,
  returnedQty: count,
  guaranteedQty: count,
});

const cancellation = object(
  {
    id: string,
    reason: nullable(string),
    lines: array(orderedLine),
    amountP: count,
    createdAt: time,
  },
  { refundP: count },
);

/** An order and its way to the door, with nothing of its payments. */
export const parcelSchema = object({
  ...orderSchema.properties,
  lines: array(line),
  courier: nullable(string),
  trackingNumber: nullable(string),
  deliveryFailure: nullable(string),
  isLate: boolean,
  isPartlyRefunded: boolean,
  needsRepacking: boolean,
  canCancel: boolean,
});

export const orderDetailSchema = object({
  ...parcelSchema.properties,
  couponMinimumP: count,
  freeDeliveryMinimumP: count,
  cancellations: array(cancellation),
  cancelledP: count,
  invoices: array(invoiceSummarySchema),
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
  canReturn: boolean,
  canRefundToBank: boolean,
  returnsCloseAt: nullable(time),
  asOf: time,
});

// The reason for a guarantee refund is staff's own note.
const { guaranteeRefunds, ...shownToShopper } = orderDetailSchema.properties;

export const ownOrder = object(shownToShopper);
