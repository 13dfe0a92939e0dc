import { useMutation } from '@tanstack/react-query';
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
