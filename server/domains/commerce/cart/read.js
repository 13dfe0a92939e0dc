import { cartLine, cartTotals } from '../../../../rules/cart.js';
import { sumOf } from '../../../../rules/money.js';
import { methodsFor } from '../../../../rules/payMethods.js';
import { found } from '../../../platform/errors.js';
import { productsByIds } from '../../catalogue/index.js';

/** The stored lines, and `ownHolds`: the lines of the unpaid orders that the next order will replace. */
export async function storedCart({ db, clock }, userId) {
  const cart = await db.one`
    select user_profiles.id as user_id, coalesce(lines, '[]') as lines, coalesce(version, 0) as version,
      is_member_at(member_until, ${clock.now()}) as is_member,
      (select json_agg((
         select json_agg(json_build_object('productId', product_id, 'dealId', deal_id, 'qty', qty))
         from order_lines l where (l.user_id, l.order_id) = (o.user_id, o.id)))
       from orders o where unpaid_by = user_profiles.id and not exists (
         select from payment_outcomes p where (p.user_id, p.ref_id) = (o.user_id, o.id) and is_pending)
      ) as own_holds
    from user_profiles left join carts on carts.user_id = user_profiles.id where user_profiles.id = ${userId}`;
  return { ...found(cart, 'account'), ownHolds: cart.ownHolds?.flat() ?? [] };
}

/** The product as it will be once the shopper's own unpaid order has given back what it holds. */
function withoutOwnHolds({ clock }, product, { ownHolds, isMember }) {
  const holds = ownHolds.filter(hold => hold.productId === product.id);
  const stock = product.stock + sumOf(holds, hold => hold.qty);
  const { deal } = product;
  const claimed = sumOf(holds, hold =>
    hold.dealId === deal?.id ? hold.qty : 0,
  );
  if (claimed === 0) {
    return { ...product, stock };
  }
  const applies = isMember || new Date(deal.startsAt) <= clock.now();
  return {
    ...product,
    stock,
    priceP: applies ? deal.priceP : product.priceP,
    deal: {
      ...deal,
      applies,
      left: deal.left + claimed,
      leftForYou: deal.leftForYou + claimed,
    },
  };
}

/** Prices `cart.lines` as they stand now. Lines of unknown products are left out. */
export async function priceCart(ctx, cart) {
  const stored = new Map(cart.lines.map(line => [line.productId, line]));
  const products = await productsByIds(ctx, {
    userId: cart.userId,
    ids: [...stored.keys()],
  });
  const lines = products.map(product => {
    const { qty, addedAtP } = stored.get(product.id);
    const line = cartLine(withoutOwnHolds(ctx, product, cart), qty);
    return { ...line, addedAtP: addedAtP ?? line.priceP };
  });
  return { ...cart, lines };
}

export const getCart = async (ctx, userId) =>
  priceCart(ctx, await storedCart(ctx, userId));

export function cartView(cart) {
  const totals = cartTotals(cart.lines, cart.isMember);
  return { ...cart, ...totals, payMethods: methodsFor(totals.totalP) };
}
