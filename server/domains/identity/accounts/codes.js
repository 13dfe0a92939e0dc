import { randomInt } from 'node:crypto';
import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { badField } from '../../../platform/errors.js';
import { sign } from '../../../platform/signing.js';
import { smsMessage } from '../../../providers/sms/templates.js';
import { limitSmsCodes } from './smsLimits.js';

export const CODE_LIFE_S = 5 * MINUTE_S;
const MAX_TRIES = 5;

// Keyed, since a plain hash of six digits is undone by trying them all.
const hashCode = ({ settings }, recipient, code) =>
  sign(settings.SIGNING_SECRET, 'signInCode', recipient, code);

/** `recipient` is a mobile number or, for a code that goes by mail, a user's id. */
export async function issueCode(ctx, recipient) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await ctx.db.run`
    insert into sign_in_codes (recipient, code_hash, expires_at)
    values (${recipient}, ${hashCode(ctx, recipient, code)}, ${addSeconds(ctx.clock.now(), CODE_LIFE_S)})
    on conflict (recipient) do update
    set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`;
  return code;
}

export async function sendCode(ctx, phone, { address, language }) {
  await limitSmsCodes(ctx, phone, address);
  const code = await issueCode(ctx, phone);
  await ctx.providers.sms.send(
    smsMessage({ phone, name: 'signInCode', language, variables: { code } }),
  );
}

export async function redeemCode(ctx, recipient, code) {
  const { db, clock } = ctx;
  const isLive = await db.run`
    update sign_in_codes set tries = tries + 1
    where recipient = ${recipient} and tries < ${MAX_TRIES} and expires_at > ${clock.now()}`;
  if (!isLive) {
    throw badField(
      'code',
      'codeExpired',
      'That code no longer works. Ask for a new one.',
    );
  }
  const redeemed = await db.run`
    delete from sign_in_codes where recipient = ${recipient} and code_hash = ${hashCode(ctx, recipient, code)}`;
  if (!redeemed) {
    throw badField(
      'code',
      'wrongCode',
      'That code is not right. Check it and try again.',
    );
  }
}

export const forgetExpiredCodes = ({ db, clock }) =>
  db.run`delete from sign_in_codes where expires_at <= ${clock.now()}`;
