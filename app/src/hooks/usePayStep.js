import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { fetchPayment } from '../api/payments';
import { onSignOut } from '../stores/signOut';
import { usePayChoice } from './usePayChoice';
import { usePayment } from './usePayment';

// The last purchase outlives its screen: choosing the same thing again while its payment
// is unanswered or pending must lead to that payment, and not to a second purchase.
let latest = null;

function forgetLatest() {
  latest = null;
}
onSignOut(forgetLatest);

const isStillBeingPaid = async ({ paymentId }) =>
  !paymentId || (await fetchPayment(paymentId)).stage === 'pending';

/**
 * Pays for a recharge, a bill or a flight. `buy(fields)` has `create` price it afresh, pays only
 * the `amountP` on show, and ends on the route `success`.
 */
export function usePayStep({ purpose, amountP, create, success, onError }) {
  const choice = usePayChoice({ amountP, methods: PURPOSES[purpose].methods });
  const { pay } = usePayment();
  const isBuying = useRef(false);

  async function createAndPay({ fields, how }) {
    const key = hashKey([purpose, fields]);
    if (latest?.key !== key || !(await isStillBeingPaid(latest))) {
      latest = { key, id: (await create(fields)).id };
    }
    const { id } = latest;
    const paymentId = await pay(
      { purpose, refId: id, amountP, ...how },
      { success: { name: success, params: { id } } },
    );
    latest = { key, id, paymentId };
  }

  const paying = useMutation({
    mutationFn: createAndPay,
    onError,
    onSettled(_result, error) {
      if (error?.isRefusal) {
        forgetLatest();
      }
      isBuying.current = false;
    },
  });

  async function buy(fields) {
    const how = await choice.confirm();
    if (how && !isBuying.current) {
      isBuying.current = true;
      paying.mutate({ fields, how });
    }
  }

  return {
    amountP,
    choice,
    buy,
    isPaying: paying.isPending,
    error: paying.error,
    clearError: paying.reset,
  };
}
