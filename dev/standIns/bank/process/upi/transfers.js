import { randomUUID } from 'node:crypto';
import { addSeconds, DAY_S } from '../../../../../rules/time.js';
import { withLink } from '../gateway/orders.js';
import { known, newRef } from '../parts.js';
import { reportOf } from '../payments.js';

/** The bank's own record can miss an outcome, until it asks NPCI or gets the next day's files. */
const isStale = ({ clock }, { hasStaleRecord, sentAt }) =>
  hasStaleRecord && clock.now() < addSeconds(sentAt, DAY_S);

/** What the UPI bank knows of a payment from one of its accounts. Nothing is sent before the PIN. */
export function upiReport(bank, paymentId) {
  const payment = bank.books.get(paymentId);
  if (!payment || payment.state === 'waiting') {
    return { paymentId, outcome: 'unknown' };
  }
  const seen = isStale(bank, payment)
    ? { ...payment, state: 'processing', code: '01' }
    : payment;
  return { ...reportOf(seen), handle: `TMR${paymentId.replaceAll('-', '')}` };
}

export function getPayment(bank, { paymentId, askNpci }) {
  const payment = bank.books.get(paymentId);
  if (
    askNpci &&
    bank.npci.allowsStatusCheck({ paymentId, sentAt: payment?.sentAt }) &&
    payment?.hasStaleRecord
  ) {
    bank.books.save({ paymentId, hasStaleRecord: false });
  }
  return upiReport(bank, paymentId);
}

/** A transfer reaches a linked account, or the gateway's order whose QR code was scanned. */
async function reachPayee(
  bank,
  { accountRef, amountP, ref, payee: { vpa, note, qrText } },
) {
  const { accounts, payments, webhooks } = bank;
  const order = withLink(bank, qrText);
  if (order?.state === 'waiting') {
    await payments.answer({
      paymentId: order.paymentId,
      outcome: 'success',
      accountRef,
      debitKind: 'paidByTransfer',
    });
  }
  if (accounts.withVpa(vpa)) {
    const from = accounts.get(accountRef);
    const payer = { name: from.holder, vpa: from.vpa };
    await webhooks.send('upi', {
      kind: 'credit',
      ref,
      vpa,
      payer,
      amountP,
      note,
    });
  }
}

export async function announceTransfer(bank, transfer) {
  if (!isStale(bank, transfer)) {
    await bank.webhooks.send('upi', {
      kind: 'payment',
      ...upiReport(bank, transfer.paymentId),
    });
  }
  if (transfer.state === 'success') {
    await reachPayee(bank, transfer);
  }
}

/** Someone pays a linked account from another app. */
export async function creditFromOutside(
  { accounts, books, webhooks },
  { vpa, amountP, payerName, note },
) {
  const { accountRef } = known(accounts.withVpa(vpa), 'UPI ID');
  const ref = newRef();
  books.save({ paymentId: randomUUID(), amountP, state: 'credited', ref }, [
    { accountRef, amountP, toPayee: true },
  ]);
  const words = payerName.toLowerCase().match(/[a-z0-9]+/g) ?? ['someone'];
  const payer = { name: payerName, vpa: `${words.join('.')}@kesar` };
  const credit = { ref, vpa, payer, amountP, note };
  await webhooks.send('upi', { kind: 'credit', ...credit });
  return credit;
}
