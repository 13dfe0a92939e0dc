import { receiveMoney, sendMoney } from '../../../harness/transfers.js';
import { istMonth } from '../../../rules/months.js';
import { addMonths } from '../../../rules/time.js';

const ROHAN = {
  vpa: 'rohan.vasant.kulkarni@kesar',
  name: 'Rohan Vasant Kulkarni',
};
const SHOP = { payeeVpa: 'gulmohar.stores@tamra', amountP: 50_000 };
const EARLIER_MONTHS_P = [
  [864_000, 1_031_500],
  [590_000, 1_420_000],
  [720_000, 1_160_000],
  [380_000, 760_000],
  [520_000, 930_000],
];

async function complainOfShop(potli, shopper) {
  const { payment } = await sendMoney(potli, shopper, SHOP);
  await shopper.post(`/payments/${payment.id}/complaints`, { reason: 'U022' });
  return payment;
}

async function friendOfRohan(potli) {
  const shopper = await potli.shopper();
  const receive = (amountP, note) =>
    receiveMoney(potli, shopper, { payerName: ROHAN.name, amountP, note });
  const send = (amountP, note, answer) =>
    sendMoney(potli, shopper, { payeeVpa: ROHAN.vpa, amountP, note }, answer);
  await receive(64_000, 'Film tickets');
  await send(22_000, 'Auto fare', { outcome: 'declined' });
  await send(38_000, 'Dosa breakfast');
  await send(245_000, 'Coorg trip share');
  await complainOfShop(potli, shopper);
  await receive(120_000, 'Petrol, my half');
  return shopper;
}

// The scenes share one clock, so these two write the past in place of waiting for it.
const addEarlierMonths = ({ ctx: { db, clock } }, { userId }) =>
  Promise.all(
    EARLIER_MONTHS_P.map(
      ([inP, outP], ago) => db.run`
        insert into month_totals values (${userId}, ${addMonths(istMonth(clock.now()), -1 - ago)}, ${inP}, ${outP})`,
    ),
  );

const backdate = ({ ctx: { db } }, { id }) =>
  db.run`update payments set created_at = created_at - interval '4 days' where id = ${id}`;

export default {
  person: async ({ potli, open }) =>
    open({
      shopper: await friendOfRohan(potli),
      route: 'Person',
      params: ROHAN,
    }),
  async history({ potli, open }) {
    const shopper = await friendOfRohan(potli);
    await addEarlierMonths(potli, shopper);
    await open({ shopper, route: 'Transactions' });
  },
  async historySearch({ potli, open, t }) {
    const app = await open({
      shopper: await friendOfRohan(potli),
      route: 'Transactions',
    });
    await app.tap(t('transactions:openSearch'));
  },
  async statementPeriods({ open, t }) {
    const app = await open({ route: 'Transactions' });
    await app.tap(t('transactions:statement.download'));
    await app.see(t('transactions:statement.format'));
  },
  async complaint({ potli, open }) {
    const shopper = await potli.shopper();
    const { id } = await complainOfShop(potli, shopper);
    await open({ shopper, route: 'Complaint', params: { paymentId: id } });
  },
  async complaining({ potli, open, t }) {
    const shopper = await potli.shopper();
    const { payment } = await sendMoney(potli, shopper, SHOP);
    const app = await open({
      shopper,
      route: 'Payment',
      params: { id: payment.id },
    });
    await app.tap(t('complaints:raise.action'));
    await app.tap(t('complaints:reasons.U022'), 'radio');
  },
  async lateReversal({ potli, open }) {
    const shopper = await potli.shopper();
    await potli.bank.post('/behaviour', { slowReversals: 1 });
    const { payment } = await sendMoney(
      potli,
      shopper,
      {},
      { outcome: 'debitedThenFailed' },
    );
    await potli.bank.post('/behaviour', {});
    await backdate(potli, payment);
    await open({ shopper, route: 'Payment', params: { id: payment.id } });
  },
  toUpiId: ({ open }) => open({ route: 'ToUpiId' }),
  toAccount: ({ open }) => open({ route: 'ToAccount' }),
  async toSelf({ potli, open }) {
    const shopper = await potli.shopper();
    await shopper.post('/bank-links', {
      accountRef: `neelam:${shopper.phone}`,
    });
    await open({ shopper, route: 'ToSelf' });
  },
  async stranger({ open, t }) {
    const app = await open({
      route: 'Amount',
      params: { vpa: 'zoya.mirza@ybl', amountP: 2_500_000 },
    });
    await app.tap(new RegExp(t('sendMoney:payName', { name: 'Zoya Mirza' })));
    await app.see(t('sendMoney:stranger.confirm'));
  },
  async asking({ open, t }) {
    const app = await open({ route: 'MyQr', params: { startsAsking: true } });
    await app.fill(t('payment:amount'), '2450');
    await app.fill(t('sendMoney:note'), 'Coorg trip share');
    await app.tap(t('pay:myQr.makeCode'));
    await app.gone(t('pay:myQr.askHint'));
  },
  async locked({ open, t }) {
    const app = await open({ route: 'Account' });
    await app.changePhone({ lock: 'asks' });
    await app.go('Pay');
    await app.tap('Cancel');
    await app.changePhone({ lock: 'opens' });
    await app.see(t('pay:lock.title'));
  },
};
