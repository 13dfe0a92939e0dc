import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { onSignOut } from '../stores/signOut';
import { showError } from '../utils/alerts';
import { api } from './client';
import { keptOffline, queryClient } from './queryClient';

export const WISHLIST = ['wishlist'];

// Every card has a heart, and a store costs it less than a query. `edits` are not yet confirmed.
const useHearts = create(() => ({ saved: new Set(), edits: [] }));

onSignOut(() => useHearts.setState(useHearts.getInitialState()));

const showHearts = items =>
  useHearts.setState({ saved: new Set(items.map(item => item.groupId)) });

/** Loads the saved items, and fills their hearts wherever they show. */
export function useWishlist() {
  const query = useQuery({
    queryKey: WISHLIST,
    queryFn: async () => (await api.get('/wishlist')).items,
    ...keptOffline,
  });
  const { data } = query;
  useLayoutEffect(() => {
    showHearts(data ?? []);
  }, [data]);
  return query;
}

export const useIsWished = groupId =>
  useHearts(
    ({ saved, edits }) =>
      edits.findLast(edit => edit.groupId === groupId)?.isWished ??
      saved.has(groupId),
  );

async function send(edit) {
  // Signing out drops the edits that were waiting.
  if (useHearts.getState().edits.includes(edit)) {
    const write = edit.isWished ? api.put : api.delete;
    const { items } = await write(`/products/${edit.id}/wish`);
    await queryClient.cancelQueries({ queryKey: WISHLIST });
    showHearts(queryClient.setQueryData(WISHLIST, items));
  }
}

const changeEdits = change =>
  useHearts.setState(({ edits }) => ({ edits: change(edits) }));

let saving = Promise.resolve();

/** Shows at once and saves behind, in the order of the taps. A failure puts the heart back. */
export function setWished({ id, groupId }, isWished) {
  const edit = { id, groupId, isWished };
  changeEdits(edits => [...edits, edit]);
  saving = saving
    .then(() => send(edit))
    .catch(showError)
    .then(() => changeEdits(edits => edits.filter(other => other !== edit)));
}
