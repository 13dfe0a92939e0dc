import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { placeOf } from '../../utils/categories';
import { Later } from '../Later';
import { QueryState } from '../QueryState';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Loading, Skeleton } from '../Skeleton';
import { Banners } from './Banners';
import { DealCarousel } from './DealCarousel';
import { ProductGridSkeleton } from './ProductGrid';
import { ProductRows } from './ProductRows';

const PRICES_HOLD_MS = 60_000;

// A saved copy's prices may have changed, so they show only if the server cannot give newer ones.
const awaitsPrices = query =>
  !query.isFetchedAfterMount &&
  query.isFetching &&
  query.failureCount === 0 &&
  Date.now() - query.dataUpdatedAt > PRICES_HOLD_MS;

// Rows that went away again would take the shopper's place in the page with them.
function useShowsPrices(query) {
  const [hasShown, setShown] = useState(false);
  if (!hasShown && !awaitsPrices(query)) {
    setShown(true);
  }
  return hasShown;
}

const ShelfSkeleton = () => (
  <>
    <Skeleton width={140} height={24} />
    <ProductGridSkeleton rows={1} />
  </>
);

export const StorefrontSkeleton = () => (
  <>
    <Skeleton height={168} radius="product" />
    <Row spread>
      {Array.from({ length: 5 }, (_, index) => (
        <Skeleton key={index} width={60} height={60} radius="round" />
      ))}
    </Row>
    <ShelfSkeleton />
  </>
);

/** What Home and Grocery share. `query` is `useFront(front)`, and `children(page)` go above the deals, but below the `leadingRow`. */
export function Storefront({
  front,
  query,
  leadingRow,
  belowDeals,
  children,
  ...screen
}) {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const scroll = useRef(null);
  useScrollToTop(scroll);
  useRefetchOnFocus(query);

  const showsPrices = useShowsPrices(query);
  const grocery = front === 'grocery' || undefined;
  const seeAll = ({ kind, about, parent }) =>
    kind === 'category'
      ? navigation.navigate(Routes.Search, {
          ...placeOf({ name: about, parent }),
          grocery,
        })
      : navigation.navigate(Routes.Picks, { front, kind });

  return (
    <Screen
      scrollRef={scroll}
      keepsPlace={query.data !== undefined}
      onRefresh={query.refetch}
      savedAt={query.dataUpdatedAt}
      {...screen}
    >
      <QueryState
        query={query}
        skeleton={<StorefrontSkeleton />}
        isEmpty={page => page.rows.length + page.categories.length === 0}
        empty={{
          icon: 'storefront-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: query.refetch },
        }}
      >
        {page => (
          <>
            {page.banners?.length > 0 && <Banners banners={page.banners} />}
            {showsPrices && (
              <ProductRows
                rows={page.rows.filter(row => row.kind === leadingRow)}
                onSeeAll={seeAll}
              />
            )}
            {children(page)}
            {showsPrices ? (
              <>
                {page.deals.length > 0 && (
                  <DealCarousel products={page.deals} />
                )}
                <Later>
                  {belowDeals}
                  <ProductRows
                    rows={page.rows.filter(row => row.kind !== leadingRow)}
                    // With no categories, one row would leave the page half empty.
                    gridRow={page.categories.length === 0 && 'topSellers'}
                    onSeeAll={seeAll}
                  />
                </Later>
              </>
            ) : (
              <Loading>
                <ShelfSkeleton />
              </Loading>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
