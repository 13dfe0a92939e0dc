import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { createOrder } from '../../api/checkout';
import { newRequestId } from '../../utils/requestId';
import { refreshIfRefused, useSettleOrder } from './useSettleOrder';

/** A mutation of `{request, how}`. The same request keeps its id until the server refuses it, so a retry is safe. */
export function usePlaceOrder() {
  const settle = useSettleOrder({ replace: true });
  const attempt = useRef(null);

  function idFor(request) {
    const key = hashKey([request]);
    if (attempt.current?.key !== key) {
      attempt.current = { key, id: newRequestId() };
    }
    return attempt.current.id;
  }

  return useMutation({
    async mutationFn({ request, how }) {
      await settle(
        await createOrder({ ...request, clientRequestId: idFor(request) }),
        how,
      );
    },
    onError(error) {
      if (error.isRefusal) {
        attempt.current = null;
      }
      return refreshIfRefused(error);
    },
  });
}
