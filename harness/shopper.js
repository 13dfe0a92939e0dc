import { randomUUID } from 'node:crypto';
import { clientFor, jsonClient, sendJson } from '../dev/support/http.js';

/** A signed-in HTTP client. Like the app, it refreshes its token on a 401. */
export function shopperClient(apiUrl, shopper) {
  async function send(method, path, body) {
    const attempt = () =>
      sendJson(method, apiUrl + path, body, {
        authorization: `Bearer ${shopper.accessToken}`,
      });
    const response = await attempt();
    if (response.status !== 401) {
      return response;
    }
    const { refreshToken } = shopper;
    Object.assign(
      shopper,
      await clientFor(apiUrl).post('/auth/refresh', { refreshToken }),
    );
    return attempt();
  }
  const client = jsonClient(send);
  // The shopper is the prototype, so that its tokens read fresh after a refresh.
  return Object.assign(Object.create(shopper), client, {
    at: otherUrl => shopperClient(otherUrl, shopper),
    pay: request =>
      client.post('/payments', { clientRequestId: randomUUID(), ...request }),
    walletP: async () => (await client.get('/me')).walletBalancePaise,
  });
}
