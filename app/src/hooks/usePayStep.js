import { PURCHASE_METHODS } from '@potli/rules/purchases.js';
import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { usePayChoice } from './usePayChoice';
import { usePayment } from './usePayment';

/**
 * Pays for a recharge, a bill or a flight. `buy(fields)` has `create` price it afresh, pays only
 * the `amountP` on show, and ends on the route `success`.
 */
export function usePayStep({ purpose, amountP, create, success, onError }) {
  const choice = usePayChoice({ amountP, methods: PURCHASE_METHODS });
  const { pay } = usePayment();
  const isBuying = useRef(false);
  // A payment that got no answer may have gone through, so its retry must be for the same purchase.
  const unanswered = useRef(null);

  async function createAndPay({ fields, how }) {
    const key = hashKey([fields]);
    if (unanswered.current?.key !== key) {
      unanswered.current = { key, id: (await create(fields)).id };
    }
    const { id } = unanswered.current;
    await pay(
      { purpose, refId: id, amountP, ...how },
      { success: { name: success, params: { id } } },
    );
  }

  const paying = useMutation({
    mutationFn: createAndPay,
    onError,
    onSettled(_result, error) {
      if (!error || error.isRefusal) {
        unanswered.current = null;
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
