import { createBankAdapters } from '../../../dev/standIns/bank/adapters/index.js';
import { clientFor } from '../../../dev/support/http.js';

/** An SMS sender, and the payment partners that PARTNERS names. */
export default function adapters(env) {
  const partners = Object.entries(
    createBankAdapters({ url: env.BANK_URL, secret: env.BANK_SECRET }),
  );
  return {
    ...Object.fromEntries(
      partners.filter(([name]) => env.PARTNERS?.includes(name) ?? true),
    ),
    sms: { send: message => clientFor(env.SMS_URL).post('/', message) },
  };
}
