import { useEffect } from 'react';
import { Linking } from 'react-native';

/** Calls `open` with the link that started the app, and with each that another app hands it later. */
export function useIncomingLinks(open) {
  useEffect(() => {
    Linking.getInitialURL().then(url => url && open(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      open(url),
    );
    return () => subscription.remove();
  }, [open]);
}
