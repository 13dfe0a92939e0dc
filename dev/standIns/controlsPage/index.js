import { clientFor } from '../../support/http.js';
import { sendPage } from '../../support/html.js';
import { livePanels } from './livePanels.js';
import { frontPage } from './page.js';

const SHOWN = 8;

const latestOrders = ({ db }) => db.many`
  select o.id, o.number, o.status, o.total_p, u.name
  from orders o join users u on u.id = o.user_id order by o.id desc limit ${SHOWN}`;

const unansweredPayments = ({ db }) => db.many`
  select id, title, method, stage, amount_p - wallet_p as bank_p from payments
  where stage in ('pending', 'timedOut') order by created_at desc limit ${SHOWN}`;

export default {
  open: ({ urls }) => ({
    controls(app, ctx) {
      const listAt = async path => (await app.inject(path)).json().items ?? [];

      async function readLivePanels() {
        const [sms, mail, push] = await Promise.all(
          ['/sms', '/mail', '/push'].map(listAt),
        );
        const [orders, payments] = await Promise.all([
          latestOrders(ctx),
          unansweredPayments(ctx),
        ]);
        return livePanels({
          sms,
          mail,
          push,
          orders,
          payments,
          now: ctx.clock.now(),
        });
      }

      app.get('/', async (_request, reply) => {
        const [hints, staff] = await Promise.all(
          ['/hints', '/staff-logins'].map(listAt),
        );
        return sendPage(
          reply,
          frontPage({ urls, hints, staff, live: await readLivePanels() }),
        );
      });
      app.get('/live', async (_request, reply) =>
        sendPage(reply, await readLivePanels()),
      );

      // The page cannot call the bank's port itself.
      for (const path of ['/answer', '/behaviour']) {
        app.post(`/bank${path}`, async (request, reply) => {
          const { status, body } = await clientFor(urls.bank).send(
            'POST',
            path,
            request.body,
          );
          return reply.code(status).send(body);
        });
      }
    },
  }),
};
