import { Linking } from 'react-native';
import { createMailbox } from '../utils/mailbox';

export const incomingLinks = createMailbox();

/**
 * Collects the link that opened the app's window, and each that comes later. Call it whenever the
 * root mounts, since Android may open a new window on a process that is still running.
 */
export function collectLinks() {
  let heard = null;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    heard = url;
    incomingLinks.put(url);
  });
  // On Android, a link that arrives during the start can be reported both ways.
  Linking.getInitialURL().then(
    url => url && url !== heard && incomingLinks.put(url),
  );
  return () => subscription.remove();
}
