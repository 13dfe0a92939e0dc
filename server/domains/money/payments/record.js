import { insertPayment } from './queries.js';
import { enterStage } from './settle.js';

/**
 * Books money that was taken outside the bank: `method` is `cod` or `store`. The same `key`
 * gives the same payment. Takes `{userId, key, purpose, refId?, title, amountP, method, gatewayRef?}`.
 */
export function recordPayment(ctx, { key, ...taken }) {
  const { db } = ctx;
  // Longer than any id that a client may send, so that no request can take it first.
  const clientRequestId = `${taken.method}:${key}`.padEnd(101, '.');
  return db.transactionFor(taken.userId, async () => {
    const earlier = await db.one`
      select * from payments where user_id = ${taken.userId} and client_request_id = ${clientRequestId}`;
    if (earlier) {
      return earlier;
    }
    const payment = await insertPayment(ctx, {
      ...taken,
      clientRequestId,
      requestFingerprint: '',
      walletP: 0,
      stage: 'paid',
    });
    await enterStage(ctx, payment, null);
    return payment;
  });
}
