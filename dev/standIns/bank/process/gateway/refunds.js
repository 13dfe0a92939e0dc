import { addSeconds, MINUTE_S } from '../../../../../rules/time.js';
import { shorten } from '../../adapters/shortIds.js';
import { newRef, openAgenda } from '../parts.js';

const RETRY_S = 30 * MINUTE_S;

export function openRefunds(bank) {
  const { behaviour, books, clock, webhooks } = bank;
  const refunds = openAgenda(bank, 'bank-refunds', 'refundId');

  function decide({ refundId, paymentId, amountP }) {
    const order = books.get(paymentId);
    // The order lists its refunds in the same write as their postings, so none is paid twice.
    if (order.refundIds.includes(refundId)) {
      return { status: 'processed' };
    }
    if (
      order.state !== 'success' ||
      amountP > books.netDebitP(order) ||
      behaviour.happens('failedRefunds')
    ) {
      return { status: 'failed' };
    }
    if (behaviour.happens('refusedRefunds')) {
      return { status: 'queued', dueAt: addSeconds(clock.now(), RETRY_S) };
    }
    books.save({ paymentId, refundIds: [...order.refundIds, refundId] }, [
      { accountRef: order.accountRef, amountP },
    ]);
    return { status: 'processed', arn: newRef() };
  }

  const attempt = refund =>
    refunds.save({ ...refund, dueAt: null, ...decide(refund) });

  async function retry(queued) {
    const { refundId, paymentId, status } = attempt(queued);
    if (status !== 'queued') {
      await webhooks.send('gateway', {
        event: 'refund.updated',
        refund: {
          receipt: shorten(refundId),
          order_receipt: shorten(paymentId),
          status,
        },
      });
    }
  }

  return {
    sweep: () => Promise.all(refunds.due().map(retry)),
    request(refund) {
      const earlier = refunds.get(refund.refundId) ?? {
        ...refund,
        status: 'queued',
      };
      const { status, arn } =
        earlier.status === 'queued' ? attempt(earlier) : earlier;
      return { status, arn };
    },
  };
}
