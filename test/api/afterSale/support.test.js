import assert from 'node:assert/strict';
import { test } from 'node:test';
import { giveEmail } from '../../../harness/email.js';
import { DAY_S, MINUTE_S } from '../../../rules/time.js';
import { deliverMail } from '../../../server/domains/messaging/mail/smtp.js';
import { deliverNotice } from '../../../server/domains/messaging/notices/deliver.js';
import {
  closeTicket,
  replyToTicket,
} from '../../../server/domains/support/index.js';
import { newId } from '../../../server/platform/ids.js';
import { sendMail, sendNotice } from '../../../server/platform/outbox.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx, controls } = potli;

const REFUND = {
  code: 'refundedToWallet',
  params: { amountP: 12_345_678, title: '{amountP} $& tea' },
};

async function tell({ userId }) {
  await sendNotice(ctx, { userId, ...REFUND });
  await potli.advance(0);
}

const pushesTo = async ({ phone }) =>
  (await controls.get(`/push?phone=${phone}`)).items;
const mailsTo = async to => (await controls.get(`/mail?to=${to}`)).items;
const waitingJobs = name =>
  ctx.db.many`select id from jobs where name = ${name}`;

test('a notice is pushed, and listed in whichever language the user reads', async () => {
  const shopper = await potli.shopper();
  await tell(shopper);
  const text =
    '₹1,23,456.78 for {amountP} $& tea has been refunded to your wallet.';
  assert.deepEqual(
    (await pushesTo(shopper)).map(push => push.text),
    [text],
  );
  assert.equal((await shopper.get('/notices')).items[0].text, text);
  await shopper.patch('/me', { language: 'hi' });
  assert.equal((await shopper.get('/notices')).items[0].title, 'वॉलेट में रिफ़ंड');
});

test('reading leaves unread what came after the list was fetched', async () => {
  const shopper = await potli.shopper();
  await tell(shopper);
  await tell(shopper);
  const { items, unread } = await shopper.get('/notices');
  assert.equal(unread, 2);
  await tell(shopper);
  await shopper.post('/notices/read', { throughId: items[0].id });
  assert.deepEqual(await shopper.get('/notices/unread'), { unread: 1 });
});

test('a tapped notice is read, and the others are not', async () => {
  const shopper = await potli.shopper();
  await tell(shopper);
  await tell(shopper);
  const { items } = await shopper.get('/notices');
  assert.deepEqual(await shopper.post(`/notices/${items[0].id}/read`), {
    unread: 1,
  });
});

test('while the push service is down a notice is listed once, and pushed when it is back', async () => {
  const shopper = await potli.shopper();
  await controls.post('/push/behaviour', { down: true });
  await tell(shopper);
  await potli.advance(MINUTE_S);
  assert.equal((await pushesTo(shopper)).length, 0);
  await controls.post('/push/behaviour', {});
  await potli.advance(MINUTE_S);
  assert.equal((await shopper.get('/notices')).items.length, 1);
  assert.equal((await pushesTo(shopper)).length, 1);
});

test('a push that is a day late is given up', async () => {
  await controls.post('/push/behaviour', { down: true });
  await tell(await potli.shopper());
  await potli.advance(DAY_S + 1);
  await controls.post('/push/behaviour', {});
  assert.deepEqual(await waitingJobs('notices.push'), []);
});

test('with no push provider a notice is still listed', async () => {
  const shopper = await potli.shopper();
  await deliverNotice(
    { ...ctx, providers: {} },
    { id: newId(), userId: shopper.userId, ...REFUND },
  );
  assert.equal((await shopper.get('/notices')).unread, 1);
  assert.deepEqual(await pushesTo(shopper), []);
});

test('a device hears only of its latest sign-in, and nothing once that ends', async () => {
  const [first, second] = [await potli.shopper(), await potli.shopper()];
  const device = { token: 'one-phone', platform: 'android' };
  async function reachesDevice(shopper) {
    const earlier = await pushesTo(shopper);
    await tell(shopper);
    return (await pushesTo(shopper)).length > earlier.length;
  }
  await first.put('/device', device);
  assert.equal(await reachesDevice(first), true);
  await second.put('/device', device);
  assert.equal(await reachesDevice(first), false);
  assert.equal(await reachesDevice(second), true);
  await second.post('/auth/sign-out');
  assert.equal(await reachesDevice(second), false);
});

test('a token that the push service has dropped is forgotten', async () => {
  const shopper = await potli.shopper();
  await shopper.put('/device', { token: 'uninstalled-1', platform: 'ios' });
  await tell(shopper);
  await tell(shopper);
  assert.deepEqual(
    (await pushesTo(shopper)).map(push => push.tokens),
    [['uninstalled-1']],
  );
});

test('mail goes out over SMTP, and a subject cannot add a recipient', async () => {
  const to = 'meera@example.com';
  await sendMail(ctx, {
    to,
    subject: 'नमस्ते\r\nBcc: other@example.com',
    text: '₹210.00 आ गए',
  });
  await potli.advance(0);
  const [mail] = await mailsTo(to);
  assert.equal(mail.text, '₹210.00 आ गए');
  assert.match(mail.subject, /^नमस्ते\s+Bcc/);
  assert.deepEqual(await mailsTo('other@example.com'), []);
});

test('mail to an address that does not exist is not tried again', async () => {
  await sendMail(ctx, {
    to: 'nobody@example.invalid',
    subject: 'Hi',
    text: 'Hi',
  });
  await potli.advance(0);
  assert.deepEqual(await waitingJobs('mail.send'), []);
});

test('mail is not sent in the clear unless the setting says so', async () => {
  const settings = {
    ...ctx.settings,
    SMTP_URL: ctx.settings.SMTP_URL.split('?')[0],
  };
  const mail = {
    id: newId(),
    to: 'clear@example.com',
    subject: 'Hi',
    text: 'Hi',
  };
  await assert.rejects(deliverMail({ ...ctx, settings }, mail), {
    code: 'ETLS',
  });
});

test('a ticket is answered with a push and a mail, closed, and opened again by writing', async () => {
  const shopper = await potli.shopper();
  const mails = await giveEmail(potli, shopper, 'asha@example.com');
  const opened = await shopper.post('/tickets', { text: ' <b>Help</b> ' });
  const ticketId = opened.id;
  const write = text => shopper.post(`/tickets/${ticketId}/messages`, { text });
  await potli.advance(MINUTE_S);
  assert.equal((await write('Anyone?')).waitingSince, opened.waitingSince);

  const reply = {
    ticketId,
    text: 'Here to help',
    agent: 'Ravi',
    clientRequestId: 'a',
  };
  await Promise.all([replyToTicket(ctx, reply), replyToTicket(ctx, reply)]);
  await potli.advance(0);
  const [answered] = (await shopper.get('/tickets')).items;
  assert.equal(answered.status, 'answered');
  assert.deepEqual(
    answered.messages.map(({ from, text }) => `${from}: ${text}`),
    ['user: <b>Help</b>', 'user: Anyone?', 'support: Here to help'],
  );
  assert.deepEqual(
    (await pushesTo(shopper)).map(push => push.about),
    [{ ticketId }],
  );
  assert.deepEqual(
    (await mails()).map(({ subject }) => subject),
    ['Potli support replied', `We have your message: ticket ${opened.number}`],
  );

  assert.equal((await closeTicket(ctx, { ticketId })).status, 'closed');
  assert.equal((await write('One more thing')).status, 'open');
});

test('a ticket sent twice is opened once', async () => {
  const shopper = await potli.shopper();
  const open = text =>
    shopper.post('/tickets', { text, clientRequestId: 'same' });
  await Promise.all([open('Hello'), open('Hello')]);
  await assert.rejects(open('Other'), { code: 'requestIdReused' });
  assert.equal((await shopper.get('/tickets')).items.length, 1);
});

test('another user’s ticket or payment is not found', async () => {
  const [owner, other] = [await potli.shopper(), await potli.shopper()];
  const payment = await owner.pay({
    purpose: 'addMoney',
    amountP: 100,
    method: 'upi',
  });
  const request = { paymentId: payment.id, text: 'Where is it?' };
  const { id, about } = await owner.post('/tickets', request);
  assert.equal(about, payment.title);
  await assert.rejects(other.get(`/tickets/${id}`), { status: 404 });
  for (const path of ['', `/${id}/messages`, `/${id}/close`]) {
    await assert.rejects(other.post(`/tickets${path}`, request), {
      status: 404,
    });
  }
});

test('a bad ticket is refused by its field', async () => {
  const shopper = await potli.shopper();
  for (const text of ['', ' \n\u200b', 'a\u0000', 'a'.repeat(2001), 7]) {
    await assert.rejects(shopper.post('/tickets', { text }), {
      status: 400,
      field: 'text',
    });
  }
  await assert.rejects(
    shopper.post('/tickets', { text: 'Lost', claim: 'notArrived' }),
    {
      status: 400,
      field: 'orderId',
    },
  );
  assert.deepEqual((await shopper.get('/tickets')).items, []);
});
