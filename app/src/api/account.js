import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { errorShownInline, keptOffline, queryClient } from './queryClient';
import { endSession, startSession } from './session';

export const ME = ['me'];
const FRESH_MS = 5000;

const rememberMe = user => queryClient.setQueryData(ME, user);

export const useMe = () =>
  useQuery({
    queryKey: ME,
    queryFn: () => api.get('/me'),
    staleTime: FRESH_MS,
    ...keptOffline,
  });

/** For when the wallet or the membership may have changed. */
export const refreshMe = () => queryClient.invalidateQueries({ queryKey: ME });

export const useUpdateMe = () =>
  useMutation({
    mutationFn: changes => api.patch('/me', changes),
    onSuccess: rememberMe,
    scope: { id: 'me' },
    ...errorShownInline,
  });

/** Takes the server's reply to any way of signing in. */
export const signInWith = ({ user, ...tokens }) =>
  startSession(tokens, () => rememberMe(user));

export const useRequestCode = () =>
  useMutation({
    mutationFn: phone => api.post('/auth/otp/request', { phone }),
    ...errorShownInline,
  });

export const useVerifyCode = () =>
  useMutation({
    mutationFn: ({ phone, code }) =>
      api.post('/auth/otp/verify', { phone, code }),
    onSuccess: signInWith,
    ...errorShownInline,
  });

/** The phone forgets the user even when the server cannot be told. */
export const useSignOut = () =>
  useMutation({
    mutationFn: () => api.post('/auth/sign-out').then(endSession, endSession),
  });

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
    mutationFn: async () => (await api.delete('/me')).status === 'deleted',
    onSettled: isDeleted =>
      isDeleted ? endSession() : queryClient.invalidateQueries(),
  });
