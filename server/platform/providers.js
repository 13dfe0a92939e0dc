import { ApiError } from './errors.js';

const ANSWER_WITHIN_MS = 10_000;

export function withinTime(promise, limitMs = ANSWER_WITHIN_MS) {
  let timer;
  const timeUp = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('timed out')), limitMs);
  });
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}

const guardCall =
  ({ db, log }, name, adapter, method) =>
  async (...args) => {
    if (db.inTransaction()) {
      throw new Error(`${name}.${method} was called inside a transaction`);
    }
    try {
      return await withinTime(adapter[method](...args));
    } catch (err) {
      log.warn(
        { err, provider: name, call: method },
        'a provider did not answer',
      );
      const unavailable = new ApiError(
        503,
        'providerUnavailable',
        'Our partner is not answering. Try again in a moment.',
        { provider: name },
      );
      throw Object.assign(unavailable, { cause: err });
    }
  };

/**
 * Gives each adapter a time limit, and turns its failure into a 503. An adapter returns its
 * refusals; it rejects only when the answer is not known.
 */
export const guardProviders = (ctx, adapters) =>
  Object.fromEntries(
    Object.entries(adapters).map(([name, adapter]) => [
      name,
      new Proxy(
        {},
        {
          get: (_target, method) =>
            adapter[method] && guardCall(ctx, name, adapter, method),
        },
      ),
    ]),
  );
