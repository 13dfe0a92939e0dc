import { conflict } from '../../../platform/errors.js';
import { isLateTwin } from './alike.js';
import { rememberPayee } from './payees.js';
import { expectCredit } from './received.js';
import { getTransfer } from './transfers.js';

const findOwnLink = ({ db }, { userId, bankLinkId = null }, vpa) => db.one`
  select coalesce(id = ${bankLinkId}, is_primary) as is_paying
  from bank_links where user_id = ${userId} and vpa = ${vpa}`;

/** Holds only what sets a transfer apart from a typed or scanned one to a person. */
const subjectOf = (via, isToShop) => ({
  ...(isToShop && { isShop: true }),
  ...(['gallery', 'link', 'self'].includes(via) && { via }),
});

export const transfer = {
  async owed(ctx, request) {
    const saved = await getTransfer(ctx, request.userId, request.refId);
    const { amountP, payeeName, payeeVpa, note, qrText } = saved;
    const ownLink = await findOwnLink(ctx, request, payeeVpa);
    if (ownLink?.isPaying) {
      throw conflict(
        'sameAccount',
        'This is the UPI ID of the account that you are paying from.',
      );
    }
    const via = ownLink ? 'self' : saved.via;
    return {
      amountP,
      title: payeeName,
      subject: subjectOf(via, saved.isToShop),
      payee: { vpa: payeeVpa, note, qrText },
      via,
    };
  },
  async onSuccess(ctx, payment) {
    if (payment.subject.via !== 'self') {
      await rememberPayee(ctx, payment);
      await expectCredit(ctx, payment);
    }
    return (await isLateTwin(ctx, payment)) ? { notice: 'paidTwice' } : null;
  },
};
