import { advanceTo } from '../../harness/afterSale.js';
import { payFor, placeOrder, startOrder } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { startTransfer } from '../../harness/transfers.js';
import { rupees } from '../../rules/money.js';

/**
 * Leaves a new shopper with business that a later release must finish, and stops the jobs so that
 * it stays open. Gives the shopper's phone and the id of each record.
 */
export async function leaveBusinessOpen(potli) {
  const shopper = await potli.shopper({ walletP: rupees(500) });
  const kettles = await addProducts(potli, [
    { title: 'Electric kettle', priceP: rupees(929), stock: 20 },
  ]);

  const delivered = await placeOrder(shopper, kettles);
  await advanceTo(potli, delivered, 'delivered');
  const shipped = await placeOrder(shopper, kettles);
  await advanceTo(potli, shipped, 'shipped');
  const unshipped = await placeOrder(shopper, kettles, {
    walletP: rupees(100),
  });
  const cash = await placeOrder(shopper, kettles, { payMethod: 'cod' });
  const refunding = await placeOrder(shopper, kettles);
  await potli.advance(0);
  await potli.ctx.jobs.stop();

  await shopper.post(`/orders/${refunding.id}/cancel`);
  const unpaid = await startOrder(shopper, kettles);
  const pendingPayment = await payFor(shopper, unpaid, { walletP: rupees(50) });
  const { payment: pendingTransfer } = await startTransfer(shopper);
  return {
    phone: shopper.phone,
    deliveredOrderId: delivered.id,
    shippedOrderId: shipped.id,
    unshippedOrderId: unshipped.id,
    cashOrderId: cash.id,
    refundingOrderId: refunding.id,
    unpaidOrderId: unpaid.id,
    pendingPaymentId: pendingPayment.id,
    pendingTransferPaymentId: pendingTransfer.id,
  };
}
