import pino from 'pino';

// A partner's error can quote what it was sent: a phone number, a sign-in code, or a key in a query.
export const withoutSecrets = text =>
  String(text).replace(/\?\S+=\S+|\d{5}[ -]?\d+/g, '…');

// A database error's other fields quote the row, and so people's numbers and names.
const err = ({ name, code, message = '', stack = '' }) => ({
  name,
  code,
  message: withoutSecrets(message),
  stack: withoutSecrets(stack),
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err } }, destination);

/** Gathers lines for up to a second, since a write for each one slows every request. */
export const bufferedDestination = options =>
  pino.destination({
    sync: false,
    minLength: 32 * 1024,
    maxWrite: 64 * 1024,
    periodicFlush: 1000,
    ...options,
  });
