import { decimalFromPaise } from '../../../../../rules/money.js';
import { addSeconds, DAY_S } from '../../../../../rules/time.js';
import { shorten } from '../../adapters/shortIds.js';
import { openAgenda, refuse } from '../parts.js';
import { isOrder } from './orders.js';

const TIME_TO_RESPOND_S = 3 * DAY_S;

/** A chargeback that is not answered by its deadline is lost, and the payer gets the money back. */
export function openDisputes(bank) {
  const { books, clock, webhooks } = bank;
  const disputes = openAgenda(bank, 'bank-disputes', 'paymentId');

  async function announce({ paymentId, amountP, status, respondBy }) {
    const dispute = {
      id: `disp_${shorten(paymentId)}`,
      order_receipt: shorten(paymentId),
      amount: decimalFromPaise(amountP),
      status,
      respond_by: Math.floor(new Date(respondBy) / 1000),
    };
    await webhooks.send('gateway', { event: 'dispute.updated', dispute });
    return dispute;
  }

  function raise(paymentId, amountP = Infinity) {
    const order = books.get(paymentId);
    if (!isOrder(order) || order.state !== 'success') {
      throw refuse(409, 'Only a paid order can be disputed.');
    }
    const respondBy = addSeconds(clock.now(), TIME_TO_RESPOND_S);
    return disputes.save({
      paymentId,
      amountP: Math.min(amountP, books.netDebitP(order)),
      status: 'open',
      respondBy,
      dueAt: respondBy,
    });
  }

  function judge(dispute, status) {
    const order = books.get(dispute.paymentId);
    const amountP = Math.min(dispute.amountP, books.netDebitP(order));
    if (status === 'lost' && amountP > 0) {
      books.save(order, [
        { accountRef: order.accountRef, amountP, kind: 'chargeback' },
      ]);
    }
    return disputes.save({ ...dispute, status, dueAt: null });
  }

  return {
    sweep: () =>
      Promise.all(
        disputes.due().map(dispute => announce(judge(dispute, 'lost'))),
      ),
    set({ paymentId, status = 'open', amountP }) {
      const dispute = disputes.get(paymentId) ?? raise(paymentId, amountP);
      const isVerdict = dispute.status === 'open' && status !== 'open';
      return announce(isVerdict ? judge(dispute, status) : dispute);
    },
  };
}
