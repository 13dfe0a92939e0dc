import { useMutation, useQuery } from '@tanstack/react-query';
import {
  forgetPasskey,
  makePasskey,
  signWithPasskey,
} from '../device/passkeys';
import { phoneModel } from '../device/phoneInfo';
import { signInAt } from './account';
import { api } from './client';
import { errorShownInline, keptOffline, queryClient } from './queryClient';

const queryKey = ['passkeys'];

const refreshPasskeys = () => queryClient.invalidateQueries({ queryKey });

export const usePasskeys = () =>
  useQuery({
    queryKey,
    queryFn: async () => (await api.get('/auth/passkeys')).items,
    ...keptOffline,
  });

/** Gives the passkey, or null if the user backed out. */
export const useAddPasskey = () =>
  useMutation({
    async mutationFn() {
      const options = await api.post('/auth/passkeys/options');
      const credential = await makePasskey(options);
      return (
        credential &&
        api.post('/auth/passkeys', { name: phoneModel(), credential })
      );
    },
    onSettled: refreshPasskeys,
  });

export const useRemovePasskey = () =>
  useMutation({
    mutationFn: id => api.delete(`/auth/passkeys/${id}`),
    onSuccess: removed => {
      forgetPasskey(removed);
    },
    onSettled: refreshPasskeys,
  });

async function signInByPasskey(phone) {
  const options = await api.post('/auth/passkey/request', { phone });
  const credential = await signWithPasskey(options);
  if (!credential) {
    return;
  }
  try {
    await signInAt('/auth/passkey/verify', { phone, credential });
  } catch (error) {
    if (error.code === 'passkeyUnknown') {
      forgetPasskey({ rpId: options.rpId, credentialId: credential.id });
    }
    throw error;
  }
}

export const usePasskeySignIn = () =>
  useMutation({ mutationFn: signInByPasskey, ...errorShownInline });
