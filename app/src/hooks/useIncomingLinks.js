import { useEffect } from 'react';
import { incomingLinks } from '../device/links';

/** Calls `open` once with each link from another app, including one that came before signing in. */
export function useIncomingLinks(open) {
  useEffect(() => incomingLinks.listen(open), [open]);
}
