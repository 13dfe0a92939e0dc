import { inBackgroundUntil } from './appState.js';
import { BackHandler } from './backButton.js';
import './cover.css';

export function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

/**
 * Covers the app with something that is not Potli's. `content(close)` gives its elements, and the
 * promise gives what `close` was called with, or nothing after the back button.
 */
export function coverApp({ label, className }, content) {
  const { promise, resolve: close } = Promise.withResolvers();
  const dialog = element(
    'dialog',
    {
      className: `cover ${className}`,
      ariaLabel: label,
      onclose: () => close(),
    },
    ...content(close),
  );
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  document.body.appendChild(dialog).showModal();
  return inBackgroundUntil(
    promise.finally(() => {
      back.remove();
      dialog.remove();
    }),
  );
}
