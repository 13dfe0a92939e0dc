import { DAY_S, MINUTE_S } from '../../../../../rules/time.js';
import { conflict } from '../../../../platform/errors.js';
import { runHooks } from '../../../../platform/modules.js';
import { sendMail } from '../../../../platform/outbox.js';
import { consumeRateLimit } from '../../../../platform/rateLimits.js';
import { issueCode } from '../codes.js';
import { issuePass, readPass } from '../passes.js';
import { findUserByPhone, isDormant } from '../users.js';

const RECOVERY = { use: 'recovery', lifeS: 30 * MINUTE_S };
const MAIL_LIMIT = { name: 'recoveryMails', max: 5, windowS: DAY_S };

export const proofNotOffered = () =>
  conflict('proofNotOffered', 'This account cannot be opened that way.');

/** The refusal holds nothing of the owner: only the kinds of proof, and a pass that stands for the SMS code. */
export async function refuseIfDormant(ctx, user) {
  if (await isDormant(ctx, user)) {
    const proofs = [
      user.email && 'email',
      ...(await runHooks(ctx, 'ownershipProof', user.id)),
    ];
    throw conflict(
      'accountDormant',
      'This number’s account has not been used for a long time. Show that it is yours, or start a new one.',
      {
        recoveryToken: issuePass(ctx, RECOVERY, user.phone),
        proofs: proofs.filter(Boolean),
      },
    );
  }
}

/** The account that a recovery token is for. The token lapses as soon as anyone gets in, or starts afresh. */
export async function dormantUserOf(ctx, { recoveryToken }) {
  const phone = readPass(ctx, RECOVERY, recoveryToken);
  const user = phone && (await findUserByPhone(ctx, phone));
  if (!user || !(await isDormant(ctx, user))) {
    throw conflict(
      'recoveryExpired',
      'That took too long. Start again with a new code.',
    );
  }
  return user;
}

export async function mailRecoveryCode(ctx, { id, email, language }) {
  if (!email) {
    throw proofNotOffered();
  }
  await consumeRateLimit(ctx, MAIL_LIMIT, id);
  const t = ctx.wordingIn(language);
  await sendMail(ctx, {
    to: email,
    subject: t('recoveryMail.subject'),
    text: t('recoveryMail.text', { code: await issueCode(ctx, id) }),
  });
}
