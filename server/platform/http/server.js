import { randomUUID } from 'node:crypto';
import Fastify, { LogController } from 'fastify';
import { replyNotFound, replyWithError } from './errorReplies.js';
import { createValidatorCompiler } from './validation.js';

const MAX_BODY_BYTES = 64 * 1024;

// The route's pattern is logged, not its address, which can hold a token or a phone number.
class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, request, reply) {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      err: err ?? undefined,
    });
  }
}

/** A Fastify server with Potli's validation, error shape and request log. */
export function createHttpServer(log, options) {
  const app = Fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: replyWithError,
    ...options,
  });
  app.setValidatorCompiler(createValidatorCompiler());
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);

  // A POST with no body is read as an empty object, whether or not it is labelled JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    if (request.method !== 'GET' && request.body === undefined) {
      request.body = {};
    }
    done();
  });
  return app;
}
