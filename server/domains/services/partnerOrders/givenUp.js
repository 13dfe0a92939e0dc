import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { sendNotice } from '../../../platform/outbox.js';
import { findNoticeTitle, postWriteOff } from '../../money/index.js';

/** The `failureReason` of an order that staff failed without its partner's answer. */
export const GIVEN_UP = 'givenUp';

const FOLLOWED_FOR_S = 30 * DAY_S;

/** To ask about an order is also to place it, so only one that the partner is known to have is followed. */
export const isStillFollowed = ({ clock }, order) =>
  order?.failureReason === GIVEN_UP &&
  order.isAcknowledged &&
  clock.now() < addSeconds(order.statusAt, FOLLOWED_FOR_S);

/** For a success that came after staff gave up. The shopper keeps the refund, and the shop bears the cost. */
export async function bookLateDelivery(ctx, { userId, id }, partnerRef = null) {
  const order = await ctx.db.one`
    update partner_orders set failure_reason = 'deliveredLate', partner_ref = ${partnerRef}
    where user_id = ${userId} and id = ${id} and failure_reason = ${GIVEN_UP}
    returning *`;
  if (order) {
    const { paymentId, amountP } = order;
    await postWriteOff(ctx, order, 'sales', amountP);
    await sendNotice(ctx, {
      userId,
      code: 'deliveredLate',
      params: { title: await findNoticeTitle(ctx, order), partnerRef },
      about: { paymentId },
    });
  }
}
