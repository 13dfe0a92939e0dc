import { conflict } from '../../../platform/errors.js';
import { isLateTwin } from './alike.js';
import { rememberPayee } from './payees.js';
import { tellPayeeLater } from './received.js';
import { getTransfer } from './transfers.js';

const paysItself = ({ db }, { userId, bankLinkId = null }, vpa) => db.one`
  select id from bank_links
  where user_id = ${userId} and vpa = ${vpa} and coalesce(id = ${bankLinkId}, is_primary)`;

export const transfer = {
  async owed(ctx, request) {
    const { amountP, payeeName, payeeVpa, note, qrText } = await getTransfer(
      ctx,
      request.userId,
      request.refId,
    );
    if (await paysItself(ctx, request, payeeVpa)) {
      throw conflict(
        'sameAccount',
        'This is the UPI ID of the account that you are paying from.',
      );
    }
    return {
      amountP,
      title: payeeName,
      payee: { vpa: payeeVpa, note, qrText },
    };
  },
  async onSuccess(ctx, payment) {
    await rememberPayee(ctx, payment);
    await tellPayeeLater(ctx, payment);
    return (await isLateTwin(ctx, payment)) ? { notice: 'paidTwice' } : null;
  },
};
