import { coverApp, element } from '../../system/cover.js';
import { phoneSettings } from '../../system/phoneSettings.js';

const prompt = ({ title, subtitle }) =>
  coverApp({ label: 'Phone lock', className: 'lock-prompt' }, close => [
    element('h2', {}, title),
    element('p', {}, subtitle),
    element('button', { onclick: () => close(true) }, 'Touch the sensor'),
    element('button', { onclick: () => close(false) }, 'Cancel'),
  ]);

export const isSensorAvailable = async () => ({
  isDeviceSecure: phoneSettings().lock !== 'none',
});

/** `window.lockPrompts` lists the title of each. */
export async function authenticateWithOptions(options) {
  (window.lockPrompts ??= []).push(options.title);
  if (phoneSettings().lock === 'opens' || (await prompt(options))) {
    return { success: true };
  }
  throw new Error('The user cancelled.');
}
