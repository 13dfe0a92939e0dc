import { request } from 'undici';

/** Sends JSON and gives `{status, headers, body}`, whatever the status. */
export async function sendJson(method, url, body, headers = {}) {
  const response = await request(url, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await (isJson ? response.body.json() : response.body.text()),
  };
}

/** `get`, `post`, `put`, `patch` and `delete` over `send`. Each gives the body, or throws the reply's fields. */
export function jsonClient(send) {
  const call = method => async (path, requestBody) => {
    const { status, body } = await send(method, path, requestBody);
    if (status >= 400) {
      const error = new Error(
        `${method} ${path}: ${status} ${JSON.stringify(body)}`,
      );
      throw Object.assign(error, {
        ...body,
        message: error.message,
        status,
        body,
      });
    }
    return body;
  };
  return {
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export const clientFor = (baseUrl, headers) =>
  jsonClient((method, path, body) =>
    sendJson(method, baseUrl + path, body, headers),
  );
