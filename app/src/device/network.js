import NetInfo from '@react-native-community/netinfo';
import { watchAppState } from './appState';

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
  const stopRechecking = watchAppState(
    isInFront => isInFront && recheckNetwork(),
  );
  const stopListening = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') {
      onChange(isInternetReachable);
    }
  });
  return () => {
    stopRechecking();
    stopListening();
  };
}
