import { cartLine, isShort } from '../../../../rules/cart.js';
import { parseGstin } from '../../../../rules/gstin.js';
import { parseField } from '../../../platform/errors.js';
import { listAddresses } from '../../identity/index.js';
import { cartView, getCart, replaceableOrders } from '../cart/index.js';
import { listSlots } from '../delivery/index.js';
import { cashRefusals } from './cash.js';
import { addressRefusal } from './draft.js';
import { readBuyNow } from './request.js';
import { gstIn } from './tax.js';

const lastPlacedOrder = ({ db }, userId) => db.one`
  select pay_method, buyer_gstin, buyer_name from orders
  where user_id = ${userId} and placed_at is not null order by id desc limit 1`;

const whatIsLeftOf = lines =>
  lines
    .filter(line => line.product.stock > 0)
    .map(line => ({
      ...line,
      ...cartLine(line.product, Math.min(line.qty, line.product.stock)),
    }));

export async function checkoutPage(ctx, userId, query) {
  const buyerGstin =
    query.buyerGstin && parseField(query, 'buyerGstin', parseGstin);
  const buyNow = query.productId && (await readBuyNow(ctx, userId, query));
  const [wanted, addresses, lastOrder] = await Promise.all([
    getCart(ctx, userId, { group: query.group, buyNow }),
    listAddresses(ctx, userId),
    lastPlacedOrder(ctx, userId),
  ]);
  const address =
    addresses.find(({ id }) => id === query.addressId) ?? addresses[0];
  const lines = query.whatIsLeft ? whatIsLeftOf(wanted.lines) : wanted.lines;
  const cart = cartView(ctx, { ...wanted, address, lines });
  const replacedIds = replaceableOrders(cart).map(order => order.id);
  const [cashRefusalAt, slots] = await Promise.all([
    cashRefusals(ctx, cart),
    listSlots(ctx, address?.pincode, replacedIds),
  ]);
  return {
    cart,
    shortLines: wanted.lines.filter(isShort),
    addresses: addresses.map(each => {
      const refusal = addressRefusal(ctx, each, lines);
      return { ...each, served: !refusal, refusal };
    }),
    addressId: address?.id ?? null,
    lastPayMethod: lastOrder?.payMethod ?? null,
    lastBuyer: lastOrder?.buyerGstin ? lastOrder : null,
    deliveryOptions: cart.delivery.options.map(option => ({
      ...option,
      gstP: gstIn(ctx, option.totals, { buyerGstin, address }),
      coupon: option.totals.coupon,
      cashRefusal: cashRefusalAt(option.totalP),
    })),
    slots,
    pendingPaymentId:
      cart.unpaidOrders.find(order => order.pendingPaymentId)
        ?.pendingPaymentId ?? null,
  };
}
