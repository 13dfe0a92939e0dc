import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { giveEmail } from '../../../harness/email.js';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { MAX_MESSAGE_LENGTH } from '../../../rules/tickets.js';
import { json } from '../../../server/platform/database/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const agent = await staffClient(potli);

const found = async query =>
  (await everyItem(agent, '/tickets', query)).map(({ id }) => id);

test('a ticket has a number, and its shopper is mailed a copy once', async () => {
  const shopper = await potli.shopper();
  const mails = await giveEmail(potli, shopper, 'asha@example.com');
  const request = {
    text: 'The lid {{number}} is cracked',
    clientRequestId: 'one',
  };
  const { number } = await shopper.post('/tickets', request);
  await shopper.post('/tickets', request);
  const [copy, ...others] = await mails();
  assert.match(number, /^TK-\d{6}$/);
  assert.ok(copy.subject.includes(number) && copy.text.endsWith(request.text));
  assert.deepEqual(others, []);
});

test('a ticket is found by its number, its order, its shopper or its words', async () => {
  const { shopper, order, orderId } = await sell(potli, [{ priceP: 60_000 }]);
  const { id, number } = await shopper.post('/tickets', {
    orderId,
    text: 'Hello,\nkettle’s base leaks',
  });
  await shopper.post(`/tickets/${id}/messages`, { text: 'चाय गीली।' });
  await (await potli.shopper()).post('/tickets', { text: 'Another kettle' });
  const typed = [
    number,
    `#tk ${number.slice(3)}`,
    number.slice(3),
    order.number,
    `+91 ${shopper.phone}`,
    id.toUpperCase(),
    'leaking Kettle',
    'गीली',
  ];
  for (const query of [
    ...typed.map(q => ({ q })),
    { orderId },
    { userId: shopper.userId },
  ]) {
    assert.deepEqual(await found(query), [id], JSON.stringify(query));
  }
  assert.deepEqual(await found({ q: "a & b:* %' --" }), []);
});

test('an agent cannot close a ticket over a message that they have not seen', async () => {
  const shopper = await potli.shopper();
  const { id } = await shopper.post('/tickets', { text: 'Where is it?' });
  const path = `/tickets/${id}`;
  const { messageCount } = await agent.post(`${path}/reply`, { text: 'Sent' });
  await shopper.post(`${path}/messages`, { text: 'It is broken' });
  for (const seen of [{ messageCount }, {}]) {
    await assert.rejects(agent.post(`${path}/close`, seen), {
      status: 409,
      code: 'shopperWroteAgain',
    });
  }
  assert.equal((await shopper.get(path)).status, 'open');

  await agent.post(`${path}/close`, { messageCount: messageCount + 1 });
  await potli.advance(0);
  const [notice] = (await shopper.get('/notices')).items;
  assert.deepEqual(
    [notice.code, notice.about],
    ['ticketClosed', { ticketId: id }],
  );
});

test('a guarantee refund leaves one line in its claim’s thread, which still awaits a reply', async () => {
  const { shopper, orderId, advance, guarantee } = await sell(potli, [
    { priceP: 60_000 },
  ]);
  await advance('delivered');
  const claim = await shopper.post('/tickets', {
    orderId,
    claim: 'notAsDescribed',
    text: 'Dented',
  });
  const question = await shopper.post('/tickets', {
    orderId,
    text: 'Invoice?',
  });
  await Promise.all([1, 2].map(() => guarantee(25_050, 'once')));
  const { status, messages } = await shopper.get(`/tickets/${claim.id}`);
  assert.deepEqual(
    [status, ...messages.map(({ text }) => text)],
    [
      'open',
      'Dented',
      'We have refunded ₹250.50 under the purchase guarantee.',
    ],
  );
  assert.equal((await shopper.get(`/tickets/${question.id}`)).messageCount, 1);
});

test('a page of 20 full tickets is small, for the shopper and for staff', async () => {
  const shopper = await potli.shopper();
  for (let made = 0; made < 20; made++) {
    await shopper.post('/tickets', { text: 'Hello' });
  }
  const message = {
    from: 'user',
    text: 'क'.repeat(MAX_MESSAGE_LENGTH),
    at: '2027-01-01T00:00:00.000Z',
  };
  await potli.ctx.db.run`
    update tickets set messages = ${json(Array(200).fill(message))} where user_id = ${shopper.userId}`;
  const pages = [
    await shopper.get('/tickets'),
    await agent.get(`/tickets?userId=${shopper.userId}`),
    await agent.get('/tickets/waiting'),
  ];
  for (const page of pages) {
    assert.equal(page.items.length, 20);
    assert.ok(Buffer.byteLength(JSON.stringify(page)) < 150_000);
  }
  const [{ id, messages, messageCount }] = pages[0].items;
  assert.deepEqual([messages.length, messageCount], [1, 200]);
  assert.equal((await shopper.get(`/tickets/${id}`)).messages.length, 200);
});

test('a refusal by the schema is in plain words', async () => {
  const { orderId } = await sell(potli, [{ priceP: 60_000 }]);
  const refund = { amountP: 100, reason: 'Dented', clientRequestId: 'one' };
  for (const [wrong, message] of [
    [{ reason: 'x'.repeat(2001) }, 'Reason can have at most 2,000 characters.'],
    [{ reason: '' }, 'Reason cannot be empty.'],
    [{ amountP: 0 }, 'Amount must be at least ₹0.01.'],
    [{ amountP: 'ten' }, 'Amount must be a whole number.'],
  ]) {
    const { body } = await agent.send('POST', `/orders/${orderId}/refund`, {
      ...refund,
      ...wrong,
    });
    assert.deepEqual(body, {
      code: 'badRequest',
      message,
      field: Object.keys(wrong)[0],
    });
  }
});
