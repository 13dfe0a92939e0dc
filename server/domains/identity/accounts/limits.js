import ipaddr from 'ipaddr.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';

/** What one subscriber holds: an IPv4 address, or a whole IPv6 /64. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) {
    return 'unknown';
  }
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4'
    ? String(parsed)
    : `${new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}

/** Takes `[limit, subject]` pairs. When one refuses, none of them is used up. */
export const consumeAll = (ctx, uses) =>
  ctx.db.transaction(async () => {
    for (const [limit, subject] of uses) {
      await consumeRateLimit(ctx, limit, subject);
    }
  });

/** Gives the 429 that `work` ends in, or null if it went through. */
export const refusalOf = work =>
  work.then(
    () => null,
    error => (error.status === 429 ? error : Promise.reject(error)),
  );
