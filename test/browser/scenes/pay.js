import { sell } from '../../../harness/afterSale.js';
import { startOrder } from '../../../harness/orders.js';
import { phoneBook } from '../../../harness/phoneBook.js';
import { newAccount } from '../../../harness/partnerOrders.js';
import {
  receiveMoney,
  sendMoney,
  startTransfer,
  withoutBankLink,
} from '../../../harness/transfers.js';
import { MINUTE_S } from '../../../rules/time.js';
import { bankPage, enterCard, enterPin } from '../../support/bankPage.js';

const ROHAN = {
  vpa: 'rohan.vasant.kulkarni@tamra',
  amountP: 245_000,
  note: 'Coorg trip share',
};

async function payer(potli) {
  const shopper = await potli.shopper({ walletP: 75_000, name: 'Meera Nair' });
  for (const name of [
    'tenzin.dorjee',
    'zoya.mirza',
    'lata.nair',
    'kabir.sethi',
    'venkatalakshmi.subrahmanyam.chakravarthy',
  ]) {
    await sendMoney(potli, shopper, {
      payeeVpa: `${name}@tamra`,
      amountP: name.length * 12_500,
    });
  }
  await sendMoney(
    potli,
    shopper,
    { payeeVpa: 'kabir.sethi@tamra' },
    { outcome: 'debitedThenFailed' },
  );
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    amountP: 50_000,
    method: 'card',
  });
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  await shopper.post('/saved-billers', newAccount());
  await receiveMoney(potli, shopper);
  const payeeVpa = 'gulmohar.tea.stall@tamra';
  await sendMoney(
    potli,
    shopper,
    { payeeVpa, amountP: 6000, qrText: `upi://pay?pa=${payeeVpa}` },
    { outcome: 'silent' },
  );
  await potli.advance(0);
  return shopper;
}

const ofPayer =
  (route, options) =>
  async ({ potli, open }) =>
    open({ shopper: await payer(potli), route, ...options });

const ofNewUser =
  (route, params) =>
  async ({ potli, open }) =>
    open({
      shopper: await withoutBankLink(await potli.shopper()),
      route,
      params,
    });

const tapPay = (app, t) =>
  app.tap(
    new RegExp(t('sendMoney:payName', { name: 'Rohan Vasant Kulkarni' })),
  );

const transferEnding =
  (headline, behaviour) =>
  async ({ potli, open, t }) => {
    await potli.bank.post('/behaviour', behaviour);
    const app = await open({ route: 'Amount', params: ROHAN });
    await tapPay(app, t);
    await enterPin(app);
    await app.see(t(`payment:headlines.${headline}`));
    await potli.advance(0);
    await potli.bank.post('/behaviour', {});
  };

const SHOES = [{ title: 'Running shoes', priceP: 449_900 }];

async function unpaidOrder({ potli, open }) {
  const { shopper, orderId } = await sell(potli, SHOES, {
    place: startOrder,
    walletP: 125_000,
  });
  return open({ shopper, route: 'PayOrder', params: { orderId } });
}

/** Films a plain counter, since the screenshots' browser has no camera. */
const counterCamera = page =>
  page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const counter = document.createElement('canvas').getContext('2d');
      const stream = counter.canvas.captureStream();
      counter.fillStyle = '#6b5943';
      counter.fillRect(0, 0, 300, 150);
      return stream;
    };
  });

export default {
  hub: ofPayer('Pay'),
  send: ofPayer('SendMoney', { beforeLoad: phoneBook('authorized') }),
  amount: ({ open }) => open({ route: 'Amount', params: ROHAN }),
  async scan({ open, t }) {
    const app = await open({ route: 'Scan', beforeLoad: counterCamera });
    await app.see(t('scan:point'));
  },
  receipt: transferEnding('success', {}),
  pending: transferEnding('pending', { afterApproval: { outcome: 'silent' } }),
  reversal: transferEnding('failed', {
    afterApproval: { outcome: 'debitedThenFailed' },
    slowReversals: 1,
  }),
  async timedOut({ potli, open }) {
    const shopper = await potli.shopper();
    const { payment } = await sendMoney(
      potli,
      shopper,
      {},
      { outcome: 'silent' },
    );
    await potli.advance(5 * MINUTE_S);
    await open({ shopper, route: 'Payment', params: { id: payment.id } });
  },
  async unconfirmed({ potli, open }) {
    const shopper = await potli.shopper();
    const { payment } = await startTransfer(shopper);
    await open({ shopper, route: 'Payment', params: { id: payment.id } });
  },
  async paidTwice({ potli, open, t }) {
    const shopper = await potli.shopper();
    const late = { outcome: 'success', delayS: 6 * MINUTE_S };
    const { payment } = await sendMoney(potli, shopper, {}, late);
    await potli.advance(5 * MINUTE_S);
    await sendMoney(potli, shopper);
    await potli.advance(MINUTE_S);
    const app = await open({
      shopper,
      route: 'Payment',
      params: { id: payment.id },
    });
    await app.see(t('sendMoney:paidTwice.title'));
  },
  async repeatedTopUp({ potli, open, t }) {
    const shopper = await potli.shopper();
    const params = { amountP: 50_000 };
    await shopper.pay({ purpose: 'addMoney', method: 'upi', ...params });
    const app = await open({ shopper, route: 'AddMoney', params });
    await app.tap(new RegExp(t('payment:payBy.upi')));
    await app.see(t('payment:repeat.cancel'));
  },
  async received({ potli, open }) {
    const shopper = await potli.shopper();
    const id = await receiveMoney(potli, shopper);
    await open({ shopper, route: 'Received', params: { id } });
  },
  noSuchPayee: ({ open }) =>
    open({ route: 'Amount', params: { vpa: 'nobody@tamra' } }),
  async savedCards({ open, t }) {
    const app = await open({ route: 'AddMoney', params: { amountP: 50_000 } });
    await app.tap(new RegExp(t('payment:picker.methods.card')), 'radio');
    await app.tap(new RegExp(t('payment:picker.saveCard')), 'checkbox');
    await app.tap(new RegExp(t('payment:payBy.card')));
    await enterCard(app);
    await app.see(t('payment:headlines.success'));
    await app.go('SavedCards');
  },
  transactions: ofPayer('Transactions'),
  addMoney: ({ open }) => open({ route: 'AddMoney' }),
  statement: ofPayer('WalletStatement'),
  myQr: ({ open }) => open({ route: 'MyQr' }),
  bankAccounts: ({ open }) => open({ route: 'BankAccounts' }),
  newUser: ofNewUser('Pay'),
  async linking(scene) {
    const app = await ofNewUser('Amount', ROHAN)(scene);
    await tapPay(app, scene.t);
    await app.see('Tamra Bank');
  },
  contactsDenied: ({ open }) =>
    open({ route: 'SendMoney', beforeLoad: phoneBook('denied') }),
  async bankPad({ open, t }) {
    const app = await open({ route: 'Amount', params: ROHAN });
    await tapPay(app, t);
    await bankPage(app).getByRole('heading').waitFor();
  },
  async emi(scene) {
    await (await unpaidOrder(scene)).tap(/^EMI/, 'radio');
  },
  async wrongPin(scene) {
    const { t } = scene;
    const app = await unpaidOrder(scene);
    await app.tap(new RegExp(t('payment:picker.useWallet')), 'switch');
    await app.tap(new RegExp(t('payment:payBy.upi')));
    await enterPin(app, '0000');
    await app.see(t('payment:noOrder.title'));
  },
  async refunded({ potli, open }) {
    const { shopper, order, cancel } = await sell(potli, SHOES, {
      walletP: 125_000,
    });
    await cancel();
    await open({ shopper, route: 'Payment', params: { id: order.paymentId } });
  },
};
