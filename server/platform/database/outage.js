// 25006 is a read-only database: after a failover, only a new connection reaches the new primary.
const LOST_CODES =
  /^(08...|57P0.|25006|25P03|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
const DRIVER_CODES = /^(CONNECTION_(CLOSED|DESTROYED|ENDED)|CONNECT_TIMEOUT)$/;

// Out of connections, disk or memory, or past the query's time limit.
const BUSY_CODES = /^(53...|57014)$/;

export const NO_FREE_CONNECTION = 'NO_FREE_CONNECTION';

export const isConnectionLost = ({ code }) =>
  LOST_CODES.test(code) || DRIVER_CODES.test(code);

/** Whether an error says that the database is away or busy, and nothing about the query. */
export const isOutage = error =>
  isConnectionLost(error) ||
  BUSY_CODES.test(error.code) ||
  error.code === NO_FREE_CONNECTION;
