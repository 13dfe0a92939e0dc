import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Fetches the query again each time the user comes back to the screen. */
export function useRefetchOnFocus({ refetch }) {
  const hasBeenShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenShown.current) {
        refetch({ cancelRefetch: false });
      }
      hasBeenShown.current = true;
    }, [refetch]),
  );
}
