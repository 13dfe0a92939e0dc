import { found } from '../../../platform/errors.js';
import { sendNotice } from '../../../platform/outbox.js';

const findLink = ({ db }, vpa) =>
  db.one`select * from bank_links where vpa = ${vpa} order by id desc limit 1`;

/** A job does the rest, so that two people who pay each other at once never wait for each other's lock. */
export async function tellPayeeLater(ctx, payment) {
  const { vpa, note } = payment.bankRequest.payee ?? {};
  if (vpa && (await findLink(ctx, vpa))) {
    await ctx.jobs.enqueue('transfers.tellPayee', {
      id: payment.id,
      payerVpa: payment.source.vpa,
      vpa,
      amountP: payment.amountP,
      note,
      upiRef: payment.gatewayRef,
      paidAt: ctx.clock.now(),
    });
  }
}

export async function tellPayee(ctx, paid) {
  const { db, providers } = ctx;
  const { id, payerVpa, vpa, amountP, note, upiRef } = paid;
  const link = await findLink(ctx, vpa);
  if (!link) {
    return;
  }
  const { userId } = link;
  const account = `${link.bankName} ${link.maskedAccount}`;
  const paidAt = new Date(paid.paidAt);
  // The bank's name for the payer, since anyone can type any name into a profile.
  const payer = await providers.upi.resolvePayee({
    customer: { id: userId },
    vpa: payerVpa,
  });
  const payerName = payer?.name ?? payerVpa;
  await db.transactionFor(userId, async () => {
    const isNews = await db.run`
      insert into received_transfers
        (user_id, id, payer_name, payer_vpa, account, vpa, amount_p, note, upi_ref, created_at)
      select id, ${id}, ${payerName}, ${payerVpa}, ${account}, ${vpa}, ${amountP}, ${note}, ${upiRef}, ${paidAt}
      from user_profiles where id = ${userId} and deleted_at is null
      on conflict do nothing`;
    if (isNews) {
      await sendNotice(ctx, {
        userId,
        code: 'moneyReceived',
        params: { amountP, payerName, account },
        about: { receivedId: id },
      });
    }
  });
}

export const getReceived = async ({ db }, userId, id) =>
  found(
    await db.one`select * from received_transfers where user_id = ${userId} and id = ${id}`,
    'transfer',
  );
