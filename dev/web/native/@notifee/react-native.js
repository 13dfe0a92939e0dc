import { colors, fonts, radii } from '../../../../app/src/constants/theme';
import { element } from '../../system/cover.js';

export const AndroidImportance = { HIGH: 4 };
export const AndroidStyle = { BIGTEXT: 1 };
export const EventType = { PRESS: 1 };

const SHOWN_MS = 6000;

const LOOK = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; padding: 12px 16px;
  border: 0; border-radius: ${radii.card}px; box-shadow: 0 6px 24px ${colors.scrim};
  background: ${colors.paper}; color: ${colors.navy}; font: 12px ${fonts.regular};
  text-align: left; overflow-wrap: anywhere; cursor: pointer;`;

const listeners = new Set();
let banner = null;

/** In place of the system's, a banner that replaces the last one. `window.notifications` lists them all. */
async function displayNotification(notification) {
  (window.notifications ??= []).push(notification);
  const title = element(
    'div',
    { style: `font: 14px ${fonts.bold}` },
    notification.title,
  );
  const shown = element('button', { style: LOOK }, title, notification.body);
  shown.onclick = () => {
    shown.remove();
    listeners.forEach(listener =>
      listener({ type: EventType.PRESS, detail: { notification } }),
    );
  };
  banner?.remove();
  banner = document.body.appendChild(shown);
  setTimeout(() => shown.remove(), SHOWN_MS);
  return notification.id;
}

export default {
  displayNotification,
  createChannel: async ({ id }) => id,
  requestPermission: async () => ({ authorizationStatus: 1 }),
  cancelAllNotifications: async () => banner?.remove(),
  onBackgroundEvent() {},
  onForegroundEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
