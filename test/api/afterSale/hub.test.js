import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'undici';
import { BASKET, listenToHub, sell } from '../../../harness/afterSale.js';
import { HOUR_S } from '../../../rules/time.js';
import { Connection } from '../../../server/domains/messaging/hub/connection.js';
import { potliForTests } from '../../support/suite.js';

const logLines = [];
const potli = await potliForTests({
  settings: { LOG_LEVEL: 'debug' },
  logDestination: { write: line => logLines.push(line) },
});

async function listen(t, shopper) {
  const hub = await listenToHub(potli.urls.api, async () => {
    await shopper.get('/me');
    return shopper.accessToken;
  });
  t.after(hub.stop);
  return hub;
}

/** As a browser connects: with the token in the address. */
const openSocket = token =>
  new WebSocket(
    `${potli.urls.api.replace('http', 'ws')}/hubs/orderStatus?access_token=${token}`,
  );

test('only an order’s owner hears of it', async t => {
  const [mine, theirs] = [await sell(potli, BASKET), await sell(potli, BASKET)];
  const hub = await listen(t, mine.shopper);
  const notice = hub.next('notice');
  await theirs.advance('packed');
  const packed = await mine.advance('packed');
  const [push] = (await potli.controls.get(`/push?phone=${mine.shopper.phone}`))
    .items;
  assert.equal((await notice).id, push.id);
  assert.deepEqual(hub.changes, [
    { orderId: mine.orderId, ...packed.statusHistory.at(-1) },
  ]);
});

test('when the token runs out, the client comes back with a fresh one and hears on', async t => {
  const sale = await sell(potli, BASKET);
  const hub = await listen(t, sale.shopper);
  await Promise.all([hub.next('reconnected'), potli.advance(HOUR_S)]);
  const [change] = await Promise.all([hub.next('orderStatus'), sale.cancel()]);
  assert.equal(change.status, 'cancelled');
});

test('signing out closes the connection, and its token opens no other', async t => {
  const shopper = await potli.shopper();
  const hub = await listen(t, shopper);
  await Promise.all([hub.next('closed'), shopper.post('/auth/sign-out')]);
  await assert.rejects(
    listenToHub(potli.urls.api, () => shopper.accessToken),
    /401/,
  );
  const socket = openSocket(shopper.accessToken);
  const [event] = await Promise.race([
    once(socket, 'error'),
    once(socket, 'open'),
  ]);
  assert.equal(event.type, 'error');
});

test('a wrong handshake is told so, and a token in the address stays out of the log', async () => {
  const { accessToken } = await potli.shopper();
  for (const handshake of [
    'null',
    '{',
    '{"protocol":"messagepack","version":1}\u001e',
  ]) {
    const socket = openSocket(accessToken);
    await once(socket, 'open');
    socket.send(handshake);
    const [[answer]] = await Promise.all([
      once(socket, 'message'),
      once(socket, 'close'),
    ]);
    assert.match(answer.data, /"error"/);
  }
  assert.ok(logLines.length > 0);
  assert.ok(!logLines.join().includes(accessToken));
});

test('a connection is pinged every 15 s, and dropped after 90 s of silence', () => {
  const events = [];
  const socket = {
    on() {},
    send: () => events.push(second),
    terminate: () => events.push('dropped'),
  };
  const connection = new Connection(socket, { expiresAt: new Date(1) });
  let second = 0;
  connection.hear('{"protocol":"json","version":1}\u001e');
  while (++second <= 91) {
    connection.passSecond(new Date(0));
  }
  assert.deepEqual(events, [0, 15, 30, 45, 60, 75, 90, 'dropped']);
});

test('open connections do not hold up a shutdown', async t => {
  const { accessToken } = await potli.shopper();
  const socket = openSocket(accessToken);
  t.after(() => socket.close());
  await once(socket, 'open');
  await Promise.all([once(socket, 'close'), potli.restart()]);
  assert.equal(socket.readyState, WebSocket.CLOSED);
});
