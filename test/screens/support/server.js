import { AxiosError } from 'axios';
import { http } from '../../../app/src/api/http';
import { asServerWouldReply } from './schemas';

export const USER = {
  id: 'user-1',
  phone: '9876543210',
  name: 'Meera Nair',
  email: null,
  language: 'en',
  isMember: false,
  memberUntil: null,
  walletBalancePaise: 0,
  createdAt: '2027-01-01T00:00:00.000Z',
};

// Kept for the test's end, since the app would take a throw for a failed request.
const mismatches = [];
afterEach(() => expect([...new Set(mismatches.splice(0))]).toEqual([]));

class Reply {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const refuse = (status, code, details) =>
  new Reply(status, { code, message: code, ...details });

/**
 * Answers the app's requests from `routes`, such as `{'GET /orders/7': body}`. An answer may be
 * a function of `{body, params, headers}`. Gives the list of requests, which grows as they come.
 * A reply is made whole from the server's schema, and one that then does not fit fails the test.
 */
export function serve(routes) {
  const answers = {
    'GET /me': USER,
    'GET /health': { features: [] },
    ...routes,
  };
  const requests = [];
  http.defaults.adapter = async config => {
    const { method, url, data, params, headers } = config;
    const route = `${method.toUpperCase()} ${url}`;
    const request = { route, body: data && JSON.parse(data), params, headers };
    requests.push(request);
    const answer =
      answers[route] ??
      refuse(404, 'notFound', { message: `Nothing answers ${route}` });
    const reply = typeof answer === 'function' ? await answer(request) : answer;
    if (reply instanceof Reply) {
      throw new AxiosError(
        route,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        reply,
      );
    }
    const checked = asServerWouldReply(method, url, reply);
    mismatches.push(...checked.mismatches);
    return { status: 200, data: checked.reply, config };
  };
  return requests;
}
