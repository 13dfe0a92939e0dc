import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';
import { useIsOnline } from './useIsOnline';

/** A list's `refreshControl`. It spins only for a refresh that the user pulled for. */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        colors={[colors.navy]}
        tintColor={colors.navy}
      />
    )
  );
}
