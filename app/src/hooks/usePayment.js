import { StackActions, useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { RequestError } from '../api/http';
import { refreshAfterPayment, startPayment } from '../api/payments';
import { errorShownInline, queryClient } from '../api/queryClient';
import * as Routes from '../constants/routes.js';
import { forgetAttempt } from '../stores/paymentAttempt';
import { navigationRef } from '../utils/navigation';

const mutationKey = ['pay'];
const NO_REPLY = ['noAnswer', 'timeout'];

/** Shows the caller's own ending, with no way back to the forms that led to it. */
export function openSuccess({ success }) {
  const [tabs] = navigationRef.getRootState().routes;
  navigationRef.reset({ index: 1, routes: [tabs, success] });
}

async function payAndFollow({ request, success, replace, navigation }) {
  // Refused before it is saved, so that the next start does not send it.
  if (!onlineManager.isOnline()) {
    throw new RequestError(0, { code: 'offline' });
  }
  const { attempt, payment } = await startPayment(request, success).catch(
    error => {
      // The wallet needs no PIN, so it may have paid although no reply came.
      const mayHavePaid =
        request.method === 'wallet' && NO_REPLY.includes(error.code);
      throw mayHavePaid
        ? new RequestError(0, { code: 'paymentUnconfirmed' })
        : error;
    },
  );
  if (success && payment?.status === 'success') {
    openSuccess(attempt);
    refreshAfterPayment();
    await forgetAttempt(attempt);
    return attempt.paymentId;
  }
  // The caller may have been left while the request was on its way.
  const open =
    replace && navigation.isFocused()
      ? StackActions.replace
      : StackActions.push;
  navigationRef.dispatch(
    open(Routes.Payment, {
      id: attempt.paymentId,
      attempt,
      opensBank: Boolean(payment),
    }),
  );
  return attempt.paymentId;
}

/**
 * The one way to pay. `pay(request, {success, replace})` takes the body of POST /payments without
 * its clientRequestId, and hands over to the Payment screen, which ends on the receipt or on the
 * route `success`. It gives the payment's id, or throws what the caller should show; calling it
 * again is always safe.
 */
export function usePayment() {
  const navigation = useNavigation();
  const { mutateAsync, isPending } = useMutation({
    mutationKey,
    mutationFn: payAndFollow,
    ...errorShownInline,
  });
  const pay = async (request, options) =>
    queryClient.isMutating({ mutationKey })
      ? null
      : mutateAsync({ request, navigation, ...options });
  return { pay, isPaying: isPending };
}
