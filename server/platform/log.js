import pino from 'pino';

// A partner's error can quote what it was sent: a phone number, or a sign-in code.
const withoutNumbers = text => String(text).replace(/\b\d{6,}\b/g, '…');

// A database error's other fields quote the row, and so people's numbers and names.
const err = ({ name, code, message = '', stack = '' }) => ({
  name,
  code,
  message: withoutNumbers(message),
  stack: withoutNumbers(stack),
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err } }, destination);
