import { StackActions } from '@react-navigation/native';
import * as Routes from '../../constants/routes.js';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { navigationRef } from '../../utils/navigation';

function open(url) {
  if (/^upi:/i.test(url)) {
    navigationRef.dispatch(
      StackActions.push(Routes.Amount, { qrText: url, isFromLink: true }),
    );
  }
}

/** A `upi://pay` link from another app opens the same confirmation as a scan, and goes no further. */
export function UpiLinks() {
  useIncomingLinks(open);
  return null;
}
