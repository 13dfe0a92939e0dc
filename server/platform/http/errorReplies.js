import { STATUS_CODES } from 'node:http';
import { Refusal } from '../../../rules/index.js';
import { isOutage } from '../database/outage.js';
import { ApiError, notFound } from '../errors.js';
import { busy } from './admission.js';
import { explainValidation } from './validation.js';

// What a trigger raises to refuse a request. It gives the error's code as the constraint's name.
const REFUSED_BY_DATABASE = 'PT409';

function asApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof Refusal) {
    return new ApiError(400, error.code, error.message);
  }
  if (error.code === REFUSED_BY_DATABASE) {
    return new ApiError(409, error.constraint, error.message);
  }
  if (error.validation) {
    return explainValidation(error);
  }
  if (error.statusCode === 413) {
    const limitKb = request.routeOptions.bodyLimit / 1024;
    return new ApiError(
      413,
      'tooLarge',
      `The body is larger than ${limitKb} KB.`,
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'badRequest', error.message);
  }
  if (isOutage(error)) {
    return busy();
  }
  return new ApiError(
    500,
    'serverError',
    'Something went wrong on our side. Try again.',
  );
}

export function replyWithError(error, request, reply) {
  const { status, code, message, details } = asApiError(error, request);
  // A request that was turned away has its line in the log, and needs no stack.
  if (status >= 500 && error.code !== 'unavailable') {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterS) {
    reply.header('retry-after', details.retryAfterS);
  }
  reply.code(status).send({ code, message, ...details });
}

export const replyNotFound = (request, reply) =>
  replyWithError(notFound('page'), request, reply);

const UNREADABLE = [400, 'badRequest', 'The request could not be read.'];
const CLIENT_ERRORS = {
  ERR_HTTP_REQUEST_TIMEOUT: [
    408,
    'tooSlow',
    'The request took too long to arrive.',
  ],
  HPE_HEADER_OVERFLOW: [
    431,
    'tooLarge',
    'The address and headers are larger than 16 KB.',
  ],
};

/** Answers a request that Node gave up on before it reached a route. */
export function replyOnSocket(error, socket) {
  const [status, code, message] = CLIENT_ERRORS[error.code] ?? UNREADABLE;
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) {
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}
