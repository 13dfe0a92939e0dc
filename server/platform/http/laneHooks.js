import { LANES } from '../lanes.js';
import { createAdmission } from './admission.js';
import { callerOf } from './limits.js';
import { createPacing } from './pacing.js';

function leaveLane(request) {
  const { leave } = request;
  request.leave = null;
  leave?.();
}

function hooksOf(db, lane, pacing) {
  const goesFirst = lane === 'paying';
  const admit = createAdmission(
    LANES[lane],
    goesFirst ? setImmediate : pacing.runSoon,
  );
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
        reply.raw.once('close', () => leaveLane(request));
        if (reply.raw.closed) {
          leaveLane(request);
        }
        db.inLane(lane, done);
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
  };
}
