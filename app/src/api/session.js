import { create } from 'zustand';
import { forgetTokens, loadTokens, saveTokens } from '../device/keychain';
import { isFreshInstall, markInstalled } from '../device/storage';
import { forgetters } from '../stores/signOut';
import { dismissDialog, showError } from '../utils/alerts';
import { newRequestId } from '../utils/requestId';
import { RequestError, send } from './http';
import { forgetQueries } from './queryClient';
import { queueSignOut, sendSignOuts } from './signOuts';

/** `signIn` is one `{accessToken, refreshing}` for as long as a sign-in lasts, and otherwise null. */
export const useSession = create(() => ({ signIn: null }));

export const currentSignIn = () => useSession.getState().signIn;

const signedOut = () => new RequestError(401, { code: 'signedOut' });

/** A reply that arrives after its user has left must not reach whoever signs in next. */
export function requireCurrent(signIn) {
  if (signIn !== currentSignIn()) {
    throw signedOut();
  }
}

const forgetUser = () =>
  Promise.allSettled(
    [forgetQueries, dismissDialog, ...forgetters].map(async forget => forget()),
  );

/** On iOS the keychain outlives the app, and whoever installs it next may be someone else. */
async function loadOwnTokens() {
  const [isFresh, tokens] = await Promise.all([isFreshInstall(), loadTokens()]);
  if (tokens && isFresh) {
    await queueSignOut(tokens);
    await forgetTokens();
    return null;
  }
  return tokens;
}

export async function restoreSession() {
  // A keychain that cannot be read, as after a restore onto a new phone, means signing in again.
  const tokens = await loadOwnTokens().catch(() => null);
  useSession.setState({
    signIn: tokens && { accessToken: tokens.accessToken },
  });
}

/** `prepare` runs once all traces of an earlier user are gone, before any screen sees the new one. */
export async function startSession({ accessToken, refreshToken }, prepare) {
  await forgetUser();
  await markInstalled();
  await saveTokens({ accessToken, refreshToken });
  prepare?.();
  useSession.setState({ signIn: { accessToken } });
}

export async function endSession() {
  useSession.setState({ signIn: null });
  await forgetTokens().finally(forgetUser);
}

/** The phone forgets the user even when the server cannot be told, and tells it later. */
export async function signOut() {
  try {
    await queueSignOut(await loadTokens());
    await sendSignOuts();
  } finally {
    await endSession();
  }
}

async function replaceTokens(signIn) {
  const tokens = { clientRequestId: newRequestId(), ...(await loadTokens()) };
  requireCurrent(signIn);
  // Saved first: if the reply is lost, only the same id lets the spent token be sent again.
  await saveTokens(tokens);
  const { refreshToken, clientRequestId } = tokens;
  // Given the old access token, a refusal says whether the account was deleted.
  const fresh = await send(
    {
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken, clientRequestId },
    },
    signIn.accessToken,
  );
  requireCurrent(signIn);
  await saveTokens(fresh);
  signIn.accessToken = fresh.accessToken;
}

async function endIfRefused(signIn, error) {
  requireCurrent(signIn);
  if (![400, 401].includes(error.status)) {
    // The request that is waiting was never judged, and must not look refused.
    throw new RequestError(0, {
      code: 'noAnswer',
      ...error,
      message: error.message,
    });
  }
  const ending = error.isAccountDeleted
    ? new RequestError(401, { code: 'accountDeleted' })
    : signedOut();
  await endSession();
  showError(ending);
  throw ending;
}

/** All callers share one refresh. Only the server's refusal of it signs the user out. */
export function refreshSignIn(signIn) {
  signIn.refreshing ??= replaceTokens(signIn)
    .catch(error => endIfRefused(signIn, error))
    .finally(() => {
      signIn.refreshing = null;
    });
  return signIn.refreshing;
}
