/**
 * Each kind of work has a lane with its own database connections, so that a slow kind holds up no
 * other. `share` is its part of DATABASE_POOL_SIZE, and `patience` its multiple of
 * QUERY_TIMEOUT_SECONDS. A lane serves `atOnce` requests, while `queued` more wait up to `waitMs`.
 */
export const LANES = {
  paying: { share: 10, patience: 1, atOnce: 1024, queued: 4096, waitMs: 5000 },
  // Few at once keeps each turn of the event loop short, which is what a payment waits for.
  browsing: { share: 4, patience: 1, atOnce: 16, queued: 1024, waitMs: 2000 },
  general: { share: 5, patience: 1, atOnce: 256, queued: 1024, waitMs: 2000 },
  staff: { share: 3, patience: 6, atOnce: 32, queued: 256, waitMs: 5000 },
  jobs: { share: 4, patience: 12 },
  // Imports, exports, migrations and commands.
  bulk: { share: 4, patience: Infinity },
};

const SHARES = Object.values(LANES).reduce((sum, { share }) => sum + share, 0);

export const connectionsOf = ({ share }, poolSize) =>
  Math.max(Math.floor((poolSize * share) / SHARES), 1);
