import { awaitsBank, isPaid } from '../../../../rules/paymentStanding.js';
import { addSeconds, MINUTE_S } from '../../../../rules/time.js';

const MOST_COMPARED = 20;

/** The latest payments of a transfer's amount to its payee, its own among them. */
export const listAlike = ({ db }, { userId, id }) => db.many`
  select p.id, p.ref_id, p.stage, p.history, p.created_at
  from transfers own,
    lateral (
      select user_id, id from transfers
      where (user_id, payee_vpa, amount_p) = (own.user_id, own.payee_vpa, own.amount_p)
      order by id desc limit ${MOST_COMPARED}) alike
    join payments p on (p.user_id, p.ref_id) = (alike.user_id, alike.id)
  where own.user_id = ${userId} and own.id = ${id}
  order by p.id desc`;

/** Of those, one that a transfer may repeat: still without the bank's answer, or sent within minutes of it. */
export function repeatAmong({ settings }, alike, transfer) {
  const since = addSeconds(
    transfer.createdAt,
    -settings.REPEAT_WARNING_MINUTES * MINUTE_S,
  );
  const others = alike.filter(({ refId }) => refId !== transfer.id);
  const payment =
    others.find(awaitsBank) ??
    others.find(other => isPaid(other) && other.createdAt > since);
  return (
    payment && {
      paymentId: payment.id,
      isPaid: isPaid(payment),
      createdAt: payment.createdAt,
    }
  );
}

const succeededLate = payment =>
  isPaid(payment) &&
  payment.history.some(step => step.stage !== 'pending' && !isPaid(step));

/** Whether `retry` was made while `first` stood as failed, and both have been paid. */
const areTwins = (first, retry) =>
  succeededLate(first) &&
  isPaid(retry) &&
  retry.id > first.id &&
  retry.createdAt <= new Date(first.history.at(-1).at);

export const isPaidTwice = (payment, alike) =>
  alike.some(other => areTwins(payment, other) || areTwins(other, payment));

/** Whether a payment that has just succeeded is the second half of a double one. */
export const isLateTwin = async (ctx, payment) =>
  isPaidTwice(
    payment,
    await listAlike(ctx, { userId: payment.userId, id: payment.refId }),
  );
