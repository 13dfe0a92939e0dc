import { useMutation } from '@tanstack/react-query';
import { createOrder } from '../../api/checkout';
import { useRequestId } from '../../api/useRequestId';
import { refreshIfRefused, useSettleOrder } from './useSettleOrder';

/** A mutation of `{request, how}`. The same request keeps its id until the server refuses it, so a retry is safe. */
export function usePlaceOrder() {
  const settle = useSettleOrder({ replace: true });
  const { idFor, forgetId } = useRequestId();

  return useMutation({
    async mutationFn({ request, how }) {
      await settle(
        await createOrder({ ...request, clientRequestId: idFor(request) }),
        how,
      );
    },
    onError(error) {
      if (error.isRefusal) {
        forgetId();
      }
      return refreshIfRefused(error);
    },
  });
}
