import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useBottomSpace } from './Footer';
import { ErrorNotice } from './Notice';
import { QueryState } from './QueryState';
import { Loading, SkeletonRows } from './Skeleton';

function NextPage({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <Loading>
        <SkeletonRows count={1} />
      </Loading>
    );
  }
  return (
    query.isFetchNextPageError && (
      <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
    )
  );
}

// A list tells of its end only once, so the wish is kept through a refresh that delays or cancels the page.
function useLoadMore(query) {
  const [endedAt, setEndedAt] = useState(null);
  const { data, fetchNextPage } = query;
  const shouldLoad =
    endedAt === data?.length &&
    query.hasNextPage &&
    query.fetchStatus === 'idle' &&
    !query.isFetchNextPageError;
  useEffect(() => {
    if (shouldLoad) {
      fetchNextPage();
    }
  }, [shouldLoad, fetchNextPage]);
  return () => setEndedAt(data?.length);
}

/** A list of an infinite query whose `data` is its items, with every state and pull to refresh. `as` may be LongList. */
export function PagedList({
  as: List = FlatList,
  query,
  skeleton,
  empty,
  contentContainerStyle,
  ...list
}) {
  const paddingBottom = useBottomSpace();
  const refreshControl = usePullToRefresh(query.refetch);
  const loadMore = useLoadMore(query);
  return (
    <List
      data={query.data}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <QueryState
          compact={empty?.compact}
          query={query}
          skeleton={skeleton}
          empty={empty}
        />
      }
      ListFooterComponent={<NextPage query={query} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
});
