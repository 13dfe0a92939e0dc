import { eventually } from './eventually.js';
import { placeOrder } from './orders.js';
import { orderEvent, sendEvent } from './partnerEvents.js';

// Each makes a problem that only an admin can put right, and gives its payment's `id` with the
// fields by which a correction names it.

/** Runs `work` while the bank misbehaves. */
export async function whileBank({ bank }, behaviour, work) {
  await bank.post('/behaviour', behaviour);
  return work().finally(() => bank.post('/behaviour', {}));
}

const payByCard = ({ shopper, product }) =>
  placeOrder(shopper, [product], { payMethod: 'card' });

export async function refundNotLanded(visit, behaviour = { failedRefunds: 1 }) {
  const { potli, shopper } = visit;
  const { id: orderId, paymentId: id } = await payByCard(visit);
  await whileBank(potli, behaviour, async () => {
    await shopper.post(`/orders/${orderId}/cancel`);
    await potli.advance(0);
  });
  return { id, refundId: (await shopper.get(`/payments/${id}`)).refunds[0].id };
}

export async function openChargeback(visit) {
  const { id: orderId, paymentId: id } = await payByCard(visit);
  await visit.potli.bank.post('/dispute', { paymentId: id });
  return eventually(async () => ({
    id,
    orderId,
    disputeId: (await visit.staff.get(`/payments/${id}`)).disputes[0].id,
  }));
}

/** The gateway says that it took a rupee less than it did. */
export async function rupeeShort(visit) {
  const { paymentId: id, totalP } = await payByCard(visit);
  const banksP = totalP - 100;
  await sendEvent(
    visit.potli,
    'gateway',
    orderEvent({ id, amountP: banksP }, 'paid'),
  );
  return { id, oursP: totalP, banksP };
}

/** A deleted account whose payout came back. `id` is the account's. */
export async function leftWallet({ potli, staff }) {
  const amountP = 700;
  const shopper = await potli.shopper({ walletP: amountP });
  await shopper.delete('/me');
  const { items } = await potli.bank.get(`/statement?phone=${shopper.phone}`);
  await potli.bank.post('/reverse', { id: items[0].paymentId });
  return eventually(async () => {
    const { wallets } = await staff.get('/problems');
    return {
      id: wallets.items.find(({ id }) => id === shopper.userId).id,
      amountP,
    };
  });
}
