import { StackActions } from '@react-navigation/native';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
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
  useIncomingLinks(open);
  return null;
}
