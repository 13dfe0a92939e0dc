import { useMutation, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { api } from './client';
import { usePagedQuery } from './paging';
import { errorShownInline, queryClient } from './queryClient';

const NOTICES = ['notices'];
const UNREAD = [...NOTICES, 'unread'];

export const refreshNotices = () =>
  queryClient.invalidateQueries({ queryKey: NOTICES });

export const useNotices = () =>
  usePagedQuery({ queryKey: NOTICES, path: '/notices' });

export const useUnreadNotices = () =>
  useQuery({ queryKey: UNREAD, queryFn: () => api.get('/notices/unread') }).data
    ?.unread ?? 0;

/** If it fails, they simply stay unread. */
export const useMarkNoticesRead = () =>
  useMutation({
    mutationFn: throughId => api.post('/notices/read', { throughId }),
    onSuccess: count => queryClient.setQueryData(UNREAD, count),
    ...errorShownInline,
  });

/** A query, so that it waits for a connection, and is tried again until the server has the token. */
export const useDeviceRegistration = push =>
  useQuery({
    queryKey: ['device'],
    queryFn: async () =>
      api.put('/device', {
        token: await push.register(),
        platform: Platform.OS,
      }),
    enabled: Boolean(push),
    staleTime: Infinity,
  });
