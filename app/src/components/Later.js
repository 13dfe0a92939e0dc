import { useDeferredValue } from 'react';
import { View } from 'react-native';

/** For what lies low on a screen: the first paint does not wait for it, nor does a touch. */
export function Later({ children }) {
  return useDeferredValue(true, false) ? children : <View aria-busy />;
}
