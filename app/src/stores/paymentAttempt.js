import { storage } from '../device/storage';
import { onSignOut } from './signOut';

// The payment under way is `{request, clientRequestId, startedAt, success?, paymentId?}`.
// It is written straight to storage, since it must be there before the request leaves.
const KEY = 'paymentAttempt';

export const loadAttempt = async () => JSON.parse(await storage.getItem(KEY));

export const saveAttempt = attempt =>
  storage.setItem(KEY, JSON.stringify(attempt));

export async function forgetAttempt({ startedAt }) {
  if ((await loadAttempt())?.startedAt === startedAt) {
    await storage.removeItem(KEY);
  }
}

onSignOut(() => storage.removeItem(KEY));
