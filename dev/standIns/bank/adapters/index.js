import payoutsInterface from '../../../../server/providers/payouts/interface.js';
import upiInterface from '../../../../server/providers/upi/interface.js';
import { clientFor } from '../../../support/http.js';
import { createGatewayAdapter } from './gateway.js';
import { readSigned } from './signatures.js';

/** The UPI bank and the payout service have one route for each method of their interface. */
function mirror(name, methods, { url, secret }) {
  const api = clientFor(`${url}/${name}/`, { authorization: secret });
  const overHttp = method => [
    method,
    async (request = {}) => (await api.post(method, request)).result,
  ];
  return {
    ...Object.fromEntries(Object.keys(methods).map(overHttp)),
    async readEvents(request) {
      const event = readSigned(secret, request);
      return event && [event];
    },
  };
}

export const createBankAdapters = bank => ({
  gateway: createGatewayAdapter(bank),
  upi: mirror('upi', upiInterface, bank),
  payouts: mirror('payouts', payoutsInterface, bank),
});
