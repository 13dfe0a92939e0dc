import { formatRupees, Refusal } from '../../../../rules/index.js';
import { accountsOfNumber } from '../../identity/index.js';
import { zoneOf } from '../delivery/index.js';

const cashOnItsWay = (ctx, shopper) => ctx.db.one`
  select count(*) as orders, coalesce(sum(total_p), 0) as due_p from orders
  where user_id = any(${accountsOfNumber(ctx, shopper)})
    and pay_method = 'cod' and status in ('placed', 'packed', 'shipped', 'outForDelivery')`;

/**
 * Gives `refusalAt(totalP)`: why this `{userId, phone, address}` cannot pay that in cash, or null.
 * A cash order takes stock and a slot for nothing, so a mobile number may have only so many on their way.
 */
export async function cashRefusals(ctx, shopper) {
  const { CASH_ORDERS_PER_NUMBER: max, CASH_PER_NUMBER_P: maxP } = ctx.settings;
  const { pincode } = shopper.address ?? {};
  const { orders, dueP } = await cashOnItsWay(ctx, shopper);
  return function refusalAt(totalP) {
    if (!zoneOf(ctx, pincode).takesCash) {
      const message = 'Cash on delivery is not offered at this address.';
      return new Refusal('codNotOffered', message);
    }
    if (orders >= max) {
      const message = `You can have ${max} cash orders on their way. Pay for this one online.`;
      return Object.assign(new Refusal('tooManyCashOrders', message), { max });
    }
    if (dueP + totalP > maxP) {
      const message = `Cash orders on their way can come to ${formatRupees(maxP)} together. Pay for this one online.`;
      return Object.assign(new Refusal('tooMuchCashDue', message), { maxP });
    }
    return null;
  };
}
