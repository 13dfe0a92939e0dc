import { linesIn } from '../../../../rules/cart.js';
import { listAddresses } from '../../identity/index.js';
import { cartView, getCart } from '../cart/index.js';
import { deliveryOptions, isServed, listSlots } from '../delivery/index.js';
import { unpaidOrRequested } from './queries.js';

const lastPlacedOrder = ({ db }, userId) => db.one`
  select address_id, pay_method, created_at from orders
  where user_id = ${userId} and placed_at is not null order by id desc limit 1`;

/** The last order's address, unless the default has been set or changed since. */
function likelyAddress(addresses, lastOrder) {
  const [byDefault] = addresses;
  const lastUsed = addresses.find(({ id }) => id === lastOrder?.addressId);
  return lastUsed && lastOrder.createdAt >= byDefault.savedAt
    ? lastUsed
    : byDefault;
}

export async function checkoutPage(ctx, userId, group) {
  const [wholeCart, addresses, lastOrder, unpaid] = await Promise.all([
    getCart(ctx, userId),
    listAddresses(ctx, userId),
    lastPlacedOrder(ctx, userId),
    unpaidOrRequested(ctx, userId),
  ]);
  const cart = cartView({
    ...wholeCart,
    lines: linesIn(wholeCart.lines, group),
  });
  const toReplace = unpaid.filter(order => !order.pendingPaymentId);
  return {
    cart,
    addresses: addresses.map(address => ({
      ...address,
      served: isServed(ctx, address.pincode),
    })),
    addressId: likelyAddress(addresses, lastOrder)?.id ?? null,
    lastPayMethod: lastOrder?.payMethod ?? null,
    deliveryOptions: deliveryOptions(ctx, cart),
    slots: await listSlots(
      ctx,
      toReplace.map(order => order.id),
    ),
    pendingPaymentId:
      unpaid.find(order => order.pendingPaymentId)?.pendingPaymentId ?? null,
  };
}
