import { StackActions } from '@react-navigation/native';
import * as Routes from '../../constants/routes.js';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { navigationRef } from '../../utils/navigation';
import { attendCaller } from './caller';

function open(url) {
  if (/^upi:/i.test(url)) {
    attendCaller(url);
    navigationRef.dispatch(
      StackActions.push(Routes.Amount, { qrText: url, via: 'link' }),
    );
  }
}

/** A `upi://pay` link from another app opens the same confirmation as a scan, and goes no further. */
export function UpiLinks() {
  useIncomingLinks(open);
  return null;
}
