import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import { LISTENING_AGAIN } from '../../../platform/database/index.js';
import { defineModule } from '../../../platform/defineModule.js';
import { array, count, object, string } from '../../../platform/schemas.js';
import { SESSION_ENDED } from '../../identity/index.js';
import { NOTICE_SENT } from '../notices/index.js';
import { openHub } from './hub.js';

const PATH = '/hubs/orderStatus';
const MAX_INCOMING_BYTES = 1024;

const negotiation = object({
  negotiateVersion: count,
  connectionId: string,
  connectionToken: string,
  availableTransports: array(
    object({ transport: string, transferFormats: array(string) }),
  ),
});

// Nothing is remembered of it, so the socket may then reach any process.
const negotiate = async () => ({
  negotiateVersion: 1,
  connectionId: randomUUID(),
  connectionToken: randomUUID(),
  availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
});

async function routes(app, ctx) {
  const hub = openHub(ctx);
  ctx.db.subscribe('orderStatus', ({ userId, orderId, status, at }) =>
    hub.call(userId, 'orderStatus', { orderId, status, at }),
  );
  ctx.db.subscribe('orderChanged', ({ userId, orderId }) =>
    hub.call(userId, 'orderChanged', { orderId }),
  );
  ctx.db.subscribe(NOTICE_SENT, ({ userId, notice }) =>
    hub.call(userId, 'notice', notice, notice.about.sessionId),
  );
  ctx.db.subscribe(SESSION_ENDED, hub.endSession);
  ctx.db.subscribe(LISTENING_AGAIN, hub.reconnectAll);
  app.addHook('preClose', async () => hub.close());

  await app.register(websocket, {
    options: { maxPayload: MAX_INCOMING_BYTES },
    // A client's broken frame is no error of the server's.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  app.post(
    `${PATH}/negotiate`,
    {
      schema: {
        summary:
          'Start a SignalR connection, on which the server calls orderStatus, orderChanged and notice',
        response: { 200: negotiation },
      },
    },
    negotiate,
  );
  app.get(
    PATH,
    { websocket: true, schema: { summary: 'The hub’s WebSocket' } },
    (socket, request) => hub.join(socket, request.session),
  );
}

export default defineModule({
  routes,
});
