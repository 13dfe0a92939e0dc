import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendJson } from '../../../dev/support/http.js';
import {
  confirmEmail,
  giveEmail,
  linkIn,
  mailsTo,
} from '../../../harness/email.js';
import { placeOrder } from '../../../harness/orders.js';
import { startPotli } from '../../../harness/potli.js';
import { addProducts } from '../../../harness/products.js';
import { buy } from '../../../harness/partnerOrders.js';
import { signInByApi } from '../../../harness/signIn.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S } from '../../../rules/time.js';
import { loadSnapshot, releases } from '../../releases/snapshot.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const REQUEST = 'Confirm your e-mail address';

const subjectsTo = async address =>
  (await mailsTo(potli, address)).map(({ subject }) => subject);

test('a stranger’s address gets one request, with none of the sender’s text, and nothing else', async () => {
  const email = 'stranger@example.com';
  const sender = await potli.shopper({ name: 'Visit evil.example' });
  for (const address of [email, 'other@example.com', email]) {
    await sender.patch('/me', { email: address });
  }
  const order = await placeOrder(
    sender,
    await addProducts(potli, [{ priceP: rupees(600) }]),
  );
  await sender.post(`/orders/${order.id}/cancel`);
  await sender.post('/tickets', { text: 'Visit evil.example' });

  const [request, ...others] = await mailsTo(potli, email);
  assert.deepEqual([request.subject, others], [REQUEST, []]);
  const page = await sendJson('GET', linkIn(request));
  assert.match(page.body, /Yes, confirm this address/);
  assert.doesNotMatch(request.text + page.body, /evil/);
  const me = await sender.get('/me');
  assert.deepEqual([me.email, me.isEmailConfirmed], [email, false]);
});

test('an address is asked three times a day at most, by all accounts together', async () => {
  const email = 'pestered@example.com';
  const senders = await Promise.all([1, 2, 3, 4].map(() => potli.shopper()));
  await Promise.all(senders.map(sender => sender.patch('/me', { email })));
  await assert.rejects(senders[0].post('/me/email-confirmation'), {
    status: 429,
  });
  assert.equal((await subjectsTo(email)).length, 3);
});

test('a link lasts a week, can be sent again, and confirms one address of one account', async () => {
  const email = 'late@example.com';
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  await shopper.patch('/me', { email });
  await potli.advance(7 * DAY_S);
  await confirmEmail(potli, email);
  assert.equal(
    (await shopper.post('/me/email-confirmation')).isEmailConfirmed,
    false,
  );
  await confirmEmail(potli, email);
  assert.equal((await shopper.get('/me')).isEmailConfirmed, true);
  assert.equal((await other.patch('/me', { email })).isEmailConfirmed, false);
  const changed = await shopper.patch('/me', { email: 'next@example.com' });
  assert.equal(changed.isEmailConfirmed, false);
});

test('an address typed on a booking gets its ticket only once it is confirmed', async () => {
  const email = 'aunt@example.com';
  const shopper = await potli.shopper({ walletP: rupees(50_000) });
  await giveEmail(potli, shopper, 'nephew@example.com');
  const { pnr } = await buy(potli, shopper, 'flight', { email });
  assert.deepEqual(await subjectsTo(email), [REQUEST]);
  await confirmEmail(potli, email);
  await confirmEmail(potli, email);
  assert.deepEqual(await subjectsTo(email), [
    `Your ticket: Delhi – Mumbai, PNR ${pnr}`,
    REQUEST,
  ]);
});

test('an address stored by 0.1.0 keeps getting mail', async t => {
  const email = 'early@example.com';
  const snapshot = Object.fromEntries(releases())['0.1.0'];
  snapshot.statements.push(
    `update users set email = '${email}' where phone = '${snapshot.phone}'`,
  );
  const upgraded = await startPotli({
    prepare: env => loadSnapshot(env, snapshot),
  });
  t.after(upgraded.close);
  const shopper = await signInByApi(upgraded, snapshot.phone);
  const { number } = await shopper.post('/tickets', { text: 'Hello' });
  const mails = await mailsTo(upgraded, email);
  assert.ok(mails.some(({ subject }) => subject.includes(number)));
  assert.ok(!mails.some(linkIn));
});
