import { FlashList } from '@shopify/flash-list';

// When a search narrows a list, the row that was in view need not stay there.
const NO_KEPT_PLACE = { disabled: true };

/** A list that reuses the views of the rows that leave the screen. A row's own state goes with them. */
export const LongList = props => (
  <FlashList
    maintainVisibleContentPosition={NO_KEPT_PLACE}
    // Rows are rewritten a few at a time, well before they come into view.
    scrollEventThrottle={50}
    drawDistance={600}
    {...props}
  />
);
