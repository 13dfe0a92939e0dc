import { sell } from '../../../harness/afterSale.js';
import { fillCart, startOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';

const named = words => new RegExp(`^${words}`);

async function checkout({ potli, open }, { priceP = 119_700, ...wishes } = {}) {
  const shopper = await potli.shopper({ walletP: 125_000, ...wishes });
  await fillCart(
    shopper,
    await addProducts(potli, [{ title: 'Cotton shirt', priceP }]),
  );
  return open({ shopper, route: 'Checkout' });
}

async function payBy(scene, way, button) {
  const app = await checkout(scene);
  await app.tap(way, 'radio');
  await app.tap(named(scene.t(`payment:payBy.${button}`, { app: way })));
  return app;
}

async function verifying({ potli, open, t }) {
  const shopper = await potli.shopper({ bankLink: false });
  const app = await open({ shopper, route: 'BankAccounts' });
  await app.tap(t('bankAccounts:link.title'));
  await app.see('Doorlink');
  return app;
}

async function refusedRefund({ potli, open }) {
  const { shopper, orderId, cancel } = await sell(
    potli,
    [{ priceP: 449_900 }],
    { place: startOrder },
  );
  const { id } = await shopper.pay({
    purpose: 'order',
    refId: orderId,
    amountP: 449_900,
    method: 'card',
  });
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  await potli.bank.post('/behaviour', { failedRefunds: 1 });
  await cancel();
  await potli.advance(0);
  await potli.bank.post('/behaviour', {});
  return open({ shopper, route: 'Payment', params: { id } });
}

async function setDown(potli, down) {
  await potli.bank.post('/behaviour', { down });
  await potli.advance(61);
}

export default {
  async methods(scene) {
    await (await checkout(scene)).tap('PhonePe', 'radio');
  },
  async down({ potli, open, t }) {
    await setDown(potli, [
      { method: 'card' },
      { method: 'upi', bankId: 'tamra' },
    ]);
    try {
      const app = await open({
        route: 'AddMoney',
        params: { amountP: 50_000 },
      });
      await app
        .text(t('payment:errors.isDown'))
        .last()
        .scrollIntoViewIfNeeded();
    } finally {
      await setDown(potli, []);
    }
  },
  async emiByBank(scene) {
    await (await checkout(scene, { priceP: 1_249_900 })).tap(/^EMI/, 'radio');
  },
  async qrCode(scene) {
    const app = await payBy(scene, scene.t('payment:picker.qr'), 'qr');
    await app.see(scene.t('payment:qr.how'));
  },
  async backFromApp(scene) {
    const app = await payBy(scene, 'PhonePe', 'app');
    await app.tap('Switch to Potli');
    await app.see(scene.t('payment:otherMethod'));
  },
  verifyPhone: verifying,
  async wrongSim(scene) {
    const app = await verifying(scene);
    await app.tap(/^SIM 2/, 'radio');
    await app.tap(scene.t('bankAccounts:verify.sendFrom', { slot: 2 }));
    await app.see(scene.t('bankAccounts:errors.wrongSim'));
  },
  async setPin({ open, t }) {
    const app = await open({ route: 'BankAccounts' });
    await app.tap(t('bankAccounts:resetPin'));
    await app.see(t('bankAccounts:proof.why'));
  },
  async upiIdTaken({ potli, open, t }) {
    const other = await potli.shopper();
    const name = `meera${other.phone.slice(-3)}`;
    const [link] = (await other.get('/bank-links')).items;
    await other.patch(`/bank-links/${link.id}`, { vpa: `${name}@potli` });
    const app = await open({ route: 'BankAccounts' });
    await app.tap(t('bankAccounts:chooseId.title'));
    await app.fill(t('bankAccounts:upiId'), name);
    await app.tap(t('bankAccounts:chooseId.save'));
    await app.see(t('bankAccounts:chooseId.free'));
  },
  refusedRefund,
  async redirectRefund(scene) {
    const app = await refusedRefund(scene);
    await app.tap(scene.t('payment:redirect.choose'));
    await app.tap(named(scene.t('payment:redirect.toAccount')), 'radio');
  },
};
