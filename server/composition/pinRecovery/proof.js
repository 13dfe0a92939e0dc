import { NIL, v5 as idFrom } from 'uuid';
import {
  dormantUserOf,
  proofNotOffered,
  signIn,
} from '../../domains/identity/index.js';
import {
  listLinks,
  prepareAction,
  readBinding,
  startBinding,
  submitAction,
} from '../../domains/money/index.js';
import { conflict } from '../../platform/errors.js';

// UPI has no call that only checks a PIN, so the proof is a balance enquiry whose figure is dropped.

export const findProvingLink = async (ctx, userId) =>
  (await listLinks(ctx, userId)).find(link => link.hasPin);

async function attemptOf(ctx, request) {
  const user = await dormantUserOf(ctx, request);
  const link = await findProvingLink(ctx, user.id);
  if (!link) {
    throw proofNotOffered();
  }
  // The session will take this id, so the phone that is bound here stays bound.
  const sessionId = idFrom(request.recoveryToken, NIL);
  return {
    user,
    caller: { userId: user.id, sessionId, device: request.device },
    enquiry: { linkId: link.id, kind: 'balance' },
  };
}

export async function bindForProof(ctx, request) {
  const { caller } = await attemptOf(ctx, request);
  return startBinding(ctx, caller);
}

export async function challengeOnceBound(ctx, request) {
  const { caller, enquiry } = await attemptOf(ctx, request);
  const status = await readBinding(ctx, caller);
  return {
    status,
    ...(status === 'bound' && (await prepareAction(ctx, caller, enquiry))),
  };
}

export async function signInByPin(ctx, request) {
  const { id, credential } = request;
  const { user, caller, enquiry } = await attemptOf(ctx, request);
  const { status, code } = await submitAction(ctx, caller, {
    ...enquiry,
    id,
    credential,
  });
  if (status !== 'success') {
    throw conflict('pinRefused', 'Your bank did not accept that UPI PIN.', {
      responseCode: code,
    });
  }
  return signIn(ctx, user, request, caller.sessionId);
}
