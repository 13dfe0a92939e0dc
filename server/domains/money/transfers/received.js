import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { cleanNote } from '../../../../rules/transfers.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { sendNotice } from '../../../platform/outbox.js';
import { rememberPayer } from './payees.js';

const BANK_EVENT_WAIT_S = MINUTE_S;

const findLink = ({ db }, vpa) =>
  db.one`select * from bank_links where vpa = ${vpa.toLowerCase()} order by id desc limit 1`;

/** Not every bank reports credits, so a payee who uses Potli is told anyway once its event is overdue. */
export async function expectCredit(ctx, payment) {
  const { vpa, note } = payment.bankRequest.payee ?? {};
  if (vpa && (await findLink(ctx, vpa))) {
    const paidAt = ctx.clock.now();
    const { gatewayRef: ref, amountP, source } = payment;
    await ctx.jobs.enqueue(
      'transfers.recordCredit',
      { ref, vpa, payer: { vpa: source.vpa }, amountP, note, paidAt },
      { at: addSeconds(paidAt, BANK_EVENT_WAIT_S) },
    );
  }
}

/** Money from the user's own linked account is no news either: its payment is in their history. */
const isNews = (
  { db },
  userId,
  { ref, payerVpa, amountP, createdAt },
) => db.one`
  select id from user_profiles where id = ${userId} and deleted_at is null
    and not exists (select from bank_links where user_id = ${userId} and vpa = ${payerVpa})
    and not exists (
      select from received_transfers where user_id = ${userId} and amount_p = ${amountP}
        and (upi_ref = ${ref} or (upi_ref is null and created_at = ${createdAt})))`;

/** Lists and announces money that reached a linked account, once however often it is reported. */
export async function recordCredit(
  ctx,
  { ref = null, vpa, payer, amountP, note, paidAt },
) {
  const link = await findLink(ctx, vpa);
  if (!link) {
    return;
  }
  const { userId } = link;
  const account = `${link.bankName} ${link.maskedAccount}`;
  const payerVpa = payer.vpa.toLowerCase();
  const createdAt = new Date(paidAt ?? ctx.clock.now());
  await ctx.db.transactionFor(userId, async () => {
    if (!(await isNews(ctx, userId, { ref, payerVpa, amountP, createdAt }))) {
      return;
    }
    const id = newId();
    const { name: payerName } = await rememberPayer(ctx, userId, {
      vpa: payerVpa,
      name: cleanNote(payer.name) || null,
    });
    await ctx.db.run`
      insert into received_transfers
        (user_id, id, payer_name, payer_vpa, account, vpa, amount_p, note, upi_ref, created_at)
      values (${userId}, ${id}, ${payerName}, ${payerVpa}, ${account}, ${link.vpa}, ${amountP},
        ${cleanNote(note) || null}, ${ref}, ${createdAt})`;
    await sendNotice(ctx, {
      userId,
      code: 'moneyReceived',
      params: { amountP, payerName, account },
      about: { receivedId: id },
    });
  });
}

export const getReceived = async ({ db }, userId, id) =>
  found(
    await db.one`select * from received_transfers where user_id = ${userId} and id = ${id}`,
    'transfer',
  );
