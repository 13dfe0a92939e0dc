import {
  array,
  count,
  enumOf,
  object,
  paise,
  string,
} from '../../../../server/platform/schemas.js';
import { sendPage } from '../../../support/html.js';
import { FAULTS } from './behaviour.js';
import { BANKS } from './directory.js';
import { frontPage } from './pages/layout.js';
import { known } from './parts.js';
import { reportOf } from './payments.js';
import { creditFromOutside } from './upi/transfers.js';

const outcome = enumOf([
  'success',
  'declined',
  'debitedThenFailed',
  'retried',
  'silent',
]);
const answerOptions = { delayS: { type: 'number', minimum: 0 }, code: string };
const chance = { type: 'number', minimum: 0, maximum: 1 };

const bankId = {
  ...enumOf(BANKS.filter(bank => bank.openingP).map(bank => bank.id)),
  default: BANKS[0].id,
};

const wishes = {
  ...Object.fromEntries(FAULTS.map(fault => [fault, chance])),
  afterApproval: object({ outcome }, answerOptions),
  down: array(object({ method: string }, { bankId: string })),
  slowMs: count,
  dailyLimitP: count,
  newUserLimitP: count,
  seed: count,
  callbackUrls: array(string),
};

export function controlRoutes(app, bank) {
  const { behaviour, books, clock, payments, webhooks } = bank;
  const control = (path, body, act) =>
    app.post(path, { schema: { body } }, async request => act(request.body));

  app.get('/', (_request, reply) => sendPage(reply, frontPage()));

  control(
    '/answer',
    object({ paymentId: string, outcome }, answerOptions),
    answer => payments.answer(answer).then(reportOf),
  );
  control(
    '/sms',
    object({ text: string }, { from: string }),
    bank.bindings.receiveSms,
  );
  control(
    '/credit',
    object(
      { vpa: string, amountP: paise, payerName: string },
      { note: string },
    ),
    credit => creditFromOutside(bank, credit),
  );
  control(
    '/dispute',
    object(
      { paymentId: string },
      { status: enumOf(['open', 'won', 'lost']), amountP: paise },
    ),
    bank.disputes.set,
  );
  control('/reverse', object({ id: string }), async ({ id }) => {
    const record = known(books.get(id), 'payment or payout');
    await (record.method
      ? payments.takeBack(record)
      : bank.payouts.reverse({ payoutId: id }));
    return {};
  });
  control('/behaviour', object({}, wishes), body => {
    behaviour.set(body);
    webhooks.enable();
    return body;
  });

  app.get(
    '/statement',
    { schema: { querystring: object({ phone: string }, { bankId }) } },
    async ({ query }) => books.passbook(`${query.bankId}:${query.phone}`),
  );
  app.get('/shop-statement', async () => ({
    items: bank.settlements.deposits(),
  }));
  app.get('/npci', async () => bank.npci.standing());
  app.get('/webhooks', async () => webhooks.standing());

  app.post('/clock-moved', async () => {
    clock.reload();
    await bank.sweep();
    return {};
  });
}
