import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const recheckNetwork = () => NetInfo.refresh();

/** Calls `onChange(isOnline)` whenever it is known whether `url` can be reached. */
export function watchNetwork(url, onChange) {
  NetInfo.configure({
    reachabilityUrl: url,
    // Any answer will do: a server in trouble is an error to show, not a lost connection.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  // A probe fails while the phone holds the app in the background.
  const returning = AppState.addEventListener(
    'change',
    state => state === 'active' && recheckNetwork(),
  );
  const stopListening = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') {
      onChange(isInternetReachable);
    }
  });
  return () => {
    returning.remove();
    stopListening();
  };
}
