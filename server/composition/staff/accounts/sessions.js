import { randomBytes } from 'node:crypto';
import { addSeconds, HOUR_S } from '../../../../rules/time.js';
import { sign } from '../../../platform/signing.js';
import { recordAction } from '../log/actions.js';
import { requirePasskey } from './passkeys.js';
import { tryPassword } from './tries.js';

const hashToken = ({ settings }, token) =>
  sign(settings.SIGNING_SECRET, 'staffToken', token);

export async function signIn(ctx, { email, password, credential, address }) {
  const { db, clock, settings } = ctx;
  const staff = await tryPassword(ctx, { email, password, address });
  await requirePasskey(ctx, staff, credential);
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
