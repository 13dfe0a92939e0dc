import { randomInt } from 'node:crypto';
import { addSeconds, DAY_S, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { badField } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { sign } from '../../../platform/signing.js';

export const CODE_LIFE_S = 5 * MINUTE_S;
const MAX_TRIES = 5;
const BURST_LIMIT = { name: 'codes', max: 5, windowS: 15 * MINUTE_S };
const DAILY_LIMIT = { name: 'codesDaily', max: 20, windowS: DAY_S };
// High, because a mobile carrier puts thousands of people behind one address.
const ADDRESS_LIMIT = { name: 'codesByAddress', max: 3000, windowS: HOUR_S };

// Keyed, since a plain hash of six digits is undone by trying them all.
const hashCode = ({ settings }, phone, code) =>
  sign(settings.SIGNING_SECRET, 'signInCode', phone, code);

export async function sendCode(ctx, phone, address) {
  await consumeRateLimit(ctx, BURST_LIMIT, phone);
  await consumeRateLimit(ctx, DAILY_LIMIT, phone);
  await consumeRateLimit(ctx, ADDRESS_LIMIT, address);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await ctx.db.run`
    insert into sign_in_codes (phone, code_hash, expires_at)
    values (${phone}, ${hashCode(ctx, phone, code)}, ${addSeconds(ctx.clock.now(), CODE_LIFE_S)})
    on conflict (phone) do update
    set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`;
  const text = `${code} is your Potli sign-in code. It works for 5 minutes. Potli never calls to ask for it.`;
  await ctx.providers.sms.send({ phone, text });
}

export async function redeemCode(ctx, phone, code) {
  const { db, clock } = ctx;
  const isLive = await db.run`
    update sign_in_codes set tries = tries + 1
    where phone = ${phone} and tries < ${MAX_TRIES} and expires_at > ${clock.now()}`;
  if (!isLive) {
    throw badField(
      'code',
      'codeExpired',
      'That code no longer works. Ask for a new one.',
    );
  }
  const redeemed = await db.run`
    delete from sign_in_codes where phone = ${phone} and code_hash = ${hashCode(ctx, phone, code)}`;
  if (!redeemed) {
    throw badField(
      'code',
      'wrongCode',
      'That code is not right. Check the SMS and try again.',
    );
  }
}

export const forgetExpiredCodes = ({ db, clock }) =>
  db.run`delete from sign_in_codes where expires_at <= ${clock.now()}`;
