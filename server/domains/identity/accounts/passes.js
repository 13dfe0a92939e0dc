import { addSeconds } from '../../../../rules/time.js';
import { sameSecret, sign } from '../../../platform/signing.js';

// A pass lets its bearer do one kind of thing, `{use, lifeS}`, to one record. It is signed, not stored.

const signed = ({ settings }, { use }, id, expiresMs) =>
  [id, expiresMs, sign(settings.SIGNING_SECRET, use, id, expiresMs)].join('.');

export const issuePass = (ctx, kind, id) =>
  signed(ctx, kind, id, addSeconds(ctx.clock.now(), kind.lifeS).getTime());

/** Gives the record's id, or null for a pass that is forged, expired or for another use. */
export function readPass(ctx, kind, pass) {
  const [id, expiry] = pass.split('.');
  const expiresMs = Number(expiry);
  const isOurs = sameSecret(pass, signed(ctx, kind, id, expiresMs));
  return isOurs && expiresMs > ctx.clock.now().getTime() ? id : null;
}
