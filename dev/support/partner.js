import { setTimeout as wait } from 'node:timers/promises';
import { addSeconds, DAY_S } from '../../rules/time.js';
import { boolean, integer, object } from '../../server/platform/schemas.js';
import { clientFor } from './http.js';
import { openJournal } from './journal.js';

const BEHAVIOUR = object(
  {},
  {
    fails: boolean,
    down: boolean,
    silent: boolean,
    slowMs: integer(0, 60_000),
    pendingS: integer(0, 30 * DAY_S),
    priceRiseP: integer(0, 10_000_000),
  },
);

function openDesk({ dataDir, clock }, name) {
  const orders = openJournal(dataDir, `${name}-orders`);
  const desk = {
    clock,
    orders,
    records: openJournal(dataDir, `${name}-records`),
    behaviour: {},
    priceOf: amountP => amountP + (desk.behaviour.priceRiseP ?? 0),

    /** Decides an order once, and gives its state from then on. `accept()` gives its reference, or refuses. */
    takeOrder(request, accept) {
      const { fails, pendingS = 0 } = desk.behaviour;
      const { ref, readyAt } =
        orders.get(request.orderId) ??
        orders.set(request.orderId, {
          ...request,
          ref: (!fails && accept()) || null,
          readyAt: addSeconds(clock.now(), pendingS),
        });
      if (clock.now() < new Date(readyAt)) {
        return { outcome: 'pending' };
      }
      return ref ? { outcome: 'success', ref } : { outcome: 'failed' };
    },
  };
  return desk;
}

/**
 * A stand-in for a partner that takes orders. Each of `methods` is `(desk, request)`. They run on
 * the controls' port, so every server process reaches the same orders, over HTTP as it would a real partner's.
 */
export const partnerStandIn = (name, methods) => ({
  open(place) {
    const desk = openDesk(place, name);
    const service = clientFor(`http://127.0.0.1:${place.port + 1}/${name}`);
    const adapter = Object.fromEntries(
      Object.keys(methods).map(method => [
        method,
        async request => (await service.post(`/${method}`, request)).answer,
      ]),
    );

    const serve =
      method =>
      async ({ body }, reply) => {
        const { down, silent, slowMs } = desk.behaviour;
        const answer = down ? null : method(desk, body);
        if (slowMs) {
          await wait(slowMs, null, { ref: false });
        }
        return down || silent ? reply.code(504).send({}) : { answer };
      };

    function controls(app) {
      for (const [path, method] of Object.entries(methods)) {
        app.post(`/${name}/${path}`, serve(method));
      }
      app.post(
        `/${name}/behaviour`,
        { schema: { body: BEHAVIOUR } },
        async ({ body }) => {
          desk.behaviour = body;
          return body;
        },
      );
      app.get(`/${name}/orders`, async () => ({ items: desk.orders.values() }));
    }

    return { providers: { [name]: adapter }, controls };
  },
});
