import { useEffect, useReducer, useState } from 'react';
import { upiPad } from '../device/upiPad';
import { showError } from '../utils/alerts';

/**
 * The phone's SIMs, for which the pad asks its permissions. `sims` is undefined until they are
 * read, and null if the user refused. Where the pad has no `sims`, the phone chooses by itself.
 */
export function useSims() {
  const canChoose = Boolean(upiPad().sims);
  const [sims, setSims] = useState();
  const [chosenId, choose] = useState();
  const [asking, askAgain] = useReducer(count => count + 1, 0);
  useEffect(() => {
    upiPad()
      .sims?.()
      .catch(showError)
      .then(found => setSims(found ?? null));
  }, [asking]);
  const slots = sims?.map((sim, index) => ({ ...sim, slot: index + 1 }));
  return {
    canChoose,
    sims: slots ?? sims,
    chosen: slots?.find(({ id }) => id === chosenId) ?? slots?.[0],
    choose,
    askAgain,
  };
}
