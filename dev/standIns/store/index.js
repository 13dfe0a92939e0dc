import { redeemReceipt } from '../../../server/domains/media/index.js';
import { found } from '../../../server/platform/errors.js';
import {
  boolean,
  enumOf,
  object,
  string,
  text,
} from '../../../server/platform/schemas.js';
import { sendPage } from '../../support/html.js';
import { clientFor } from '../../support/http.js';
import { openStoreBooks, PLAN } from './books.js';
import { managePage } from './page.js';

const ofAccount = object({ account: text(40) });

function storeRoutes(app, books) {
  const subscription = id => found(books.find({ id }), 'subscription');

  app.post('/store/look-up', async ({ body }) => ({
    subscription: books.find(body),
  }));

  app.get('/store/manage/:id', async ({ params }, reply) =>
    sendPage(reply, managePage(subscription(params.id))),
  );

  app.post(
    '/store/manage/:id/:ending',
    {
      schema: {
        params: object({ id: string, ending: enumOf(['cancel', 'refund']) }),
      },
    },
    async ({ params }, reply) => {
      const { id } = subscription(params.id);
      books.end(id, params.ending);
      return reply.redirect(`/store/manage/${id}`, 303);
    },
  );
}

// What the app's Billing asks, in place of the store app on a phone.
function billingRoutes(app, books) {
  app.get('/stand-ins/store/plans', async () => ({ items: [PLAN] }));

  app.post(
    '/stand-ins/store/receipts',
    {
      schema: {
        body: object(ofAccount.properties, {
          onPlay: boolean,
          isSandbox: boolean,
        }),
      },
    },
    async ({ body }) => ({
      receipt: books.purchase(body.account, body),
    }),
  );

  app.get(
    '/stand-ins/store/receipts',
    { schema: { querystring: ofAccount } },
    async ({ query }) => ({
      items: books
        .liveSales(query.account)
        .map(({ receipt, acknowledgeBy }) => ({
          receipt,
          isAcknowledged: !acknowledgeBy,
        })),
    }),
  );

  app.post(
    '/stand-ins/store/acknowledgements',
    { schema: { body: object({ ...ofAccount.properties, receipt: string }) } },
    async ({ body }) => {
      books.acknowledge(body);
      return {};
    },
  );
}

// The store lives on the controls' port, where every server process can reach it.
export default {
  open(place) {
    const books = openStoreBooks(place);
    const store = clientFor(`http://127.0.0.1:${place.port + 1}`);
    const lookUp = async question =>
      (await store.post('/store/look-up', question)).subscription;

    return {
      providers: { store: { checkReceipt: lookUp, getSubscription: lookUp } },
      controls: app => storeRoutes(app, books),
      routes: app => billingRoutes(app, books),
      async equipShopper(ctx, { id, phone }, { member }) {
        if (member) {
          await redeemReceipt(ctx, id, books.purchase(phone));
        }
      },
    };
  },
};
