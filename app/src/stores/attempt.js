import { create } from 'zustand';
import { storage } from '../device/storage';
import { onSignOut } from './signOut';

// The record of the latest attempt to pay or to order:
//
//   clientRequestId, startedAt
//   screen      the name of the route on which it was made
//   request     the body of its POST /payments, if it is a payment
//   orderId     the order that it turns into a cash order, if it does that
//   paymentId   set once the user has been shown its payment, for as long as that is pending
//
// One record is enough, since nothing new is sent until the last attempt's outcome has been shown.
// It is written straight to storage, since it must be there before the request leaves.
const KEY = 'paymentAttempt';

export const loadAttempt = async () => JSON.parse(await storage.getItem(KEY));

export const saveAttempt = attempt =>
  storage.setItem(KEY, JSON.stringify(attempt));

export async function forgetAttempt({ clientRequestId }) {
  if ((await loadAttempt())?.clientRequestId === clientRequestId) {
    await storage.removeItem(KEY);
  }
}

/** What this run of the app is doing about it. `making` and `asking` are promises, while they last. */
export const useAttemptWork = create(() => ({
  making: null,
  asking: null,
  isUnconfirmed: false,
}));

export const dropAttemptWork = () =>
  useAttemptWork.setState(useAttemptWork.getInitialState());

/** Starts `work`, unless the work of that name is under way. Every caller gets its result. */
export function oneAtATime(name, work) {
  const { getState, setState } = useAttemptWork;
  if (!getState()[name]) {
    const running = work().finally(
      () => getState()[name] === running && setState({ [name]: null }),
    );
    setState({ [name]: running });
  }
  return getState()[name];
}

onSignOut(dropAttemptWork);
onSignOut(() => storage.removeItem(KEY));
