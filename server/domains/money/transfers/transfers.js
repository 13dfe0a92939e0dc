import { isPaid } from '../../../../rules/paymentStanding.js';
import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { checkOrigin } from '../../../../rules/transfers.js';
import { found, parseField } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { listPaymentsFor, paymentView } from '../payments/index.js';
import { isPaidTwice, listAlike, repeatAmong } from './alike.js';
import { resolvePayee } from './payees.js';

const UNPAID_KEPT_DAYS = 30;

export const getTransfer = async ({ db }, userId, id) =>
  found(
    await db.one`select * from transfers where user_id = ${userId} and id = ${id}`,
    'transfer',
  );

async function transferView(ctx, transfer, attempts) {
  const alike = await listAlike(ctx, transfer);
  const payment = attempts.find(isPaid) ?? attempts.at(-1);
  return {
    ...transfer,
    payerId: transfer.userId,
    status: payment ? paymentView(payment).status : 'awaitingPayment',
    upiRef: payment?.gatewayRef ?? null,
    paymentId: payment?.id ?? null,
    repeats: repeatAmong(ctx, alike, transfer),
    isPaidTwice: Boolean(payment && isPaidTwice(payment, alike)),
  };
}

/** Moves no money: the transfer is then paid with the purpose `transfer`. */
export async function createTransfer(ctx, userId, request) {
  const { payeeVpa, amountP, note, qrText, via } = request;
  const payee = await resolvePayee(ctx, userId, { vpa: payeeVpa });
  parseField(request, via === 'link' ? 'via' : 'amountP', () =>
    checkOrigin(request, payee),
  );
  const { vpa, name, isShop } = payee;
  const now = ctx.clock.now();
  const transfer = await ctx.db.one`
    insert into transfers (user_id, id, payee_vpa, payee_name, amount_p, note, qr_text, via, is_to_shop, created_at)
    values (${userId}, ${newId()}, ${vpa}, ${name}, ${amountP}, ${note}, ${qrText}, ${via}, ${isShop}, ${now})
    returning *`;
  return transferView(ctx, transfer, []);
}

export async function readTransfer(ctx, userId, id) {
  const [transfer, attempts] = await Promise.all([
    getTransfer(ctx, userId, id),
    listPaymentsFor(ctx, { userId, refId: id }),
  ]);
  return transferView(ctx, transfer, attempts);
}

/** Starts where its last run ended, so that the day's work does not grow with the transfers that were paid. */
export async function forgetUnpaid({ db, clock }, { from = '-infinity' }) {
  const until = addSeconds(clock.now(), -UNPAID_KEPT_DAYS * DAY_S);
  await db.run`
    delete from transfers t
    where created_at between ${from}::text::timestamptz and ${until}
      and not exists (select from payments p where (p.user_id, p.ref_id) = (t.user_id, t.id))`;
  return { payload: { from: until } };
}
