import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { errorShownInline, queryClient } from './queryClient';
import { refreshStorefront } from './storefront';

const RATINGS = 'ratings';

const joinPages = ({ pages }) => ({
  ...pages[0],
  items: pages.flatMap(page => page.items),
});

/** Its `data` is `{items, mine, canRate}`. */
export const useRatings = productId =>
  usePagedQuery({
    queryKey: [RATINGS, productId],
    path: `/products/${productId}/ratings`,
    select: joinPages,
  });

export const useRate = productId =>
  useMutation({
    mutationFn: rating => api.post(`/products/${productId}/ratings`, rating),
    // Also after a failure, since a rating whose reply was lost has still been counted.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: [RATINGS] });
      refreshStorefront();
    },
    ...errorShownInline,
  });

export const useReportReview = id =>
  useMutation({
    mutationFn: reason => api.post(`/ratings/${id}/reports`, { reason }),
  });
