import { useState } from 'react';
import { confirmRepeat } from '../api/repeats';
import { useAttempt } from './useAttempt';
import { useMethodChoice } from './useMethodChoice';

/**
 * Pays for a recharge, a bill or a flight. `buy(fields)` has `create` price it afresh, and pays
 * only the `amountP` on show.
 */
export function usePartnerCheckout({ purpose, amountP, create, onError }) {
  const choice = useMethodChoice({ purpose, amountP });
  const { makeAttempt, isAttempting } = useAttempt();
  const [error, setError] = useState(null);

  async function buy(fields) {
    const how = await choice.confirm();
    if (!how) {
      return;
    }
    setError(null);
    try {
      await makeAttempt(async ({ pay }) => {
        const { id, repeats } = await create(fields);
        if (await confirmRepeat(repeats?.paymentId)) {
          await pay({ purpose, refId: id, amountP, ...how });
        }
      });
    } catch (failure) {
      setError(failure);
      onError?.(failure);
    }
  }

  return {
    amountP,
    choice,
    buy,
    isPaying: isAttempting,
    error,
    clearError: () => setError(null),
  };
}
