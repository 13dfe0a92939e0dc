import { runHooks } from '../../../platform/modules.js';

/** Stores a chargeback. A verdict is final, whatever order the events come in. */
export const recordDispute = (
  ctx,
  payment,
  { disputeId, amountP, status, respondBy = null },
) =>
  ctx.db.transactionFor(payment.userId, async () => {
    const dispute = await ctx.db.one`
      insert into disputes as old (id, user_id, payment_id, amount_p, status, respond_by, created_at)
      values (${disputeId}, ${payment.userId}, ${payment.id}, ${amountP}, ${status}, ${respondBy}, ${ctx.clock.now()})
      on conflict (id) do update set status = excluded.status
      where old.status = 'open' and excluded.status <> 'open'
      returning *`;
    if (dispute) {
      await runHooks(ctx, 'disputeChanged', dispute);
    }
  });

export const listDisputesOf = ({ db }, { id }) =>
  db.many`select * from disputes where payment_id = ${id} order by created_at`;

/** What lost chargebacks have given the payer, less the refunds already set against that. */
export async function chargedBackP({ db }, { userId, paymentId }) {
  const { leftP } = await db.one`
    select (select coalesce(sum(amount_p), 0) from disputes where payment_id = ${paymentId} and status = 'lost')
      - (select coalesce(sum(amount_p - wallet_p), 0) from refunds
        where user_id = ${userId} and payment_id = ${paymentId} and by_chargeback) as left_p`;
  return leftP;
}

export const isDisputed = async (ctx, payment) =>
  (await listDisputesOf(ctx, payment)).some(({ status }) => status !== 'won');
