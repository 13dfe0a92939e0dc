import assert from 'node:assert/strict';
import { test } from 'node:test';
import { payFor, startOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { prepare, PURCHASES } from '../../../harness/partnerOrders.js';
import { startTransfer } from '../../../harness/transfers.js';
import { sumOf } from '../../../rules/money.js';
import { STAGES } from '../../../rules/paymentStages.js';
import {
  inspectPayment,
  walletBalance,
} from '../../../server/domains/money/index.js';
import { openPurposeNames } from '../../../server/domains/money/payments/purposes.js';
import { endRefund } from '../../../server/domains/money/payments/refundDelivery.js';
import { applyReport } from '../../../server/domains/money/payments/settle.js';
import { potliForTests } from '../../support/suite.js';

const WALLET_P = 5000;

const potli = await potliForTests();
const { ctx } = potli;
const { db } = ctx;
const products = await addProducts(potli, [{}]);

const inPart = { method: 'upi', walletP: 1000 };

/** By purpose: starts a payment, and says whether the payer has had what it was for. */
const PAYERS = {
  ...Object.fromEntries(
    Object.keys(PURCHASES).map(purpose => [
      purpose,
      {
        start: async shopper =>
          (await prepare(potli, shopper, purpose)).pay(inPart),
        hasGoods: ({ id }) =>
          db.one`select id from partner_orders where payment_id = ${id}`,
      },
    ]),
  ),
  order: {
    start: async shopper =>
      payFor(shopper, await startOrder(shopper, products), inPart),
    hasGoods: ({ refId }) =>
      db.one`select id from orders where id = ${refId} and status = 'placed'`,
  },
  transfer: {
    start: async shopper => (await startTransfer(shopper)).payment,
    hasGoods: ({ userId }) =>
      db.one`select vpa from payees where user_id = ${userId}`,
  },
  addMoney: {
    start: shopper =>
      shopper.pay({ purpose: 'addMoney', amountP: 199_010, method: 'card' }),
    hasGoods: () => false,
  },
};

const OUTCOMES = [
  'pending',
  'success',
  'declined',
  'debitedThenFailed',
  'reversed',
];

const report = (payment, outcome, mayBeStale) =>
  applyReport(ctx, payment, {
    outcome,
    mayBeStale,
    amountP: payment.amountP - payment.walletP,
  });

async function landRefunds(payment) {
  for (const refund of (await inspectPayment(ctx, payment.id)).refunds) {
    await endRefund(ctx, refund, { outcome: 'landed' });
  }
}

/** Each outcome as an event, success as the answer to an enquiry, and what can happen on our side between two. */
const STEPS = [
  ...OUTCOMES.map(outcome => ({
    name: outcome,
    outcome,
    take: payment => report(payment, outcome, true),
  })),
  {
    name: 'success on enquiry',
    outcome: 'success',
    take: payment => report(payment, 'success'),
  },
  { name: 'time-out', take: payment => report(payment, 'timeUp') },
  { name: 'payer leaves', take: payment => report(payment, 'payerLeft') },
  { name: 'refund lands', take: landRefunds },
];

async function undoing(work) {
  await db.run`savepoint walk`;
  const result = await work();
  await db.run`rollback to savepoint walk; release savepoint walk`;
  return result;
}

/** What the reports so far say has become of the payer's money. A reversal is the last word, in any order. */
function debitAfter(debit, outcome) {
  if (debit === 'returned' || outcome === 'reversed') {
    return 'returned';
  }
  return ['success', 'debitedThenFailed'].includes(outcome) ? 'taken' : debit;
}

/** Lets what is under way finish, and gives how much the payer is then out of pocket. */
async function lossAtTheEnd(payment, { hasGoods }, debit) {
  const { userId, id, amountP, walletP } = payment;
  const isReversing = (await report(payment, 'timeUp')).stage === 'reversing';
  await (isReversing ? report(payment, 'reversed') : landRefunds(payment));
  const { refunds, difference } = await inspectPayment(ctx, id);
  const debitedP = debit === 'taken' && !isReversing ? amountP - walletP : 0;
  const spentP =
    debitedP -
    sumOf(refunds, refund => refund.amountP) +
    WALLET_P -
    (await walletBalance(ctx, userId));
  return {
    lossP: spentP - ((await hasGoods(payment)) ? amountP : 0),
    isListed: Boolean(difference),
  };
}

/**
 * The engine acts only on the state that it finds. So taking every step from every state that can
 * be reached, once, covers every order of any length.
 */
async function walk(payment, payer) {
  const seen = new Set();
  const stages = new Set();

  async function visit(path, debit) {
    const { stage, claimsRef, refunds, difference } = await inspectPayment(
      ctx,
      payment.id,
    );
    const holdings = [
      await walletBalance(ctx, payment.userId),
      Boolean(await payer.hasGoods(payment)),
    ];
    const state = [
      stage,
      claimsRef,
      refunds.length,
      Boolean(difference),
      debit,
      ...holdings,
    ].join();
    if (seen.has(state)) {
      return;
    }
    seen.add(state);
    stages.add(stage);
    const { lossP, isListed } = await undoing(() =>
      lossAtTheEnd(payment, payer, debit),
    );
    assert.ok(
      isListed ? lossP < 0 : lossP === 0,
      `${path.join(', ')}: the payer is out by ${lossP}`,
    );
    for (const { name, outcome, take } of STEPS) {
      await undoing(async () => {
        await take(payment);
        await visit([...path, name], debitAfter(debit, outcome));
      });
    }
  }

  await db.transactionFor(payment.userId, () => visit([], 'none'));
  return stages;
}

for (const purpose of openPurposeNames(ctx)) {
  test(`${purpose}: every order of reports, five or more, ends with the payer whole, or a listed difference`, async () => {
    const payer = PAYERS[purpose];
    const payment = await payer.start(
      await potli.shopper({ walletP: WALLET_P }),
    );
    const reached = await walk(payment, payer);
    assert.deepEqual(
      Object.keys(STAGES).filter(stage => !reached.has(stage)),
      purpose === 'transfer' ? ['paidLate', 'refundedLate'] : [],
    );
  });
}
