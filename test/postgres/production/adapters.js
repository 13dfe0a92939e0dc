import { createBankAdapter } from '../../../dev/standIns/bank/adapter.js';
import { clientFor } from '../../../dev/support/http.js';

export default env => ({
  bank: createBankAdapter({ url: env.BANK_URL, secret: env.BANK_SECRET }),
  sms: { send: message => clientFor(env.SMS_URL).post('/', message) },
});
