import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { giveEmail } from '../../../harness/email.js';
import { eventually } from '../../../harness/eventually.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { HOUR_S, istDay, startOfIstDay } from '../../../rules/time.js';
import { commonSettings } from '../../../server/context.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';
import { advanceOrder } from '../../../server/domains/commerce/index.js';
import { takeNumber } from '../../../server/domains/commerce/invoices/numbering.js';
import { holdBackUnratedProducts } from '../../../server/domains/commerce/seller/unrated.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { productionSettings } from '../../../server/serve.js';
import { pageCountOf } from '../../support/pdf.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx } = potli;
const admin = await staffClient(potli, 'admin');

const KETTLES = [{ title: 'Kettle', priceP: rupees(590), qty: 2 }];

async function ship(goods = KETTLES, how) {
  const sale = await sell(potli, goods, how);
  await sale.advance('shipped');
  return sale;
}

function withoutSetting(t, name) {
  const value = ctx.settings[name];
  ctx.settings[name] = undefined;
  t.after(() => Object.assign(ctx.settings, { [name]: value }));
}

const amountsOf = async sale =>
  (await sale.invoices()).map(({ kind, total }) => [kind, total.amountP]);

test('an invoice is issued at dispatch, once, at the demo’s 18% for a product with no rate', async () => {
  const sale = await sell(potli, KETTLES);
  await sale.advance('packed');
  assert.deepEqual(await sale.invoices(), []);
  const dispatch = () =>
    admin.post(`/orders/${sale.orderId}/advance`, { status: 'shipped' });
  await Promise.all([dispatch(), dispatch()]);
  const [{ number, lines, total }, ...others] = await sale.invoices();
  assert.match(number, /^P\/\d\d-\d\d\/0000001$/);
  assert.deepEqual([lines[0].rate, total.cgstP, others], [18, rupees(90), []]);
  const stranger = await potli.shopper();
  await assert.rejects(stranger.get(`/orders/${sale.orderId}/invoices`), {
    status: 404,
  });
});

test('a dispatch that is rolled back leaves no gap', async () => {
  const sale = await sell(potli, KETTLES);
  await sale.advance('packed');
  const failing = ctx.db.transaction(async () => {
    await advanceOrder(ctx, { orderId: sale.orderId, status: 'shipped' });
    throw new Error('the power failed');
  });
  await assert.rejects(failing, /the power failed/);
  await sale.advance('shipped');
  assert.match((await sale.invoices())[0].number, /0000002$/);
});

test('a failed delivery, or a guarantee that ends the order, credits all that is left', async () => {
  const whole = [
    ['invoice', rupees(1180)],
    ['creditNote', rupees(1180)],
  ];
  const [refused, lost] = [await ship(), await ship()];
  await refused.advance('cancelled');
  assert.deepEqual(await amountsOf(refused), whole);

  await lost.guarantee(rupees(100));
  assert.deepEqual(await amountsOf(lost), whole.slice(0, 1));
  await lost.guarantee(rupees(1080));
  assert.deepEqual(await amountsOf(lost), whole);
});

test('units that the guarantee has credited are not credited again by their open return', async () => {
  const sale = await ship();
  await sale.advance('returnRequested');
  await sale.guarantee(rupees(1180));
  await sale.advance('refunded');
  assert.equal((await sale.invoices()).length, 2);
});

test('a business gets its taxed and untaxed goods on two documents, each with its own note', async () => {
  const buyerGstin = '29ZZZCZ0000Z1ZX';
  const sale = await ship([...KETTLES, { priceP: rupees(40), gstRateBp: 0 }], {
    buyerGstin,
  });
  await sale.advance('refunded');
  const documents = await sale.invoices();
  assert.deepEqual(
    documents.map(each => [
      each.title,
      each.total.amountP,
      each.creditedNumber,
    ]),
    [
      ['Tax invoice', rupees(1180), null],
      ['Bill of supply', rupees(40), null],
      ['Credit note', rupees(1180), documents[0].number],
      ['Credit note', rupees(40), documents[1].number],
    ],
  );
  assert.ok(documents.every(each => each.buyerGstin === buyerGstin));
});

test('the pincode gives the place of supply of an address that names no state', async () => {
  const sale = await sell(potli, KETTLES);
  await ctx.db.run`
    update orders set address = address || '{"state": "Madras", "pincode": "600001"}' where id = ${sale.orderId}`;
  await sale.advance('shipped');
  const [{ placeOfSupply, taxes }] = await sale.invoices();
  assert.deepEqual([placeOfSupply, taxes], ['33', 'IGST']);
});

test('a seller with no GSTIN gives a plain bill, and its note stays untaxed after registering', async t => {
  let sale;
  await t.test('before registering', async before => {
    withoutSetting(before, 'SELLER_GSTIN');
    sale = await ship([{ priceP: rupees(590), hsn: '6204', gstRateBp: 500 }]);
  });
  await sale.advance('refunded');
  assert.deepEqual(
    (await sale.invoices()).map(({ title, total }) => [title, total.taxableP]),
    [
      ['Bill', rupees(590)],
      ['Credit note', rupees(590)],
    ],
  );
});

test('a real shop names a product with no rate, and does not show, sell or ship it until it has one', async t => {
  const sale = await sell(potli, [
    { sku: '0-UNRATED', title: 'Brass samovar', priceP: rupees(590) },
  ]);
  const [{ productId }] = sale.lines;
  const assertFound = total =>
    eventually(async () =>
      assert.equal(
        (await sale.shopper.get('/products?q=samovar')).total,
        total,
      ),
    );
  await assertFound(1);
  withoutSetting(t, 'ASSUMED_GST_RATE_BP');
  t.after(() => holdBackUnratedProducts(ctx));
  await holdBackUnratedProducts(ctx);
  await assertFound(0);
  const { status, stock } = await sale.shopper.get(`/products/${productId}`);
  assert.deepEqual([status, stock], ['unrated', 0]);
  const { items } = await admin.get('/unrated-products');
  assert.ok(items.some(({ sku }) => sku === '0-UNRATED'));
  await assert.rejects(sell(potli, KETTLES), { code: 'notOnSale' });
  await assert.rejects(sale.advance('shipped'), {
    code: 'gstRateMissing',
    skus: ['0-UNRATED'],
  });
  await updateProduct(ctx, productId, { gstRateBp: 500 });
  await assertFound(1);
  await sale.advance('shipped');
  assert.equal((await sale.invoices())[0].lines[0].rate, 5);
});

test('`potli serve` has no setting by which to assume a rate', () =>
  assert.ok(
    !('ASSUMED_GST_RATE_BP' in { ...commonSettings, ...productionSettings }),
  ));

test('the invoice and the credit note are mailed as PDFs', async () => {
  const sale = await sell(potli, KETTLES);
  const mails = await giveEmail(potli, sale.shopper, 'bills@example.com');
  await sale.advance('refunded');
  const attached = (await mails())
    .flatMap(mail => mail.attachments ?? [])
    .reverse();
  assert.deepEqual(
    attached.map(({ filename }) => filename.replace(/[\d-]+\.pdf$/, '')),
    ['Tax-invoice-P', 'Credit-note-C'],
  );
});

test('an invoice outlives the account, and the database refuses to change it', async () => {
  const sale = await ship();
  await sale.advance('delivered');
  const { name } = sale.order.address;
  await sale.shopper.delete('/me');
  await potli.advance(0);
  const { items } = await admin.get(`/orders/${sale.orderId}/invoices`);
  assert.equal(await pageCountOf(await fetch(items[0].pdfUrl)), 1);
  const { buyer } = await ctx.db
    .one`select buyer from invoices where id = ${items[0].id}`;
  assert.deepEqual([buyer.name, buyer.address.line1], [name, '14 Palm Grove']);
  await assert.rejects(
    ctx.db.run`update invoices set title = ''`,
    /append-only/,
  );
  await assert.rejects(ctx.db.run`delete from invoice_lines`, /append-only/);
});

test('the books name a gap in the numbers, and an order that differs from its invoice', async () => {
  const { order } = await ship();
  async function shift(by) {
    await ctx.db
      .run`update invoice_series set last_serial = last_serial + ${by} where series like 'P%'`;
    await ctx.db.run`
      update orders set total_p = total_p + ${by}, delivery_fee_p = delivery_fee_p + ${by} where id = ${order.id}`;
  }
  await shift(1);
  const differences = (await checkBooks(ctx).finally(() => shift(-1))).join(
    '\n',
  );
  assert.match(differences, /^Series P\S+ has given out/m);
  assert.match(
    differences,
    /shipped for ₹1,180.01, but its invoices come to ₹1,180.00/,
  );
});

test('an order of 100 lines runs over pages, and its address works only as signed and for an hour', async () => {
  const title = 'हाथ से बुनी हुई शुद्ध बनारसी रेशमी साड़ी, ज़री के किनारे के साथ';
  const sale = await ship(Array(100).fill({ title, priceP: rupees(99) }));
  const [{ pdfUrl }] = await sale.invoices();
  assert.ok((await pageCountOf(await fetch(pdfUrl))) > 3);
  assert.equal(
    (await fetch(pdfUrl.replace('expiresMs=1', 'expiresMs=2'))).status,
    404,
  );
  await potli.advance(HOUR_S);
  assert.equal((await fetch(pdfUrl)).status, 404);
});

test('numbers start again on 1 April in India', async () => {
  const year = Number(istDay(ctx.clock.now()).slice(0, 4)) + 1;
  const numberAt = time =>
    ctx.db.transaction(async () => {
      const { number } = await takeNumber(
        { ...ctx, clock: { now: () => time } },
        'invoice',
      );
      throw new Error(number);
    });
  const april = startOfIstDay(`${year + 1}-04-01`);
  const [last, first, next] = [year, year + 1, year + 2].map(
    each => each % 100,
  );
  await assert.rejects(numberAt(new Date(april - 1)), {
    message: `P/${last}-${first}/0000001`,
  });
  await assert.rejects(numberAt(april), {
    message: `P/${first}-${next}/0000001`,
  });
});
