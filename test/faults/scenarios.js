import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { approveWithPin } from '../../harness/upi.js';
import { sumOf } from '../../rules/money.js';

const FAIR_REFUSALS = [
  'soldOut',
  'tooManyCashOrders',
  'notEnoughStock',
  'cartEmpty',
  'couponUsedUp',
  'totalChanged',
  'walletTooLow',
  'walletLimit',
  'tooManyUnpaidOrders',
  'orderExpired',
  'alreadyPlaced',
  'alreadyPaid',
  'paymentInProgress',
];

/** What a payer and the bank do once the bank's page is open. */
export const ENDINGS = {
  approves: ({ approve }) => approve(),
  approvesAtSecondTry: ({ answer }) => answer('retried'),
  approvesSlowly: ({ answer }) => answer('success', 45),
  approvesTooSlowly: ({ answer }) => answer('success', 400),
  isDeclined: ({ answer }) => answer('declined'),
  isDebitedInVain: ({ answer }) => answer('debitedThenFailed'),
  isDebitedInVainSlowly: ({ answer }) => answer('debitedThenFailed', 400),
  closesThePage: ({ cancel }) => cancel(),
  closesWhileApproving: ({ approve, cancel }) =>
    Promise.all([cancel(), approve()]),
  walksAway: () => {},
  hearsNothingUntilLater: ({ answer, later }) => answer('silent').then(later),
  isDeclinedYetDebitedLater: ({ answer, later }) =>
    answer('declined').then(later),
};

async function pay(market, shopper, request, { ending, doubleTap }) {
  const body = { ...request, clientRequestId: randomUUID() };
  const replies = await Promise.allSettled(
    (doubleTap ? [body, body] : [body]).map(() =>
      shopper.post('/payments', body),
    ),
  );
  const [payment, twin = payment] = replies.flatMap(({ value }) => value ?? []);
  if (!payment) {
    throw replies[0].reason;
  }
  assert.equal(twin.id, payment.id, 'one request made two payments');
  market.paymentIds.add(payment.id);

  if (payment.status === 'pending') {
    const answer = (outcome, delayS) =>
      market.bank.send('POST', '/answer', {
        paymentId: payment.id,
        outcome,
        delayS,
      });
    await ENDINGS[ending]({
      answer,
      approve: () =>
        payment.nextAction?.challenge
          ? approveWithPin(shopper, payment)
          : answer('success'),
      cancel: () => shopper.post(`/payments/${payment.id}/cancel`),
      later: () => market.lateAnswers.push(() => answer('success')),
    });
  }
  return shopper.get(`/payments/${payment.id}`);
}

/** An impatient payer tries again under a new id as soon as the first try has not succeeded. */
async function payAndRetry(market, shopper, request, scenario) {
  const first = await pay(market, shopper, request, scenario);
  return first.status !== 'success' && scenario.retries
    ? pay(market, shopper, request, { ending: 'approves' })
    : first;
}

async function cancelOneUnit(market, shopper, { id, lines }, by) {
  const request = {
    lines: [{ productId: lines[0].productId, qty: 1 }],
    clientRequestId: randomUUID(),
  };
  await (by === 'staff'
    ? market.staff.post(`/staff/orders/${id}/cancel-lines`, {
        ...request,
        reason: 'Short',
        restock: true,
      })
    : shopper.post(`/orders/${id}/cancel`, request));
  market.partCancelled.add(id);
}

async function buy(market, shopper, scenario) {
  const { method, walletP } = scenario;
  const chosen = new Set(
    scenario.picks.map(pick => market.products[pick % market.products.length]),
  );
  const lines = [...chosen].map(({ id }) => ({
    productId: id,
    qty: scenario.qty,
  }));
  const { totalP } = await shopper.put('/cart', {
    lines,
    coupon: market.coupons[scenario.coupon]?.code ?? null,
  });
  const { addressId } = shopper;
  const order = await shopper.post('/orders', {
    addressId,
    deliveryType: 'standard',
    payMethod: method,
    totalP,
    clientRequestId: randomUUID(),
  });
  const { id } = order;
  market.orders.set(id, 'made');

  const request = {
    purpose: 'order',
    refId: id,
    amountP: totalP,
    method,
    walletP: method === 'wallet' ? 0 : walletP,
    upiApp: method === 'upi' ? scenario.upiApp : undefined,
  };
  if (
    method === 'cod' ||
    (await payAndRetry(market, shopper, request, scenario)).status === 'success'
  ) {
    market.orders.set(id, 'placed');
    if (scenario.unitCancelledBy && sumOf(order.lines, ({ qty }) => qty) > 1) {
      await cancelOneUnit(market, shopper, order, scenario.unitCancelledBy);
    }
    for (const status of scenario.ships ? ['packed', 'shipped'] : []) {
      await market.staff.post(`/staff/orders/${id}/advance`, { status });
      market.orders.set(id, status);
    }
    if (scenario.regrets) {
      await (scenario.ships
        ? market.staff.post(`/staff/orders/${id}/fail-delivery`, {
            reason: 'Refused',
            restock: true,
          })
        : shopper.post(`/orders/${id}/cancel`));
      market.orders.set(id, 'cancelled');
    }
  }
}

async function sendMoney(market, shopper, scenario) {
  const { amountP } = scenario;
  const { id } = await shopper.post('/transfers', {
    payeeVpa: 'rohan.k@tamra',
    amountP,
  });
  await payAndRetry(
    market,
    shopper,
    { purpose: 'transfer', refId: id, amountP, method: 'upi' },
    scenario,
  );
}

const topUp = (market, shopper, scenario) =>
  pay(
    market,
    shopper,
    { purpose: 'addMoney', amountP: scenario.amountP, method: 'card' },
    scenario,
  );

const KINDS = { buy, sendMoney, topUp };

/** The choices that make up a scenario. A value listed twice is twice as likely. */
export const SCENARIO_CHOICES = {
  kind: ['buy', 'buy', 'sendMoney', 'topUp'],
  ending: [...Object.keys(ENDINGS), ...Array(8).fill('approves')],
  method: ['wallet', 'upi', 'upi', 'card', 'netbanking', 'cod'],
  upiApp: [undefined, undefined, 'phonepe', 'qr'],
  walletP: [0, 0, 1, 2_550],
  amountP: [1, 999, 25_050, 39_910],
  picks: [
    [0],
    [1, 2],
    [2, 1],
    [3, 4, 5],
    [5, 4, 3],
    [6, 7],
    [8, 1],
    [9, 10],
    [11, 10, 7],
  ],
  qty: [1, 1, 2],
  coupon: [undefined, undefined, 'scarce', 'plentiful'],
  unitCancelledBy: [undefined, undefined, 'shopper', 'staff'],
  doubleTap: [false, false, true],
  retries: [false, true],
  ships: [false, true],
  regrets: [false, false, true],
};

export async function runScenario(market, shopper, scenario) {
  await KINDS[scenario.kind](market, shopper, scenario).catch(error => {
    if (!FAIR_REFUSALS.includes(error.code)) {
      throw error;
    }
  });
}
