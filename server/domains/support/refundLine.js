import { json } from '../../platform/database/index.js';
import { getUser } from '../identity/index.js';

/** Says so in the order's ticket: the newest claim that is still open, if there is one. It is not a reply. */
export async function noteGuaranteeRefund(ctx, { userId, orderId, refundP }) {
  if (refundP === 0) {
    return;
  }
  const at = ctx.clock.now();
  const t = ctx.wordingIn((await getUser(ctx, userId)).language);
  const text = t('ticket.refunded', { refundP });
  await ctx.db.run`
    update tickets set updated_at = ${at},
      messages = messages || ${json([{ from: 'support', text, refundP, at }])}
    where id = (
      select id from tickets where order_id = ${orderId}
      order by status = 'closed', claim is null, id desc limit 1)`;
}
