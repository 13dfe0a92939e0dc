import assert from 'node:assert/strict';
import { test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { phoneBook } from '../../harness/phoneBook.js';
import {
  bankAmounts,
  sendMoney,
  withoutBankLink,
} from '../../harness/transfers.js';
import { parseUpiQr } from '../../rules/index.js';
import { enterPin, setNewPin } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { fakeCamera } from '../support/fakeCamera.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const camera = fakeCamera(potli.env.DATA_DIR);
const browser = await browserForTests(potli, { args: camera.args });

const ANYONE = 'Name, mobile number or UPI ID';
const STALL = 'upi://pay?pa=gulmohar.tea%40tamra&pn=Reserve%20Bank';

async function open({ shopper, ...options }) {
  shopper ??= await potli.shopper();
  return { shopper, app: await browser.openApp({ shopper, ...options }) };
}

function scan(text) {
  camera.show(text);
  return open({ route: 'Scan', permissions: ['camera'] });
}

const amountField = app => app.page.getByRole('textbox', { name: 'Amount' });

async function sharedPicture(app) {
  const url = await app.page.waitForFunction(() => window.shared?.at(-1).url);
  const png = Buffer.from((await url.jsonValue()).split(',')[1], 'base64');
  return sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
}

test('₹250.50 goes to a UPI ID, the PIN goes only to the bank, and the receipt is shared', async () => {
  const { shopper, app } = await open({
    route: 'Pay',
    beforeLoad: phoneBook('authorized'),
  });
  const withPin = [];
  app.page.on(
    'request',
    request =>
      /\bpin\b/i.test(request.postData()) &&
      withPin.push(new URL(request.url()).origin),
  );
  await app.tap('To contact');
  await app.fill(ANYONE, ' Rohan.Kulkarni@Tamra');
  await app.tap(/^Pay rohan.kulkarni@tamra/);
  await app.see('Name verified by bank');
  await app.fill('Amount', '1,00,000.01');
  await app.tap(/^Pay Rohan/);
  await app.see('UPI allows up to ₹1,00,000.00');
  await app.fill('Amount', '250.50');
  await app.fill('Note', 'Coorg trip');
  await app.see('Two hundred fifty rupees and fifty paise');
  await app.page
    .getByRole('button', { name: 'Pay Rohan Kulkarni ₹250.50' })
    .dblclick();
  await enterPin(app);
  await app.see('Payment successful');
  const { items } = await shopper.get('/payments');
  await app.see(items[0].gatewayRef);
  await app.see('Coorg trip');
  assert.deepEqual(
    [items.length, await bankAmounts(potli, shopper), withPin],
    [1, [-25_050], [potli.urls.bank]],
  );
  await app.tap('Share');
  assert.equal((await sharedPicture(app)).info.width, 390);
  await app.pressBack();
  await app.see('−₹250.50');
  assert.equal((await app.route()).name, 'Pay');
});

test('a recent payee is paid in three taps, the warning of a repeat included', async () => {
  const shopper = await potli.shopper();
  await sendMoney(potli, shopper);
  const { app } = await open({ shopper, route: 'ToUpiId' });
  await app.tap('Rohan');
  await app.fill('Amount', '250.50');
  await app.tap('Pay Rohan Kulkarni ₹250.50');
  await app.see('You sent Rohan Kulkarni the same amount');
  assert.equal((await shopper.get('/payments')).items.length, 1);
  await app.tap('Send again');
  await enterPin(app);
  await app.tap('Pay again');
  assert.equal(await amountField(app).inputValue(), '250.50');
  assert.deepEqual(await bankAmounts(potli, shopper), [-25_050, -25_050]);
});

test('money from another user appears on the hub by itself, and they are paid back in a grouped amount', async () => {
  const { shopper, app } = await open({ route: 'Pay' });
  await app.see('No transactions yet');
  await app.settle();
  const payer = await potli.shopper({ name: 'Lata Nair' });
  await sendMoney(potli, payer, { payeeVpa: shopper.vpa, note: 'Coorg trip' });
  await app.tap(/^Lata Nair .* \+₹250.50$/);
  await app.see('Coorg trip');
  await app.tap('Pay Lata Nair');
  await amountField(app).pressSequentially('100000');
  assert.equal(await amountField(app).inputValue(), '1,00,000');
  await app.see('One lakh rupees');
});

test('Acceptance check 7: with contacts denied, Send money shows only UPI ID entry', async () => {
  const { app } = await open({
    route: 'SendMoney',
    beforeLoad: phoneBook('denied'),
  });
  await app.see('Open settings');
  assert.equal(
    await app.page.getByRole('textbox').getAttribute('aria-label'),
    'UPI ID',
  );
  assert.equal(await app.text(/^Contacts$|\+91/).count(), 0);
  await app.fill('UPI ID', 'Aarti');
  await app.tap('Continue');
  await app.see('Enter a UPI ID such as name@bank.');
  await app.fill('UPI ID', 'nobody@tamra');
  await app.tap('Continue');
  await app.see('No account has this UPI ID');
});

test('a permission request that never returns leaves UPI ID entry usable, and is timed out', async () => {
  const { app } = await open({ beforeLoad: phoneBook('never') });
  await app.page.clock.install({ time: potli.ctx.clock.now() });
  await app.go('SendMoney');
  await app.fill('UPI ID', 'zoya@ybl');
  await app.page.clock.fastForward(5000);
  await app.see('Open settings');
  await app.tap('Continue');
  await app.see('Name verified by bank');
});

test('5,000 contacts are merged, drawn a screen at a time, and stay on the phone', async () => {
  const saved = Array.from({ length: 4998 }, (_, n) => [
    `Person ${n}`,
    String(7_000_000_000 + n),
  ]);
  saved.push(
    ['Uncle', '\u202a91234 56780\u202c'],
    ['Uncle', '+91 91234 56780', '8812345699'],
  );
  const { app } = await open({ beforeLoad: phoneBook('authorized', saved) });
  const sent = [];
  app.page.on(
    'request',
    request => request.postData() && sent.push(request.postData()),
  );
  await app.go('SendMoney');
  await app.see('5000');
  assert.ok((await app.text(/^Person/).count()) < 200);
  await app.text('Person 1').first().hover();
  await app.page.mouse.wheel(0, 50_000);
  await app.gone(/^Person 1$/);
  await app.fill(ANYONE, 'person 4');
  await app.see(/^Person 1004$/);
  await app.fill(ANYONE, 'uncle');
  await app.tap('Uncle +91 88••• ••699');
  await app.see('This number is not on UPI');
  await app.tap('Go back');
  await app.tap('Uncle +91 91••• ••780');
  await app.see('9123456780@tamra');
  assert.equal(await app.text('Uncle').count(), 0);
  assert.deepEqual(sent.join().match(/"\d{10}"/g), [
    '"8812345699"',
    '"9123456780"',
  ]);
});

test('a new user links an account and sets its PIN on the way, and keeps what was typed', async () => {
  const shopper = await withoutBankLink(await potli.shopper());
  const { app } = await open({
    shopper,
    route: 'Amount',
    params: { vpa: 'zoya@ybl' },
  });
  await app.fill('Amount', '1990.10');
  await app.fill('Note', 'Rent');
  await app.tap(/^Pay Zoya/);
  await app.tap('Kesar Co-operative Bank');
  await app.see('has no account under your number');
  await app.tap('Neelam Bank');
  await setNewPin(app, '2468');
  await enterPin(app, '2468');
  for (const words of [
    'Payment successful',
    '₹1,990.10',
    'Rent',
    /^Neelam Bank/,
  ]) {
    await app.see(words);
  }
});

test('Acceptance check 8: a scanned code without an amount leaves the amount empty and required', async () => {
  const { shopper, app } = await scan(STALL);
  await app.see('Gulmohar Tea');
  assert.equal(await app.text('Reserve Bank').count(), 0);
  assert.equal(await amountField(app).inputValue(), '');
  await app.tap('Pay Gulmohar Tea');
  await app.see('Enter an amount');
  assert.deepEqual((await shopper.get('/payments')).items, []);
  await app.fill('Amount', '60');
  await app.tap(/^Pay Gulmohar/);
  await enterPin(app);
  await app.see('Payment successful');
});

test('one scan is one read, and scanning works again after going back', async () => {
  const { app } = await scan(`${STALL}&am=60`);
  await app.see('This code sets the amount.');
  assert.deepEqual(
    [await amountField(app).inputValue(), await amountField(app).isEditable()],
    ['60.00', false],
  );
  camera.show('upi://pay?pa=anna.seva@icici&mam=11');
  await app.pressBack();
  await app.see('Anna Seva');
  await app.fill('Amount', '10');
  await app.tap(/^Pay Anna/);
  await app.page.getByRole('alert').getByText('at least ₹11.00').waitFor();
  camera.show('WIFI:S:Gulmohar;;');
  await app.pressBack();
  await app.see('It isn’t a UPI payment code.');
});

test('without the camera, Scan says why and takes a UPI ID', async () => {
  const { app } = await open({ route: 'Scan', permissions: [] });
  await app.see('Allow the camera to scan');
  await app.fill('Enter a UPI ID instead', 'zoya@ybl');
  await app.tap('Continue');
  await app.see('Name verified by bank');
});

test('a link from another app opens the confirmation, and never pays by itself', async () => {
  const { shopper, app } = await open({
    link: 'upi://pay?pa=books.online@tamra&am=19.99',
  });
  await app.see('This link asks you to send money');
  await app.see('Nineteen rupees and ninety-nine paise');
  await app.openLink('upi://mandate?pa=zoya@ybl');
  await app.see('It is a UPI mandate');
  await app.openLink(`${STALL}&am=150000`);
  await app.see('It asks for more than UPI’s limit');
  assert.deepEqual((await shopper.get('/payments')).items, []);
});

test('the shared picture of my QR code scans as my UPI ID, with a plain @ and the amount that I ask for', async () => {
  const { shopper, app } = await open({
    shopper: await potli.shopper({ name: 'मीरा & Co' }),
    route: 'MyQr',
  });
  await app.see('मीरा & Co');
  await app.tap('Ask for an amount');
  await app.fill('Amount', '1,250.50');
  await app.fill('Note', 'Tea & rent');
  await app.tap('Make the code');
  await app.gone('Make the code');
  await app.tap('Share my QR code');
  const { data, info } = await sharedPicture(app);
  const text = jsQR(data, info.width, info.height).data;
  assert.ok(text.includes(`pa=${shopper.vpa}&`));
  const { payeeName, amountP, note } = parseUpiQr(text);
  assert.deepEqual(
    [payeeName, amountP, note],
    ['मीरा & Co', 125_050, 'Tea & rent'],
  );
});
