import { shorten } from '../dev/standIns/bank/adapters/shortIds.js';
import { signatureHeader } from '../dev/standIns/bank/adapters/signatures.js';
import { sendJson } from '../dev/support/http.js';
import { demoSecret } from '../dev/support/secrets.js';
import { decimalFromPaise } from '../rules/money.js';

/** The stand-in gateway's word that a payment is `open`, `paid`, `closed`, `voiding` or `voided`. */
export const orderEvent = ({ id, amountP, walletP = 0 }, status, attempt) => ({
  event: 'order.updated',
  order: {
    receipt: shorten(id),
    amount: decimalFromPaise(amountP - walletP),
    status,
    last_attempt: attempt,
  },
});

export const signedAsBank = ({ env }, event) =>
  signatureHeader(demoSecret(env.DATA_DIR, 'bank'), JSON.stringify(event));

/** Sends a signed event that the bank's own books know nothing of, and gives the reply's status. */
export const sendEvent = async (
  potli,
  provider,
  event,
  headers = signedAsBank(potli, event),
) =>
  (
    await sendJson(
      'POST',
      `${potli.urls.api}/webhooks/${provider}`,
      event,
      headers,
    )
  ).status;
