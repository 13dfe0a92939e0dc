import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { keptOffline, queryClient } from './queryClient';
import { setServerClock } from './serverClock';
import { retrying } from './retrying';

const VIDEO = ['video'];
const titleKey = id => [...VIDEO, 'title', id];

const refreshVideo = () => {
  queryClient.invalidateQueries({ queryKey: VIDEO });
};

export const useVideoHome = () =>
  useQuery({
    queryKey: [...VIDEO, 'home'],
    queryFn: () => api.get('/video-home'),
    ...keptOffline,
  });

export const useVideosOfKind = kind =>
  usePagedQuery({
    queryKey: ['videosOfKind', kind],
    path: '/videos',
    params: { kind },
  });

export const useWatchlist = () =>
  usePagedQuery({
    queryKey: [...VIDEO, 'watchlist'],
    path: '/watchlist',
    ...keptOffline,
  });

export const useTitle = id =>
  useQuery({ queryKey: titleKey(id), queryFn: () => api.get(`/videos/${id}`) });

export const useSetInWatchlist = videoId =>
  useMutation({
    mutationFn: inWatchlist =>
      inWatchlist
        ? api.post('/watchlist', { videoId })
        : api.delete(`/watchlist/${videoId}`),
    onSuccess(_reply, inWatchlist) {
      queryClient.setQueryData(
        titleKey(videoId),
        video => video && { ...video, inWatchlist },
      );
      refreshVideo();
    },
  });

let lastSave = null;

/** The title as it is now, for one sitting: fresh stream addresses, and the position just saved. */
export const useTitleToPlay = (id, episodeId) =>
  useQuery({
    queryKey: ['titleToPlay', id, episodeId],
    async queryFn() {
      await Promise.allSettled([lastSave]);
      return setServerClock(await api.get(`/videos/${id}`));
    },
    staleTime: Infinity,
    gcTime: 0,
  });

/** Unlike other writes this one waits out a lost connection: its time keeps it from undoing a later save. */
export const useSaveProgress = () =>
  useMutation({
    mutationFn({ progress }) {
      lastSave = api.put('/progress', progress);
      return lastSave;
    },
    networkMode: 'online',
    ...retrying(3),
    onSuccess: (_reply, { isLast }) => isLast && refreshVideo(),
    onError: undefined,
  }).mutate;
