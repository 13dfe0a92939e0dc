import { randomUUID } from 'node:crypto';
import fastJson from 'fast-json-stringify';
import Fastify, { LogController } from 'fastify';
import {
  replyNotFound,
  replyOnSocket,
  replyWithError,
} from './errorReplies.js';
import { compiledOnFirstUse } from './firstUse.js';
import { arrivalLimits, MAX_BODY_BYTES, nestingError } from './limits.js';
import { createValidatorCompiler } from './validation.js';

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

// Node closes only the connections that are idle when closing starts, and waits out the rest's keep-alive.
function hangUpAsRequestsFinish(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 100).unref();
  server.once('close', () => clearInterval(sweep));
}

/** A Fastify server with Potli's validation, limits, error shape and request log. */
export function createHttpServer(
  log,
  { arriveWithinS = 60, tls, ...options } = {},
) {
  const arrival = arrivalLimits(arriveWithinS);
  const app = Fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: arrival.requestTimeout,
    http: arrival,
    https: tls && { ...tls, ...arrival },
    frameworkErrors: replyWithError,
    clientErrorHandler: replyOnSocket,
    ...options,
  });
  app.setValidatorCompiler(createValidatorCompiler());
  app.setSerializerCompiler(({ schema }) =>
    compiledOnFirstUse(() => fastJson(schema)),
  );
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);

  // A phone would otherwise keep replies on disk past a sign-out. Pictures and video set their own.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  // A POST with no body is read as an empty object, whether or not it is labelled JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      parseJson(request, body || '{}', (error, parsed) =>
        done(error ?? nestingError(parsed), parsed),
      ),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    if (request.method !== 'GET' && request.body === undefined) {
      request.body = {};
    }
    done();
  });
  app.addHook('preClose', async () => hangUpAsRequestsFinish(app.server));
  return app;
}
