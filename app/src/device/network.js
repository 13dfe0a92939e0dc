import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange(isOnline)` whenever it is known whether `url` can be reached. */
export function watchNetwork(url, onChange) {
  NetInfo.configure({
    reachabilityUrl: url,
    // Any answer will do: a server in trouble is an error to show, not a lost connection.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') {
      onChange(isInternetReachable);
    }
  });
}

export const recheckNetwork = () => NetInfo.refresh();
