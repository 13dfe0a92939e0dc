import { sameSecret, sign } from '../../../server/platform/signing.js';
import bankInterface from '../../../server/providers/bank/interface.js';
import { clientFor } from '../../support/http.js';

export const signCallback = (secret, body) =>
  sign(secret, 'bankCallback', body);

/** The stand-in bank's API has one route for each method of the interface. */
export function createBankAdapter({ url, secret }) {
  const api = clientFor(`${url}/api/`, { authorization: secret });
  const overHttp = method => [
    method,
    async (request = {}) => (await api.post(method, request)).result,
  ];
  return {
    ...Object.fromEntries(Object.keys(bankInterface).map(overHttp)),
    readCallback: async ({ headers, body }) =>
      sameSecret(headers['x-bank-signature'], signCallback(secret, body))
        ? JSON.parse(body)
        : null,
  };
}
