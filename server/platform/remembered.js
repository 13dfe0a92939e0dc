import { addSeconds } from '../../rules/time.js';

/**
 * Gives `read(ctx)`, which calls `load(ctx)` at most once in `forS` seconds by the server's clock.
 * When that fails, the last answer serves, if there is one.
 */
export function remembered(forS, load) {
  const memories = new WeakMap();
  return ctx => {
    const now = ctx.clock.now();
    const earlier = memories.get(ctx.providers);
    if (earlier?.until > now) {
      return earlier.answer;
    }
    const answer = load(ctx)
      .catch(error => earlier?.answer ?? Promise.reject(error))
      .catch(error => {
        memories.delete(ctx.providers);
        throw error;
      });
    memories.set(ctx.providers, { answer, until: addSeconds(now, forS) });
    return answer;
  };
}
