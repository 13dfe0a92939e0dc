const CODES =
  /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// pg gives these no code.
const MESSAGES =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Whether an error says that the database is away, and nothing about the query. */
export const isOutage = ({ code, message }) =>
  CODES.test(code) || MESSAGES.test(message);
