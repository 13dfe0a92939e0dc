import { addSeconds, HOUR_S } from '../../../../rules/time.js';
import { notFound } from '../../../platform/errors.js';
import { sameSecret, sign } from '../../../platform/signing.js';

// A phone opens a PDF in another app, which has no token. So the address itself is the permission.

const LINK_LIFE_S = HOUR_S;

const signatureOf = ({ settings }, id, expiresMs) =>
  sign(settings.SIGNING_SECRET, 'invoice', id, expiresMs);

export function pdfUrlOf(ctx, id) {
  const expiresMs = addSeconds(ctx.clock.now(), LINK_LIFE_S).getTime();
  const signature = signatureOf(ctx, id, expiresMs);
  const query = new URLSearchParams({ expiresMs, signature });
  return `${ctx.settings.PUBLIC_URL}/invoices/${id}/pdf?${query}`;
}

export function checkPdfUrl(ctx, { id, expiresMs, signature }) {
  const isGenuine = sameSecret(signature, signatureOf(ctx, id, expiresMs));
  if (!isGenuine || expiresMs <= ctx.clock.now()) {
    throw notFound('invoice');
  }
}

export const fileNameOf = ({ title, number }) =>
  `${title} ${number}.pdf`.replace(/[ /]/g, '-');
