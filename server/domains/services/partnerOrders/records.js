import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { sendNotice } from '../../../platform/outbox.js';
import { refundPayment } from '../../money/index.js';

const PRICE_HOLDS_S = 30 * MINUTE_S;

/** Records a partner's price, and moves no money. While it is unpaid, the same `quoteKey` gives the same purchase. */
export function createPurchase(
  { db, clock },
  { purpose },
  { userId, title, amountP, details, quoteKey = null },
) {
  const now = clock.now();
  const payBy = addSeconds(now, PRICE_HOLDS_S);
  return db.one`
    insert into purchases (user_id, id, purpose, title, amount_p, details, quote_key, pay_by, created_at, status_at)
    values (${userId}, ${newId()}, ${purpose}, ${title}, ${amountP},
      ${json(details)}, ${quoteKey}, ${payBy}, ${now}, ${now})
    on conflict (user_id, quote_key) where status = 'awaitingPayment' do update set pay_by = excluded.pay_by
    returning *`;
}

export const findPurchase = ({ db }, { purpose }, { userId, id }) =>
  db.one`select * from purchases where user_id = ${userId} and id = ${id} and purpose = ${purpose}`;

export const getPurchase = async (ctx, offer, key) =>
  found(await findPurchase(ctx, offer, key), offer.purpose);

/** Makes an obstacle to deleting an account: a purchase that its partner may yet refund. */
export const unanswered =
  ({ purpose }) =>
  ({ db }, userId) =>
    db.one`
  select id from purchases
  where user_id = ${userId} and purpose = ${purpose} and status in ('processing', 'cancelling') limit 1`;

/**
 * Takes a purchase from the status that it was read in to `status`, together with its `refund`
 * (`{amountP, reason}`) and its `notice`. Gives null, and does nothing, if it has moved meanwhile.
 */
export function movePurchase(
  ctx,
  purchase,
  { status, partnerRef = purchase.partnerRef, refund, notice },
) {
  const { userId, id, paymentId, title, amountP } = purchase;
  const refundP = refund?.amountP ?? 0;
  const now = ctx.clock.now();
  return ctx.db.transactionFor(userId, async () => {
    const moved = await ctx.db.one`
      update purchases set status = ${status}, status_at = ${now}, payment_id = ${paymentId},
        partner_ref = ${partnerRef}, refund_p = ${refundP}
      where user_id = ${userId} and id = ${id} and status = ${purchase.status}
      returning *`;
    if (!moved) {
      return null;
    }
    if (notice) {
      const params = { title, amountP, refundP, partnerRef };
      await sendNotice(ctx, {
        userId,
        code: notice,
        params,
        about: { paymentId },
      });
    }
    if (refundP > 0) {
      await refundPayment(ctx, { ...refund, userId, paymentId, key: status });
    }
    return moved;
  });
}

export async function forgetUnpaid({ db, clock }) {
  const dayAgo = addSeconds(clock.now(), -DAY_S);
  await db.run`
    delete from purchases b where status = 'awaitingPayment' and pay_by < ${dayAgo}
      and not exists (select from payment_outcomes p where (p.user_id, p.ref_id) = (b.user_id, b.id) and is_pending)`;
}
