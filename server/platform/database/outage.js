// 25006 is a read-only database: after a failover, only a new connection reaches the new primary.
const LOST_CODES =
  /^(08...|57P0.|25006|25P03|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// pg gives these no code.
const LOST_MESSAGES =
  /^Connection terminated|^Query read timeout|is not queryable/;

// Out of connections, disk or memory, or past the query's time limit.
const BUSY_CODES = /^(53...|57014)$/;
const BUSY_MESSAGE = /timeout exceeded when trying to connect/;

export const isConnectionLost = ({ code, message }) =>
  LOST_CODES.test(code) || LOST_MESSAGES.test(message);

/** Whether an error says that the database is away or busy, and nothing about the query. */
export const isOutage = error =>
  isConnectionLost(error) ||
  BUSY_CODES.test(error.code) ||
  BUSY_MESSAGE.test(error.message);
