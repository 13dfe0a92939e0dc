import { useMutation, useQuery } from '@tanstack/react-query';
import { phoneModel } from '../device/phoneInfo';
import { i18n } from '../i18n';
import { settleLanguageFor } from '../stores/language';
import { api } from './client';
import { errorShownInline, keptOffline, queryClient } from './queryClient';
import { endSession, signOut, startSession } from './session';

export const ME = ['me'];
const FRESH_MS = 5000;

const rememberMe = user => queryClient.setQueryData(ME, user);

const meQuery = {
  queryKey: ME,
  queryFn: () => api.get('/me'),
  staleTime: FRESH_MS,
  ...keptOffline,
};

export const useMe = () => useQuery(meQuery);

/** Shares a request that is under way, or was answered a moment ago. */
export const fetchMe = () => queryClient.fetchQuery(meQuery);

/** For when the wallet or the membership may have changed. */
export const refreshMe = () => queryClient.invalidateQueries({ queryKey: ME });

export const useUpdateMe = () =>
  useMutation({
    mutationFn: changes => api.patch('/me', changes),
    onSuccess: rememberMe,
    scope: { id: 'me' },
    ...errorShownInline,
  });

export const useResendConfirmation = () =>
  useMutation({
    mutationFn: () => api.post('/me/email-confirmation'),
    onSuccess: rememberMe,
  });

/** Sends `proof` to any of the routes that sign in. */
export async function signInAt(path, proof) {
  const { user, ...tokens } = await api.post(path, {
    ...proof,
    deviceName: phoneModel(),
  });
  await startSession(tokens, () => {
    rememberMe(user);
    settleLanguageFor(user);
  });
}

export const requestCode = phone =>
  api.post('/auth/otp/request', { phone, language: i18n.language });

export const verifyCode = (phone, code) =>
  signInAt('/auth/otp/verify', { phone, code });

export const useSignOut = () => useMutation({ mutationFn: signOut });

const DELETION = ['accountDeletion'];
const PAYOUT_POLL_MS = 5000;

export const useDeletionPlan = () =>
  useQuery({
    queryKey: DELETION,
    queryFn: () => api.get('/me/deletion'),
    refetchInterval: ({ state }) =>
      state.data?.payingOutP > 0 && PAYOUT_POLL_MS,
  });

/** Gives whether the account has gone. If not, it will once the bank confirms the wallet's payout. */
export const useDeleteAccount = () =>
  useMutation({
    mutationFn: async choices =>
      (await api.delete('/me', choices)).status === 'deleted',
    onSettled: isDeleted =>
      isDeleted ? endSession() : queryClient.invalidateQueries(),
  });
