import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { listPaymentsFor, paymentView } from '../payments/index.js';
import { resolvePayee } from './payees.js';

export const getTransfer = async ({ db }, userId, id) =>
  found(
    await db.one`select * from transfers where user_id = ${userId} and id = ${id}`,
    'transfer',
  );

function transferView(transfer, attempts) {
  const payment =
    attempts.find(({ stage }) => stage === 'paid') ?? attempts.at(-1);
  return {
    ...transfer,
    payerId: transfer.userId,
    status: payment ? paymentView(payment).status : 'awaitingPayment',
    upiRef: payment?.gatewayRef ?? null,
    paymentId: payment?.id ?? null,
  };
}

/** The same amount to the same payee: sent minutes ago, or still without the bank's answer. */
function findRepeated({ db, clock, settings }, { userId, payeeVpa, amountP }) {
  const since = addSeconds(
    clock.now(),
    -settings.REPEAT_WARNING_MINUTES * MINUTE_S,
  );
  return db.one`
    select p.id as payment_id, p.stage = 'paid' as is_paid, p.created_at
    from (
      select * from payments
      where user_id = ${userId} and purpose = 'transfer' and created_at > ${since} and stage = 'paid'
      union all
      select * from payments where user_id = ${userId} and stage in ('pending', 'timedOut')
    ) p
    where p.amount_p = ${amountP} and p.bank_request #>> '{payee,vpa}' = ${payeeVpa}
    order by is_paid, p.id desc limit 1`;
}

/** Moves no money: the transfer is then paid with the purpose `transfer`. */
export async function createTransfer(
  ctx,
  userId,
  { payeeVpa, amountP, note, qrText },
) {
  const { vpa, name } = await resolvePayee(ctx, userId, { vpa: payeeVpa });
  const now = ctx.clock.now();
  const transfer = await ctx.db.one`
    insert into transfers (user_id, id, payee_vpa, payee_name, amount_p, note, qr_text, created_at)
    values (${userId}, ${newId()}, ${vpa}, ${name}, ${amountP}, ${note}, ${qrText}, ${now})
    returning *`;
  return {
    ...transferView(transfer, []),
    repeats: await findRepeated(ctx, transfer),
  };
}

export async function readTransfer(ctx, userId, id) {
  const [transfer, attempts] = await Promise.all([
    getTransfer(ctx, userId, id),
    listPaymentsFor(ctx, { userId, refId: id }),
  ]);
  return transferView(transfer, attempts);
}
