import { MINUTE_S } from '../../../../rules/time.js';
import { consumeAll, networkOf } from '../../../domains/identity/index.js';
import { badField } from '../../../platform/errors.js';
import { refundRateLimit } from '../../../platform/rateLimits.js';
import { findStaff } from './members.js';
import { isPassword } from './passwords.js';

const windowS = 15 * MINUTE_S;
// One address runs out well before the account does, so a lone stranger cannot lock its owner out.
const PAIR_LIMIT = { name: 'staffTries', max: 10, windowS };
const ADDRESS_LIMIT = { name: 'staffTriesByAddress', max: 200, windowS };
const ACCOUNT_LIMIT = { name: 'staffTriesByAccount', max: 50, windowS };

/** Gives the account. A try is counted first, so that many at once cannot pass the limit, and given back if right. */
export async function tryPassword(ctx, { email, password, address }) {
  const network = networkOf(address);
  const uses = [
    [PAIR_LIMIT, `${email} ${network}`],
    [ADDRESS_LIMIT, network],
    [ACCOUNT_LIMIT, email],
  ];
  await consumeAll(ctx, uses);
  const staff = await findStaff(ctx, email);
  if (!(await isPassword(password, staff?.passwordHash))) {
    throw badField(
      'password',
      'wrongPassword',
      'That e-mail and password do not match.',
    );
  }
  for (const [limit, subject] of uses) {
    await refundRateLimit(ctx, limit, subject);
  }
  return staff;
}
