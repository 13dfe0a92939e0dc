// After a time-out the user has waited long enough, and is offered Retry instead.
const isWorthRetrying = error =>
  !error.isRefusal && !error.isPutOff && error.code !== 'timeout';

// Spread out, so that phones that were turned away together do not come back together.
const retryDelay = (failures, { retryAfterS = 1 }) =>
  1000 * retryAfterS * 2 ** failures * (1 + Math.random() / 2);

/** Spread into a query, or a write that is safe to repeat. It waits as long as a busy server asks. */
export const retrying = times => ({
  retry: (failures, error) => failures < times && isWorthRetrying(error),
  retryDelay,
});
