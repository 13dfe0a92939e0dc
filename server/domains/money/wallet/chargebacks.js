import { walletBalance } from '../ledger/index.js';
import { getPayment, refundByChargeback } from '../payments/index.js';

/**
 * A lost chargeback has given the payer their top-up back, so it leaves the wallet, as far as the
 * wallet holds it. Runs inside the user's transaction.
 */
export async function takeBackTopUp(ctx, dispute) {
  const { userId, paymentId, status } = dispute;
  const payment = await getPayment(ctx, userId, paymentId);
  if (
    status === 'lost' &&
    payment.purpose === 'addMoney' &&
    payment.stage === 'paid'
  ) {
    await refundByChargeback(ctx, payment, {
      key: `chargeback:${dispute.id}`,
      mostP: await walletBalance(ctx, userId),
    });
  }
}
