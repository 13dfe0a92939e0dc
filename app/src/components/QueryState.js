import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryFailedQueries } from '../api/queryClient';
import { space } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { errorMessage } from '../i18n';
import { EmptyState } from './EmptyState';
import { Loading, SkeletonRows } from './Skeleton';

const hasNoItems = data => (data?.items ?? data)?.length === 0;

/**
 * Calls `children(data)` once the query has any, saved or fresh. Until then it shows `skeleton`,
 * the error with Retry, or that the phone is offline. `empty` is an EmptyState's props.
 */
export function QueryState({
  query,
  skeleton,
  skeletonStyle,
  empty,
  isEmpty = hasNoItems,
  compact,
  children,
}) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return empty && isEmpty(query.data) ? (
      <EmptyState compact={compact} {...empty} />
    ) : (
      children?.(query.data)
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        compact={compact}
        icon="cloud-off-outline"
        title={t('offline.nothingSaved')}
        message={t('offline.willLoad')}
      />
    );
  }
  if (query.isError) {
    const retry = () => {
      query.refetch();
      retryFailedQueries();
    };
    return (
      <EmptyState
        compact={compact}
        icon="alert-circle-outline"
        title={t('loadFailed')}
        message={errorMessage(query.error)}
        action={{ label: t('retry'), onPress: retry }}
      />
    );
  }
  return (
    <Loading style={[compact && styles.compact, skeletonStyle]}>
      {skeleton ??
        (compact ? (
          <SkeletonRows count={2} height={40} color="hairline" />
        ) : (
          <SkeletonRows />
        ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: space.md },
});
