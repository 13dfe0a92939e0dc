import { useMutation, useQuery } from '@tanstack/react-query';
import { showNotification } from '../device/notifications';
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

export const markNoticeRead = id =>
  api.post(`/notices/${id}/read`).then(refreshNotices, () => {});

const receivedIds = new Set();
const listeners = new Set();

export function onNewNotice(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** The same notice comes by the hub and by push, in either order, and is shown once. */
export async function receiveNotice(notice) {
  if (!receivedIds.has(notice.id)) {
    receivedIds.add(notice.id);
    listeners.forEach(listener => listener(notice));
    await showNotification(notice);
  }
}
