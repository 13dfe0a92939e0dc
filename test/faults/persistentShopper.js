import { randomUUID } from 'node:crypto';
import { jsonClient, sendJson } from '../../dev/support/http.js';
import { eventually } from '../../harness/eventually.js';

export const PATIENCE_MS = 600_000;

/** Like the app: sends the same request again, to any server, until it gets an answer. */
export function persistentShopper(account, pickUrl) {
  const insist = (method, path, body) =>
    eventually(async () => {
      const response = await sendJson(method, pickUrl() + path, body, {
        authorization: `Bearer ${account.accessToken}`,
      });
      if (response.status === 503) {
        throw new Error(`${method} ${path} is unavailable`);
      }
      return response;
    }, PATIENCE_MS);

  let renewing = null;
  async function renew() {
    const renewal = {
      refreshToken: account.refreshToken,
      clientRequestId: randomUUID(),
    };
    Object.assign(
      account,
      await jsonClient(insist).post('/auth/refresh', renewal),
    );
  }

  async function send(method, path, body) {
    const response = await insist(method, path, body);
    if (response.status !== 401) {
      return response;
    }
    renewing ??= renew().finally(() => (renewing = null));
    await renewing;
    return send(method, path, body);
  }

  const { userId, phone, addressId, vpa } = account;
  return { userId, phone, addressId, vpa, ...jsonClient(send) };
}
