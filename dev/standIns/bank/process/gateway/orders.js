import { randomUUID } from 'node:crypto';
import {
  decimalFromPaise,
  paiseFromDecimal,
} from '../../../../../rules/money.js';
import { addSeconds, MINUTE_S } from '../../../../../rules/time.js';
import { lengthen, shorten } from '../../adapters/shortIds.js';
import { mainAccountRef, SHOP_VPA } from '../directory.js';
import { refuse } from '../parts.js';

const MAX_RECEIPT_LENGTH = 23;
// Whatever its `expire_by`, an order can still be paid for this long.
const PAGE_LIFE_S = 30 * MINUTE_S;

const STATUSES = {
  success: 'paid',
  declined: 'closed',
  debitedThenFailed: 'voiding',
  reversed: 'voided',
};

// The books go by Potli's own ids, as the demo's controls do, so the gateway's ids are made from them.
const backwards = text => [...text].reverse().join('');
export const orderIdOf = ({ paymentId }) =>
  `order_${backwards(shorten(paymentId))}`;

export function readReceipt(receipt) {
  if (receipt.length > MAX_RECEIPT_LENGTH || !lengthen(receipt)) {
    throw refuse(
      400,
      `A receipt has up to ${MAX_RECEIPT_LENGTH} letters and digits.`,
    );
  }
  return lengthen(receipt);
}

export const isOrder = record => Boolean(record?.method) && !record.payee;

export const withReceipt = ({ books }, receipt) =>
  [books.get(lengthen(receipt))].find(isOrder);

export const withOrderId = (bank, id = '') =>
  withReceipt(bank, backwards(id.replace(/^order_/, '')));

/** The order that a UPI link asks to have paid, if it is one of this gateway's. */
export const withLink = (bank, link) =>
  withOrderId(bank, /[?&]tr=(order_\w+)/.exec(link)?.[1]);

export const pagePathOf = ({ paymentId, pageKey }) =>
  `/pay/${paymentId}/${pageKey}`;

function checkoutOf({ publicUrl }, order) {
  const id = orderIdOf(order);
  const amount = decimalFromPaise(order.amountP);
  const byMethod = {
    upi: {
      intent: `upi://pay?pa=${SHOP_VPA}&pn=Potli&mc=5399&tr=${id}&am=${amount}&cu=INR`,
    },
    netbanking: {
      action: `${publicUrl}/checkout`,
      form: { order_id: id, key: order.pageKey },
    },
  };
  return byMethod[order.method] ?? { action: publicUrl + pagePathOf(order) };
}

export const orderOnWire = (bank, order) => ({
  id: orderIdOf(order),
  receipt: shorten(order.paymentId),
  amount: decimalFromPaise(order.amountP),
  status: STATUSES[order.state] ?? 'open',
  last_attempt: {
    bank_code: order.code,
    rrn: order.ref,
    instrument: order.source,
    saved_card: order.card,
  },
  checkout: order.state === 'waiting' ? checkoutOf(bank, order) : undefined,
});

export const announceOrder = (bank, order) =>
  bank.webhooks.send('gateway', {
    event: 'order.updated',
    order: orderOnWire(bank, order),
  });

export function createOrder({ books, clock }, body) {
  const paymentId = readReceipt(body.receipt);
  if (books.get(paymentId)) {
    throw refuse(409, 'An order with this receipt exists.');
  }
  const phone = body.contact.slice(-10);
  return books.save({
    paymentId,
    amountP: paiseFromDecimal(body.amount),
    method: body.method,
    phone,
    accountRef: mainAccountRef(phone),
    bankId: body.bank,
    emiMonths: body.tenure,
    cardToken: body.token,
    saveCard: body.save,
    returnUrl: body.callback_url,
    expireBy: new Date(body.expire_by * 1000),
    state: 'waiting',
    pageKey: randomUUID(),
    dueAt: addSeconds(clock.now(), PAGE_LIFE_S),
    ending: { state: 'declined', code: 'U69' },
    refundIds: [],
  });
}

/** Like most gateways, this one cannot cancel unless it is told that it can. */
export function closeOrder({ behaviour, books }, { paymentId, state }) {
  if (state !== 'waiting' || !behaviour.happens('cancellations')) {
    throw refuse(409, 'This order cannot be closed.');
  }
  return books.save({
    paymentId,
    state: 'declined',
    code: 'ZA',
    cancelled: true,
    dueAt: null,
  });
}
