import { UPI_APPS } from '@potli/rules/upiApps.js';

const KEY = 'phoneSettings';

const DEFAULTS = { lock: 'asks', sim: 'usual', upiApps: Object.keys(UPI_APPS) };

/**
 * What kind of phone the browser plays. The desk changes it, and a test sets `window.phoneSettings`.
 *
 *   lock      `asks` with a prompt, `opens` at a glance, or `none`
 *   sim       `usual`, `replaced` by a new card, `refused` to Potli, or one whose SMS goes `undelivered`
 *   upiApps   the other UPI apps that are installed
 */
export const phoneSettings = () => ({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(KEY)),
  ...window.phoneSettings,
});

export const savePhoneSettings = settings =>
  localStorage.setItem(KEY, JSON.stringify(settings));
