import { Refusal } from '../../../rules/index.js';
import { ApiError, notFound } from '../errors.js';
import { explainValidation } from './validation.js';

const OUTAGE_CODES =
  /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
// pg gives these no code.
const OUTAGE_MESSAGES =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

function asApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof Refusal) {
    return new ApiError(400, error.code, error.message);
  }
  if (error.validation) {
    return explainValidation(error);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'tooLarge' : 'badRequest';
    return new ApiError(error.statusCode, code, error.message);
  }
  if (OUTAGE_CODES.test(error.code) || OUTAGE_MESSAGES.test(error.message)) {
    return new ApiError(
      503,
      'unavailable',
      'Potli is busy. Try again in a moment.',
    );
  }
  return new ApiError(
    500,
    'serverError',
    'Something went wrong on our side. Try again.',
  );
}

export function replyWithError(error, request, reply) {
  const { status, code, message, details } = asApiError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (details.retryAfterS) {
    reply.header('retry-after', details.retryAfterS);
  }
  reply.code(status).send({ code, message, ...details });
}

export const replyNotFound = (request, reply) =>
  replyWithError(notFound('page'), request, reply);
