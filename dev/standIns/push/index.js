import { randomUUID } from 'node:crypto';
import { registerDevice } from '../../../server/domains/messaging/index.js';
import { boolean, object } from '../../../server/platform/schemas.js';
import { clientFor } from '../../support/http.js';
import { openInbox } from '../../support/inbox.js';

/** The service no longer knows a token that starts with this. */
const UNINSTALLED = 'uninstalled';

async function phoneOf({ db }, tokens) {
  const owner = await db.one`
    select phone from devices join users on users.id = user_id where token = any(${tokens})`;
  return owner?.phone;
}

async function giveDevice(ctx, { id: userId, sessionId: id }, { push = true }) {
  if (!push) {
    return;
  }
  await registerDevice(
    ctx,
    { id, userId },
    {
      token: randomUUID(),
      platform: 'android',
    },
  );
}

// The service lives on the controls' port, where every server process can reach it.
export default {
  open(place) {
    const inbox = openInbox(place, 'push');
    const service = clientFor(`http://127.0.0.1:${place.port + 1}`);
    let isDown = false;

    function controls(app, ctx) {
      app.get('/push', async ({ query }) => inbox.list(query));

      app.post('/push', async ({ body }, reply) => {
        if (isDown) {
          return reply.code(503).send({});
        }
        const tokens = body.devices.map(({ token }) => token);
        inbox.add({
          ...body.notice,
          tokens,
          phone: await phoneOf(ctx, tokens),
        });
        return {
          goneTokens: tokens.filter(token => token.startsWith(UNINSTALLED)),
        };
      });

      app.post(
        '/push/behaviour',
        { schema: { body: object({}, { down: boolean }) } },
        async ({ body }) => {
          isDown = Boolean(body.down);
          return {};
        },
      );
    }

    // What a device asks, in place of the connection that a phone keeps to its push service.
    function routes(app, ctx) {
      app.get(
        '/stand-ins/push/:token',
        { logLevel: 'silent' },
        async ({ params: { token } }) => {
          const { items } = inbox.list({ phone: await phoneOf(ctx, [token]) });
          const notices = items
            .filter(({ tokens }) => tokens.includes(token))
            .map(({ id, title, text, about }) => ({ id, title, text, about }));
          return { items: notices };
        },
      );
    }

    return {
      providers: { push: { send: message => service.post('/push', message) } },
      equipShopper: giveDevice,
      controls,
      routes,
    };
  },
};
