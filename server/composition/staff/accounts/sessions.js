import { randomBytes } from 'node:crypto';
import { addSeconds, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { badField } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { sign } from '../../../platform/signing.js';
import { recordAction } from '../log/actions.js';
import { findStaff } from './members.js';
import { isPassword } from './passwords.js';

const windowS = 15 * MINUTE_S;
// One address runs out well before the account does, so a lone stranger cannot lock its owner out.
const PAIR_LIMIT = { name: 'staffTries', max: 10, windowS };
const ADDRESS_LIMIT = { name: 'staffTriesByAddress', max: 200, windowS };
const ACCOUNT_LIMIT = { name: 'staffTriesByAccount', max: 50, windowS };

const hashToken = ({ settings }, token) =>
  sign(settings.SIGNING_SECRET, 'staffToken', token);

export async function signIn(ctx, { email, password, address }) {
  const { db, clock, settings } = ctx;
  await consumeRateLimit(ctx, PAIR_LIMIT, `${email} ${address}`);
  await consumeRateLimit(ctx, ADDRESS_LIMIT, address);
  await consumeRateLimit(ctx, ACCOUNT_LIMIT, email);
  const staff = await findStaff(ctx, email);
  if (!(await isPassword(password, staff?.passwordHash))) {
    throw badField(
      'password',
      'wrongPassword',
      'That e-mail and password do not match.',
    );
  }
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashToken(ctx, token);
  const lifeS = settings.STAFF_SIGN_IN_HOURS * HOUR_S;
  const expiresAt = addSeconds(clock.now(), lifeS);
  await db.transaction(async () => {
    await db.run`
      insert into staff_sessions (token_hash, staff_id, password_hash, expires_at)
      values (${tokenHash}, ${staff.id}, ${staff.passwordHash}, ${expiresAt})`;
    await recordAction(ctx, staff, {
      action: 'staff.signedIn',
      subjectId: staff.id,
      subject: email,
      details: { address },
    });
  });
  return { token, expiresAt, staff };
}

export function findSignedIn(ctx, token) {
  const tokenHash = hashToken(ctx, token);
  return ctx.db.one`
    select s.id, s.email, s.name, s.role, i.token_hash
    from staff_sessions i join staff s on (s.id, s.password_hash) = (i.staff_id, i.password_hash)
    where i.token_hash = ${tokenHash} and i.expires_at > ${ctx.clock.now()}`;
}

export const signOut = ({ db }, { tokenHash }) =>
  db.run`delete from staff_sessions where token_hash = ${tokenHash}`;

export async function forgetExpiredSessions({ db, clock }) {
  await db.run`delete from staff_sessions where expires_at <= ${clock.now()}`;
}
