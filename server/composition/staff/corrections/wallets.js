import {
  forfeitWallet,
  payOutWallet,
  planWithdrawal,
} from '../../../domains/money/index.js';
import { conflict, found } from '../../../platform/errors.js';
import { correct, readRecipient } from './correcting.js';

/** Deleted accounts whose wallet holds money, each with the `total` of them. */
export const listLeftWallets = ({ db }, limit) => db.many`
  select u.id, balance_p, deleted_at, count(*) over () as total
  from user_profiles u join wallet_balances w on w.user_id = u.id
  where deleted_at is not null and balance_p > 0 order by deleted_at limit ${limit}`;

async function deletedUserIn({ db }, { params }) {
  const user =
    await db.one`select id from user_profiles where id = ${params.id} and deleted_at is not null`;
  return found(user, 'deleted account').id;
}

/** `amountP` is the balance that staff were shown. */
function emptyWallet(ctx, request, { userId, action, to }, empty) {
  const { amountP } = request.body;
  const entry = {
    userId,
    action,
    subjectId: userId,
    subject: 'A deleted account',
    details: { amountP, ...(to && { to }) },
  };
  return correct(ctx, request, entry, async () => {
    const plan = await planWithdrawal(ctx, userId);
    if (plan.walletP !== amountP) {
      throw conflict(
        'alreadyPutRight',
        'This wallet’s balance has changed. Look at it again.',
      );
    }
    await empty(amountP, plan);
  });
}

export async function payOutLeftWallet(ctx, request) {
  const userId = await deletedUserIn(ctx, request);
  const { recipient, to } = await readRecipient(ctx, userId, request.body);
  return emptyWallet(
    ctx,
    request,
    { userId, action: 'wallet.paidOut', to },
    (amountP, { canPayOut, payingOutP }) => {
      if (!canPayOut) {
        throw conflict('noPayouts', 'This shop’s wallet may pay no cash out.');
      }
      if (payingOutP > 0) {
        throw conflict(
          'payingOut',
          'Other money is on its way out of this wallet. Wait until it lands.',
        );
      }
      return payOutWallet(ctx, { userId, amountP, recipient });
    },
  );
}

export async function forfeitLeftWallet(ctx, request) {
  const userId = await deletedUserIn(ctx, request);
  return emptyWallet(
    ctx,
    request,
    { userId, action: 'wallet.forfeited' },
    amountP => forfeitWallet(ctx, userId, amountP),
  );
}
