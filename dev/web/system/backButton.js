const handlers = new Set();

export const BackHandler = {
  addEventListener(_event, handler) {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
};

/** Android's back button: the newest handler that wants the press has it. */
export const pressBack = () =>
  [...handlers].reverse().some(handler => handler());

// The browser's own back button presses it, by way of one spare entry in the history.
function keepSpareEntry() {
  if (!history.state?.isSpare) {
    history.pushState({ isSpare: true }, '');
  }
}

addEventListener('click', keepSpareEntry, { capture: true });
addEventListener('popstate', ({ state }) => {
  if (!state?.isSpare && pressBack()) {
    keepSpareEntry();
  }
});
