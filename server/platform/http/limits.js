import { ApiError, tooManyRequests } from '../errors.js';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING = 16;
const HEADERS_WITHIN_S = 30;
const MINUTE_MS = 60_000;

/** Options for Node's server, by which it hangs up on a request that arrives too slowly. */
export const arrivalLimits = withinS => ({
  requestTimeout: withinS * 1000,
  headersTimeout: Math.min(withinS, HEADERS_WITHIN_S) * 1000,
  connectionsCheckingInterval: 1000,
});

const isContainer = value => typeof value === 'object' && value !== null;

const isDeeperThan = (levels, value) =>
  isContainer(value) &&
  (levels === 0 ||
    Object.values(value).some(inner => isDeeperThan(levels - 1, inner)));

export const nestingError = body =>
  isDeeperThan(MAX_NESTING, body)
    ? new ApiError(
        400,
        'tooDeep',
        `The body is nested more than ${MAX_NESTING} levels deep.`,
      )
    : null;

export const callerOf = request =>
  request.userId || request.staff?.id || request.ip;

/**
 * A hook that stops one caller from taking a process for itself. It counts in memory, since a
 * query for each request would cost more than most of the requests do.
 */
export function limitRate(clock, perMinute) {
  const uses = new Map();
  let resetsAt = 0;
  return (request, _reply, _payload, done) => {
    const now = clock.now().getTime();
    if (now >= resetsAt) {
      uses.clear();
      resetsAt = now + MINUTE_MS;
    }
    const caller = callerOf(request);
    uses.set(caller, (uses.get(caller) ?? 0) + 1);
    done(uses.get(caller) > perMinute ? tooManyRequests(resetsAt - now) : null);
  };
}
