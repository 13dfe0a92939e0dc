import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import {
  attemptOrder,
  attemptPayment,
  attemptPayOnDelivery,
} from '../api/attempts';
import { RequestError } from '../api/http';
import { fetchPayment, refreshPaymentOptions } from '../api/payments';
import { i18n } from '../i18n';
import { oneAtATime, useAttemptWork } from '../stores/attempt';
import { showToast, useAlerts } from '../utils/alerts';
import { resolveLastAttempt, showOrder, showPayment } from './attemptOutcome';
import { onVerifiedPhone } from './upiSetup';

class ScreenLeft extends Error {}

/** A refusal that names a payment means that the thing is paid for, or being paid for, by that one. */
async function paymentInTheWay(error, request) {
  if (!error.paymentId) {
    if (error.isRefusal) {
      // A bank may have gone down, or a plan been withdrawn, since the choices were shown.
      refreshPaymentOptions();
    }
    throw error;
  }
  return {
    attempt: { request, clientRequestId: null, startedAt: Date.now() },
    payment: await fetchPayment(error.paymentId),
  };
}

function requestsFrom(navigation, { replace } = {}) {
  // Money moves only while the screen that shows what it buys is on show.
  const whileOnScreen = send => async request => {
    if (!navigation.isFocused()) {
      throw new ScreenLeft();
    }
    return send(request);
  };
  const ordering = send => async request => {
    const outcome = await send(request);
    await showOrder(outcome);
    return outcome.order;
  };
  async function pay(request) {
    const outcome = await attemptPayment(request).catch(error =>
      paymentInTheWay(error, request),
    );
    const isAwaited = navigation.isFocused();
    await showPayment(outcome, {
      replace: replace && isAwaited,
      opensNextAction: isAwaited && Boolean(outcome.attempt.clientRequestId),
    });
  }
  const payNow = whileOnScreen(pay);
  return {
    pay: request =>
      request.bankLinkId
        ? onVerifiedPhone(() => payNow(request), 'pin')
        : payNow(request),
    placeOrder: whileOnScreen(ordering(attemptOrder)),
    payOnDelivery: whileOnScreen(ordering(attemptPayOnDelivery)),
  };
}

async function run(steps, requests) {
  if (!onlineManager.isOnline()) {
    throw new RequestError(0, { code: 'offline' });
  }
  if ((await resolveLastAttempt()) === 'shown') {
    showToast(i18n.t('payment:attempt.hadArrived'));
    return;
  }
  try {
    await steps(requests);
  } catch (error) {
    if (!(error instanceof ScreenLeft)) {
      throw error;
    }
  }
}

/**
 * The one way to pay or to order. `makeAttempt(steps, {replace})` runs all that one tap asks for,
 * and throws what the screen should show. `steps` is given these, each of which adds the
 * clientRequestId, sends once, and goes on to the screen that shows the outcome:
 *
 *   pay(body)                POST /payments; with `replace`, it closes the calling screen
 *   placeOrder(body)         POST /orders; gives the order
 *   payOnDelivery(orderId)   turns an unpaid order into a cash one
 *
 * A second tap joins the first. If an earlier attempt turns out to have taken effect unseen, that
 * is shown instead, and `steps` does not run.
 */
export function useAttempt() {
  const navigation = useNavigation();
  const isMaking = useAttemptWork(({ making }) => Boolean(making));
  const isAskingUser = useAlerts(({ dialog }) => Boolean(dialog));
  const makeAttempt = (steps, options) =>
    oneAtATime('making', () => run(steps, requestsFrom(navigation, options)));
  return { makeAttempt, isAttempting: isMaking && !isAskingUser };
}
