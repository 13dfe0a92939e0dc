import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fillCart } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { MAX_CART_LINES } from '../../../rules/cart.js';
import { MAX_MESSAGE_LENGTH } from '../../../rules/tickets.js';
import { potliForTests } from '../../support/suite.js';

const PER_MINUTE = 20;

const potli = await potliForTests({
  settings: {
    REQUESTS_PER_MINUTE: String(PER_MINUTE),
    REQUEST_ARRIVAL_SECONDS: '2',
  },
});
const shopper = await potli.shopper();

/** Sends the start of a request and no more, and gives the reply. */
function replyToUnfinished(bodyBytes) {
  const socket = connect(potli.env.PORT, '127.0.0.1');
  socket.write(
    `POST /auth/refresh HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${bodyBytes}\r\n\r\n{`,
  );
  return text(socket);
}

test('the fullest cart and the longest message in Hindi fit', async () => {
  const products = await addProducts(potli, Array(MAX_CART_LINES).fill({}));
  assert.equal(
    (await fillCart(shopper, products)).lines.length,
    MAX_CART_LINES,
  );
  const longest = 'क'.repeat(MAX_MESSAGE_LENGTH);
  const { messages } = await shopper.post('/tickets', { text: longest });
  assert.equal(messages[0].text, longest);
});

test('a body may have 64 KB, and a larger one is refused before it arrives', async () => {
  const body = { name: 'Meera', spare: '' };
  body.spare = 'x'.repeat(64 * 1024 - JSON.stringify(body).length);
  assert.equal((await shopper.patch('/me', body)).name, 'Meera');
  assert.match(
    await replyToUnfinished(64 * 1024 + 1),
    /^HTTP\/1.1 413 .*"tooLarge".*64 KB/s,
  );
});

test('a body may be nested 16 levels deep', async () => {
  const nested = levels => ({
    name: 'Kabir',
    inner: levels > 1 && nested(levels - 1),
  });
  assert.equal((await shopper.patch('/me', nested(16))).name, 'Kabir');
  await assert.rejects(shopper.patch('/me', nested(17)), {
    status: 400,
    code: 'tooDeep',
  });
});

test('the address and headers may have 16 KB', async () => {
  const withQueryOf = kb => shopper.get(`/me?spare=${'x'.repeat(kb * 1024)}`);
  assert.equal((await withQueryOf(15)).id, shopper.userId);
  await assert.rejects(withQueryOf(16), { status: 431, code: 'tooLarge' });
});

test('a request that never finishes arriving is hung up on', async () => {
  assert.match(await replyToUnfinished(100), /^HTTP\/1.1 408 .*"tooSlow"/s);
});

test('the rate limit stops one caller for a minute, and nobody else at that address', async () => {
  const neighbour = await potli.shopper();
  await potli.advance(60);
  for (let sent = 0; sent < PER_MINUTE; sent++) {
    await shopper.get('/me');
  }
  const { status, headers, body } = await shopper.send('GET', '/me');
  assert.deepEqual(
    [status, body.code, headers['retry-after']],
    [429, 'tooManyRequests', String(body.retryAfterS)],
  );
  assert.equal((await neighbour.send('GET', '/me')).status, 200);
  await potli.advance(60);
  assert.equal((await shopper.send('GET', '/me')).status, 200);
});
