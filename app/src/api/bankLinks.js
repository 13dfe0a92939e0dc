import { useMutation, useQuery } from '@tanstack/react-query';
import { upiPad } from '../device/upiPad';
import { callAsPhone } from './binding';
import { api } from './client';
import { refreshPaymentOptions } from './payments';
import { errorShownInline } from './queryClient';
import { refreshPayHub } from './wallet';

async function refreshLinks(result) {
  await Promise.all([refreshPaymentOptions(), refreshPayHub()]);
  return result;
}

export const useBanks = () =>
  useQuery({
    queryKey: ['banks'],
    queryFn: async () => (await api.get('/banks')).items,
  });

export const useFindAccounts = () =>
  useMutation({
    mutationFn: async bank =>
      (
        await callAsPhone(
          'get',
          `/banks/${encodeURIComponent(bank.id)}/accounts`,
        )
      ).items,
    ...errorShownInline,
  });

/** Takes `{accountRef, mapNumber?}`. */
export const useLinkAccount = () =>
  useMutation({
    mutationFn: wishes => callAsPhone('post', '/bank-links', wishes),
    onSuccess: refreshLinks,
    ...errorShownInline,
  });

/** Takes `{vpa?, mapNumber?}`. */
export const changeLink = ({ id }, wishes) =>
  callAsPhone('patch', `/bank-links/${id}`, wishes).then(refreshLinks);

export const makePrimary = ({ id }) =>
  callAsPhone('post', `/bank-links/${id}/primary`, {}).then(refreshLinks);

export const useUnlink = () =>
  useMutation({
    mutationFn: id => api.delete(`/bank-links/${id}`),
    onSuccess: refreshLinks,
  });

/** Takes the PIN on the pad for `{action, proof?}`. Gives the bank's `{status, code?, balanceP?}`, or null if the pad was closed. */
export async function runAccountAction({ id }, request) {
  const path = `/bank-links/${id}/actions`;
  const prepared = await callAsPhone('post', path, request);
  const credential = await upiPad().credential(prepared.challenge, {});
  return credential
    ? callAsPhone('post', `${path}/${prepared.id}`, {
        ...request,
        credential,
      }).then(refreshLinks)
    : null;
}
