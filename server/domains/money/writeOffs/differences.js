import { conflict } from '../../../platform/errors.js';
import { postWriteOff } from './posting.js';

/**
 * Accepts the partner's figure, if the difference is still the one that staff were shown. A payment
 * that only the partner knows has no `userId`, and no place in the ledger.
 */
export async function writeOffDifference(
  ctx,
  { userId, paymentId, oursP, banksP },
) {
  const { db } = ctx;
  const wasListed = await db.run`
    delete from bank_differences where payment_id = ${paymentId} and ours_p = ${oursP} and banks_p = ${banksP}`;
  if (!wasListed) {
    throw conflict(
      'alreadyPutRight',
      'This difference has been cleared, or has changed. Look at it again.',
    );
  }
  await db.run`
    insert into written_off_differences as earlier (payment_id, off_p) values (${paymentId}, ${banksP - oursP})
    on conflict (payment_id) do update set off_p = earlier.off_p + excluded.off_p`;
  if (userId) {
    await postWriteOff(ctx, { userId, paymentId }, 'bank', oursP - banksP);
  }
}

/** Undoes the write-offs of payments on which the gateway has come to agree. `agreed` selects their ids. */
export async function takeBackWriteOffs(ctx, agreed) {
  const { db } = ctx;
  const needless = await db.many`
    select user_id, payment_id from written_off_differences join payments on id = payment_id
    where provider = 'gateway' and id in (${agreed})`;
  for (const about of needless) {
    await db.transactionFor(about.userId, async () => {
      const taken = await db.one`
        delete from written_off_differences where payment_id = ${about.paymentId} returning off_p`;
      if (taken) {
        await postWriteOff(ctx, about, 'bank', taken.offP);
      }
    });
  }
}
