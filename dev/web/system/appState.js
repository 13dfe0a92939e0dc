const listeners = new Set();
let covers = 0;

export const AppState = {
  get currentState() {
    return covers > 0 || document.visibilityState === 'hidden'
      ? 'background'
      : 'active';
  },
  addEventListener(event, listener) {
    if (event === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  },
};

const announce = () =>
  [...listeners].forEach(listener => listener(AppState.currentState));

document.addEventListener('visibilitychange', announce);

/** The app is in the background until `over` settles. */
export function inBackgroundUntil(over) {
  covers += 1;
  announce();
  return over.finally(() => {
    covers -= 1;
    announce();
  });
}
