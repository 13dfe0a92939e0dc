import pino from 'pino';

// A database error's other fields quote the row, and so people's numbers and names.
const err = ({ name, code, message, stack }) => ({
  name,
  code,
  message,
  stack,
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err } }, destination);
