import { useMutation } from '@tanstack/react-query';
import { upiPad } from '../device/upiPad';
import { signInAt } from './account';
import { api } from './client';
import { errorShownInline } from './queryClient';
import { useRequestId } from './useRequestId';

// The ways on from a code that met a dormant account. Each takes the `recoveryToken` of that refusal.

export const useMailCode = recoveryToken =>
  useMutation({
    mutationFn: () =>
      api.post('/auth/recovery/email/request', { recoveryToken }),
  });

export const verifyMailedCode = (recoveryToken, code) =>
  signInAt('/auth/recovery/email/verify', { recoveryToken, code });

export const useStartAfresh = recoveryToken =>
  useMutation({
    mutationFn: () => signInAt('/auth/recovery/new-account', { recoveryToken }),
  });

export function useAskSupportToReopen(recoveryToken) {
  const { idFor } = useRequestId();
  return useMutation({
    mutationFn: message =>
      api.post('/auth/recovery/support', {
        ...message,
        recoveryToken,
        clientRequestId: idFor(message),
      }),
    ...errorShownInline,
  });
}

/** As `ownBinding`, but once the phone is bound each `read` also gives a new `{id, challenge}` for the pad. */
export const recoveryBinding = recoveryToken => ({
  start: device =>
    api.post('/auth/recovery/pin/binding', { recoveryToken, device }),
  read: () => api.post('/auth/recovery/pin/request', { recoveryToken }),
});

export const useSignInByPin = recoveryToken =>
  useMutation({
    async mutationFn(prepared) {
      const { id, challenge } =
        prepared ?? (await recoveryBinding(recoveryToken).read());
      const credential = await upiPad().credential(challenge, {});
      if (credential) {
        await signInAt('/auth/recovery/pin/verify', {
          recoveryToken,
          id,
          credential,
        });
      }
    },
    ...errorShownInline,
  });
