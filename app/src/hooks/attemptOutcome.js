import { StackActions } from '@react-navigation/native';
import { refreshAfterPayment } from '../api/afterPayment';
import { askWhatBecameOf } from '../api/attempts';
import { rememberPayment } from '../api/payments';
import * as Routes from '../constants/routes.js';
import {
  forgetAttempt,
  loadAttempt,
  oneAtATime,
  saveAttempt,
  useAttemptWork,
} from '../stores/attempt';
import { navigationRef } from '../utils/navigation';
import { purposeOf } from '../utils/purposes';

// Any later, “Thank you for your order” would be old news, and the dated receipt says it better.
const ENDING_IS_NEWS_MS = 60 * 60_000;

/** Leaves no way back to the form that paid, but does not close what the user has gone on to since. */
function openOverForm({ screen }, route) {
  if ([screen, Routes.Payment].includes(navigationRef.getCurrentRoute().name)) {
    const [tabs] = navigationRef.getRootState().routes;
    navigationRef.reset({ index: 1, routes: [tabs, route] });
  } else {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}

/** Shows the ending of a paid payment's purpose, and gives whether it did. Otherwise the receipt serves. */
export async function showEnding(attempt, payment) {
  const { ending } = purposeOf(payment);
  const isNews = Date.now() - attempt.startedAt < ENDING_IS_NEWS_MS;
  if (!ending || !isNews || payment.stage !== 'paid') {
    return false;
  }
  try {
    await ending.load?.(payment.refId);
  } catch {
    return false;
  }
  openOverForm(attempt, ending.route(payment.refId));
  return true;
}

export async function showPayment({ attempt, payment }, options = {}) {
  const { replace, opensNextAction } = options;
  await rememberPayment(payment);
  if (!(await showEnding(attempt, payment))) {
    const open = replace ? StackActions.replace : StackActions.push;
    navigationRef.dispatch(
      open(Routes.Payment, { id: payment.id, attempt, opensNextAction }),
    );
  }
  refreshAfterPayment(payment);
  await (payment.stage === 'pending'
    ? saveAttempt({ ...attempt, paymentId: payment.id })
    : forgetAttempt(attempt));
}

/** An order that awaits its payment has charged nothing, and has nothing to show yet. */
export async function showOrder({ attempt, order }) {
  if (order.placedAt) {
    const paid = { purpose: 'order' };
    openOverForm(attempt, purposeOf(paid).ending.route(order.id));
    refreshAfterPayment(paid);
  }
  await forgetAttempt(attempt);
}

async function askAndShow(attempt) {
  const { payment, order } = await askWhatBecameOf(attempt);
  if (payment && payment.stage !== 'declined') {
    await showPayment({ attempt, payment });
    return 'shown';
  }
  if (order?.placedAt) {
    await showOrder({ attempt, order });
    return 'shown';
  }
  await forgetAttempt(attempt);
  return 'nothingPaid';
}

/**
 * Finds out what became of an attempt whose outcome the user has not seen, and shows it. Gives
 * `shown`, `nothingPaid`, or null when there is no such attempt. Throws while the server cannot say.
 */
export const resolveLastAttempt = () =>
  oneAtATime('asking', async () => {
    const attempt = await loadAttempt();
    const isUnseen = attempt && !attempt.paymentId;
    const result = isUnseen ? await askAndShow(attempt) : null;
    useAttemptWork.setState({ isUnconfirmed: false });
    return result;
  });
