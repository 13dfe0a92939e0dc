import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// When a search narrows a list, the row that was in view need not stay there.
const NO_KEPT_PLACE = { disabled: true };

// Android's throttle drops even the last event, and the rows would be drawn where the list no longer is.
const SCROLL_EVENTS_MS = Platform.OS === 'android' ? 16 : 50;

// FlashList rewrites its layout as it renders. If React pauses that render, as it does a deferred
// one, an event from a row that is still on show throws and closes the app.
function useCommitted(value) {
  const [committed, setCommitted] = useState(value);
  useLayoutEffect(() => setCommitted(value), [value]);
  return committed;
}

/** A list that reuses the views of the rows that leave the screen. A row's own state goes with them. */
export const LongList = props => (
  <FlashList
    maintainVisibleContentPosition={NO_KEPT_PLACE}
    // Rows are rewritten a few at a time, well before they come into view.
    scrollEventThrottle={SCROLL_EVENTS_MS}
    drawDistance={600}
    {...useCommitted(props)}
  />
);
