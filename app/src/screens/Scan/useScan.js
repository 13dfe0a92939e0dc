import { parsePayableCode } from '@potli/rules/transfers.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import * as Routes from '../../constants/routes.js';
import { haptics } from '../../device/haptics';
import { codeRefusalMessage } from '../../utils/payments';

// Someone who comes back is often still pointing at the same code.
const SAME_CODE_PAUSE_MS = 2000;

/** Acts on the first code that can be paid, and ignores the camera until the screen is shown again. */
export function useScan() {
  const navigation = useNavigation();
  const [reason, setReason] = useState(null);
  const scan = useRef({});
  useFocusEffect(
    useCallback(() => {
      scan.current = { previous: scan.current.taken, shownAt: Date.now() };
      setReason(null);
    }, []),
  );

  function read(qrText) {
    const { taken, previous, shownAt } = scan.current;
    if (
      taken ||
      (qrText === previous && Date.now() - shownAt < SAME_CODE_PAUSE_MS)
    ) {
      return;
    }
    const { refusal } = tryParse(parsePayableCode, qrText);
    if (refusal) {
      setReason(codeRefusalMessage(refusal));
      return;
    }
    scan.current.taken = qrText;
    haptics.tap();
    navigation.push(Routes.Amount, { qrText });
  }
  return { read, reason };
}
