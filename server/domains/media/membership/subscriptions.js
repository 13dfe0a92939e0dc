import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { badField, conflict } from '../../../platform/errors.js';
import { setMemberUntil } from '../../identity/index.js';
import { recordPayment } from '../../money/index.js';

// An answer that was overtaken by a later one changes nothing.
const saveAnswer = ({ db }, userId, answer, askedAt) => db.run`
  insert into subscriptions as old
    (id, user_id, plan_id, price_p, expires_at, will_renew, manage_url, asked_at)
  values (${answer.id}, ${userId}, ${answer.planId}, ${answer.priceP}, ${answer.expiresAt},
    ${answer.willRenew}, ${answer.manageUrl}, ${askedAt})
  on conflict (id) do update set plan_id = excluded.plan_id, price_p = excluded.price_p,
    expires_at = excluded.expires_at, will_renew = excluded.will_renew,
    manage_url = excluded.manage_url, asked_at = excluded.asked_at
  where old.asked_at <= excluded.asked_at`;

// A subscription outlives a deleted account, whose books keep the charges made so far.
async function bookCharges(ctx, userId, charges) {
  const booked = await ctx.db.many`
    select gateway_ref from payment_outcomes
    where gateway_ref = any(${charges.map(({ id }) => id)}::text[]) and method = 'store'`;
  const isDue = ({ id, amountP }) =>
    amountP > 0 && !booked.some(({ gatewayRef }) => gatewayRef === id);
  for (const { id, amountP } of charges.filter(isDue)) {
    await recordPayment(ctx, {
      userId,
      key: id,
      purpose: 'membership',
      title: 'Potli membership',
      amountP,
      method: 'store',
      gatewayRef: id,
    });
  }
}

async function startFollowing({ db, jobs }, id) {
  const isNew = await db.run`
    update subscriptions set is_followed = true where id = ${id} and not is_followed`;
  if (isNew) {
    await jobs.enqueue('membership.follow', { id });
  }
}

const findSubscription = ({ db }, id) =>
  db.one`select * from subscriptions where id = ${id}`;

export const latestSubscription = ({ db }, userId) => db.one`
  select * from subscriptions where user_id = ${userId} order by expires_at desc limit 1`;

const applyAnswer = (ctx, userId, answer, askedAt) =>
  ctx.db.transactionFor(userId, async () => {
    await saveAnswer(ctx, userId, answer, askedAt);
    if ((await findSubscription(ctx, answer.id)).userId !== userId) {
      throw conflict(
        'receiptInUse',
        'That purchase belongs to another Potli account.',
      );
    }
    // The stores' testers and reviewers get the perks, but have paid nothing.
    await bookCharges(ctx, userId, answer.isSandbox ? [] : answer.charges);
    const { expiresAt } = await latestSubscription(ctx, userId);
    await setMemberUntil(ctx, userId, expiresAt);
    await startFollowing(ctx, answer.id);
  });

export async function redeemReceipt(ctx, userId, receipt) {
  const askedAt = ctx.clock.now();
  const answer = await ctx.providers.store.checkReceipt({ receipt });
  if (!answer) {
    throw badField(
      'receipt',
      'badReceipt',
      'The app store does not know that purchase.',
    );
  }
  await applyAnswer(ctx, userId, answer, askedAt);
}

export async function askStoreAgain(ctx, { id, userId }) {
  const askedAt = ctx.clock.now();
  const answer = await ctx.providers.store.getSubscription({ id });
  if (!answer) {
    await ctx.db
      .run`update subscriptions set will_renew = false where id = ${id}`;
    return;
  }
  await ctx.db.transactionFor(userId, async () => {
    // The account may have been deleted while the store was answering.
    if ((await findSubscription(ctx, id))?.userId === userId) {
      await applyAnswer(ctx, userId, answer, askedAt);
    }
  });
}

/** Daily and at expiry; then less and less often while the store retries a failed charge. */
function nextCheckAt({ expiresAt }, now) {
  const leftS = (expiresAt - now) / 1000;
  const waitS = leftS > 0 ? leftS : Math.max(-leftS, MINUTE_S);
  return addSeconds(now, Math.min(waitS, DAY_S));
}

/** The job that learns of renewals, cancellations and refunds, until the subscription is over. */
export async function followSubscription(ctx, { id }) {
  const known = await findSubscription(ctx, id);
  if (!known) {
    return null;
  }
  await askStoreAgain(ctx, known);
  const now = ctx.clock.now();
  const current = await ctx.db.one`
    update subscriptions set is_followed = will_renew or expires_at > ${now}
    where id = ${id} returning *`;
  return current.isFollowed ? { againAt: nextCheckAt(current, now) } : null;
}
