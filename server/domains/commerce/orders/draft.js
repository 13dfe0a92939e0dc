import {
  FREE_DELIVERY_FROM_P,
  hasStandardFee,
} from '../../../../rules/delivery.js';
import { Refusal } from '../../../../rules/index.js';
import { stateNamed } from '../../../../rules/states.js';
import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { ApiError, conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { postalPart } from '../../identity/index.js';
import { paymentInProgress } from '../../money/index.js';
import {
  getCart,
  orderInTheWay,
  refuseShortLines,
  replaceableOrders,
} from '../cart/index.js';
import { chosenDelivery, deliveryRefusal } from '../delivery/index.js';
import { refuseIfNotAsShown } from './asShown.js';
import { checkPayMethod } from './payment.js';

const MAX_WAITING_ORDERS = 3;

/** Why an order of these lines cannot go to an address, or null. Its tax depends on the state. */
export const addressRefusal = (ctx, { pincode, state }, lines) =>
  deliveryRefusal(ctx, pincode, lines) ??
  (stateNamed(state)
    ? null
    : new Refusal('addressNeedsState', 'Edit this address to give its state.'));

function checkAddress(ctx, { address, lines }) {
  const refusal = addressRefusal(ctx, found(address, 'address'), lines);
  if (refusal) {
    const details = { field: 'addressId', pincode: address.pincode };
    throw new ApiError(400, refusal.code, refusal.message, details);
  }
}

function checkGoods(ctx, cart) {
  if (cart.lines.length === 0) {
    throw conflict('cartEmpty', 'There is nothing in your cart to order.');
  }
  refuseShortLines(cart.lines);
}

function checkWaitingOrders(ctx, cart) {
  const waiting = cart.unpaidOrders.filter(order => !order.isReplaceable);
  if (waiting.length >= MAX_WAITING_ORDERS) {
    throw conflict(
      'tooManyUnpaidOrders',
      'Your earlier payments are still with the bank. Finish or cancel one first.',
    );
  }
  const inTheWay = waiting.length > 0 && orderInTheWay(ctx, cart);
  if (inTheWay) {
    throw paymentInProgress(inTheWay.pendingPaymentId);
  }
}

const reliesOnFreeDelivery = ({ type, totals }) =>
  hasStandardFee(type) &&
  !totals.memberPerk &&
  totals.subtotalP >= FREE_DELIVERY_FROM_P;

/** The order that a request would make now. It changes nothing, and throws whatever refuses the request. */
export async function draftOrder(ctx, request) {
  const cart = await getCart(ctx, request.userId, request);
  checkAddress(ctx, cart);
  checkGoods(ctx, cart);
  checkWaitingOrders(ctx, cart);
  const delivery = chosenDelivery(ctx, cart, request);
  const { totals } = delivery;
  const address = postalPart(cart.address);
  refuseIfNotAsShown(request, {
    ...totals,
    address,
    deliveryDay: delivery.day,
  });
  await checkPayMethod(ctx, cart, request);

  const createdAt = ctx.clock.now();
  const holdS = ctx.settings.ORDER_HOLD_MINUTES * MINUTE_S;
  return {
    id: newId(),
    request,
    address,
    delivery,
    totals,
    coupon: totals.coupon?.refusal ? null : totals.coupon,
    freeDeliveryMinimumP: reliesOnFreeDelivery(delivery)
      ? FREE_DELIVERY_FROM_P
      : 0,
    replaces: replaceableOrders(cart),
    createdAt,
    history:
      request.payMethod === 'cod'
        ? []
        : [{ status: 'awaitingPayment', at: createdAt }],
    holdUntil: addSeconds(createdAt, holdS),
  };
}
