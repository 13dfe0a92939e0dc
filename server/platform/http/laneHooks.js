import { LANES } from '../lanes.js';
import { busy, createAdmission } from './admission.js';
import { callerOf } from './limits.js';
import { createPacing } from './pacing.js';

function leaveLane(request) {
  const { leave } = request;
  request.leave = null;
  leave?.();
}

/** The work goes on after its caller has hung up, so it keeps its turn. It may then never reach `onSend`. */
function leaveOnceHandled(request) {
  if (request.leave) {
    Promise.allSettled([request.handling]).then(() => leaveLane(request));
  }
}

const notingItsWork = handler =>
  function (request, reply) {
    request.handling = handler.call(this, request, reply);
    return request.handling;
  };

const UNWANTED = busy();

function hooksOf(db, lane, pacing) {
  const goesFirst = lane === 'paying';
  const admit = createAdmission(
    LANES[lane],
    goesFirst ? setImmediate : pacing.runSoon,
  );

  function takeTurn(request, { raw: response }, done) {
    // A write is still done, since an app may send one as it closes.
    if (response.closed && request.method === 'GET') {
      done(UNWANTED);
      return;
    }
    db.inLane(lane, done);
    if (response.closed) {
      leaveOnceHandled(request);
    } else {
      response.once('close', () => leaveOnceHandled(request));
    }
  }

  return {
    onRequest(_request, _reply, done) {
      if (goesFirst) {
        pacing.notePayment();
      }
      db.inLane(lane, done);
    },
    preHandler: (request, reply, done) =>
      admit(callerOf(request), (refusal, leave) => {
        if (refusal) {
          done(refusal);
          return;
        }
        request.leave = leave;
        takeTurn(request, reply, done);
      }),
    // The turn ends here, so that a client who reads slowly keeps nobody waiting.
    onSend(request, _reply, payload, done) {
      leaveLane(request);
      done(null, payload);
    },
  };
}

/** Gives `putInLane(route, lane)`, which makes a route wait its turn there and query from there. */
export function createLanes(app, db) {
  app.decorateRequest('leave', null);
  app.decorateRequest('handling', null);
  const pacing = createPacing();
  const hooks = new Map(
    Object.keys(LANES)
      .filter(lane => LANES[lane].atOnce)
      .map(lane => [lane, hooksOf(db, lane, pacing)]),
  );
  return (route, lane) => {
    if (!hooks.has(lane)) {
      throw new Error(
        `${route.url} asks for the lane "${lane}", which takes no requests.`,
      );
    }
    const { onRequest, ...turnTaking } = hooks.get(lane);
    // A WebSocket stays open, and would keep its turn for good.
    const wanted = route.websocket
      ? { onRequest }
      : { onRequest, ...turnTaking };
    for (const [name, hook] of Object.entries(wanted)) {
      route[name] = [hook, route[name] ?? []].flat();
    }
    if (!route.websocket) {
      route.handler = notingItsWork(route.handler);
    }
  };
}
