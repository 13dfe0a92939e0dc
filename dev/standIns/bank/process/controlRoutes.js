import {
  array,
  count,
  enumOf,
  object,
  string,
} from '../../../../server/platform/schemas.js';
import { sendPage } from '../../../support/html.js';
import { FAULTS } from './behaviour.js';
import { BANKS } from './directory.js';
import { frontPage } from './pages/layout.js';

const outcome = enumOf(['success', 'declined', 'debitedThenFailed', 'silent']);
const answerOptions = { delayS: { type: 'number', minimum: 0 }, code: string };
const chance = { type: 'number', minimum: 0, maximum: 1 };

export function controlRoutes(app, { behaviour, clock, payments }) {
  app.get('/', (_request, reply) => sendPage(reply, frontPage()));

  app.post(
    '/answer',
    {
      schema: {
        body: object({ paymentId: string, outcome }, answerOptions),
      },
    },
    ({ body }) => payments.answer(body),
  );

  const bankId = {
    ...enumOf(BANKS.filter(bank => bank.openingP).map(bank => bank.id)),
    default: BANKS[0].id,
  };
  app.get(
    '/statement',
    { schema: { querystring: object({ phone: string }, { bankId }) } },
    async ({ query }) =>
      payments.books.passbook(`${query.bankId}:${query.phone}`),
  );

  const wishes = {
    ...Object.fromEntries(FAULTS.map(fault => [fault, chance])),
    afterApproval: object({ outcome }, answerOptions),
    slowMs: count,
    dailyLimitP: count,
    seed: count,
    callbackUrls: array(string),
  };
  app.post(
    '/behaviour',
    { schema: { body: object({}, wishes) } },
    async ({ body }) => {
      behaviour.set(body);
      return body;
    },
  );

  app.post('/clock-moved', async () => {
    clock.reload();
    await payments.finishDue();
    return {};
  });
}
