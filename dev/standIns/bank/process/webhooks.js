import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { shorten } from '../adapters/shortIds.js';
import { signatureHeader } from '../adapters/signatures.js';

const GIVE_UP_MS = 10_000;

const paidOrder = receipt => ({
  event: 'order.updated',
  order: { id: 'order_elsewhere', receipt, amount: '499.00', status: 'paid' },
});

/** News of the same partner account that is none of Potli's business. */
const FOREIGN_EVENTS = {
  gateway: () => [
    paidOrder('INV-2041'),
    paidOrder(shorten(randomUUID())),
    { event: 'invoice.issued' },
  ],
  upi: () => [
    { kind: 'collect', status: 'expired' },
    {
      kind: 'payment',
      paymentId: randomUUID(),
      outcome: 'success',
      amountP: 100,
    },
  ],
  payouts: () => [
    { kind: 'payout', payoutId: 'salary-07', outcome: 'reversed' },
  ],
};

/** An event that fails is sent again for a day. After that its webhook is disabled. */
export function createWebhooks({ behaviour, secret, clock }) {
  const disabled = new Set();
  const waiting = new Set();

  async function post({ service, body }) {
    const address = new URL(
      `/webhooks/${service}`,
      behaviour.random.pick(behaviour.now.callbackUrls),
    );
    const response = await request(address, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...signatureHeader(secret, body),
      },
      body,
      headersTimeout: GIVE_UP_MS,
      bodyTimeout: GIVE_UP_MS,
    });
    await response.body.dump();
    return response.statusCode < 300;
  }

  async function deliver(delivery) {
    const { service, firstAt, waitS } = delivery;
    if (disabled.has(service) || (await post(delivery).catch(() => false))) {
      return;
    }
    if (clock.now() >= addSeconds(firstAt, DAY_S)) {
      disabled.add(service);
    } else {
      waiting.add({
        ...delivery,
        dueAt: addSeconds(clock.now(), waitS),
        waitS: waitS * 2,
      });
    }
  }

  function dispatch(service, event) {
    const delivery = {
      service,
      body: JSON.stringify(event),
      firstAt: clock.now(),
      waitS: MINUTE_S,
    };
    return behaviour.happens('lateCallbacks')
      ? setTimeout(
          () => deliver(delivery),
          behaviour.now.slowMs * (0.5 + behaviour.random.fraction()),
        )
      : deliver(delivery);
  }

  return {
    async send(service, event) {
      const events = [
        ...(behaviour.happens('lostCallbacks') ? [] : [event]),
        ...(behaviour.happens('repeatedCallbacks') ? [event] : []),
        ...(behaviour.happens('foreignEvents')
          ? FOREIGN_EVENTS[service]()
          : []),
      ];
      await Promise.all(events.map(each => dispatch(service, each)));
    },

    sweep() {
      const due = [...waiting].filter(({ dueAt }) => dueAt <= clock.now());
      due.forEach(delivery => waiting.delete(delivery));
      return Promise.all(due.map(deliver));
    },

    enable: () => disabled.clear(),
    standing: () => ({ disabled: [...disabled], failing: waiting.size }),
  };
}
