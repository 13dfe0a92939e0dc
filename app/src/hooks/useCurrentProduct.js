import { useEffect, useRef } from 'react';
import { CART } from '../api/cart';
import { useWithOwnHolds } from '../api/cartStore';
import { queryClient } from '../api/queryClient';
import { SEARCH } from '../api/search';
import { useNextMoment } from '../api/serverClock';
import { STOREFRONT } from '../api/storefront';
import { WISHLIST } from '../api/wishlist';

const refreshPrices = () =>
  [STOREFRONT, SEARCH, WISHLIST, CART].forEach(queryKey =>
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
  );

/**
 * Only the server says what a shopper pays, so every price on show is asked for again when one of
 * these deals opens or ends. Gives the next such moment, or Infinity once all have ended.
 */
export function useFreshPrices(deals) {
  const { now, next } = useNextMoment(
    deals.flatMap(deal => [deal.membersFrom, deal.startsAt, deal.endsAt]),
  );
  const awaited = useRef(next);
  useEffect(() => {
    if (awaited.current <= now) {
      refreshPrices();
    }
    awaited.current = next;
  });
  return next;
}

/** A product as it stands for this shopper now. An ended deal gives way to the usual price, even offline. */
export function useCurrentProduct(listed) {
  const product = useWithOwnHolds(listed);
  const deal = product?.deal;
  const next = useFreshPrices(deal ? [deal] : []);
  return deal && next === Infinity
    ? { ...product, priceP: deal.regularPriceP, deal: null }
    : product;
}
