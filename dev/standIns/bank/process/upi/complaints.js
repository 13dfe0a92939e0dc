import { addSeconds, DAY_S } from '../../../../../rules/time.js';
import { newRef, openAgenda } from '../parts.js';

const FAILED = ['debitedThenFailed', 'reversed', 'declined'];
const DEEMED = ['processing', 'silent'];

/** The states of a payment for which each of UDIR's reasons may be given. */
const REASONS = {
  toPerson: { U010: DEEMED, U005: FAILED },
  toShop: {
    U009: FAILED,
    ...Object.fromEntries(
      ['U008', 'U021', 'U022', 'U023'].map(reason => [
        reason,
        ['success', ...DEEMED],
      ]),
    ),
  },
};

/** A complaint that is taken closes a day later. */
export function openComplaints(bank) {
  const { accounts, books, clock, npci, webhooks } = bank;
  const complaints = openAgenda(bank, 'bank-complaints', 'complaintId');

  function raise({ complaintId, paymentId, reason }) {
    const { payee, state } = books.get(paymentId) ?? {};
    const isToPerson =
      payee && (accounts.resolve(payee)?.mcc ?? '0000') === '0000';
    const fits =
      REASONS[isToPerson ? 'toPerson' : 'toShop'][reason]?.includes(state);
    const raisedAt = clock.now();
    const standing = fits
      ? {
          status: 'open',
          ref: `UDIR${newRef()}`,
          dueAt: addSeconds(raisedAt, DAY_S),
        }
      : { status: 'refused' };
    return complaints.save({
      complaintId,
      paymentId,
      reason,
      raisedAt,
      ...standing,
    });
  }

  function close(complaint) {
    const { complaintId, paymentId, status, ref } = complaints.save({
      ...complaint,
      status: 'closed',
      dueAt: null,
    });
    return webhooks.send('upi', {
      kind: 'complaint',
      complaintId,
      paymentId,
      status,
      ref,
    });
  }

  return {
    sweep: () => Promise.all(complaints.due().map(close)),
    complain(request) {
      const earlier = complaints.get(request.complaintId);
      if (earlier) {
        npci.allowsComplaintCheck(earlier);
      }
      const { status, ref } = earlier ?? raise(request);
      return { status, ref };
    },
  };
}
