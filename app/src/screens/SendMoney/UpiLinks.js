import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { navigationRef } from '../../navigation/actions';

function open(url) {
  if (/^upi:/i.test(url)) {
    navigationRef.dispatch(
      StackActions.push('Amount', { qrText: url, isFromLink: true }),
    );
  }
}

/** A `upi://pay` link from another app opens the same confirmation as a scan, and goes no further. */
export function UpiLinks() {
  useEffect(() => {
    Linking.getInitialURL().then(open);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      open(url),
    );
    return () => subscription.remove();
  }, []);
  return null;
}
