import { UPI_APPS } from '@potli/rules/upiApps.js';
import { bankUrl } from '../urls.js';
import { coverApp, element } from './cover.js';
import { phoneSettings } from './phoneSettings.js';

const installedAs = packageName =>
  phoneSettings().upiApps.find(
    id => UPI_APPS[id].androidPackage === packageName,
  );

/** The stand-in bank plays every UPI app. Its page says when the payer has finished. */
async function showApp(app, link) {
  const { name } = UPI_APPS[app];
  const frame = element('iframe', {
    name: 'upiApp',
    title: name,
    src: `${bankUrl}/upi-app?${new URLSearchParams({ app, link })}`,
  });
  const listening = new AbortController();
  await coverApp({ label: name, className: 'other-app' }, close => {
    addEventListener(
      'message',
      ({ source, data }) =>
        source === frame.contentWindow && data === 'upiAppDone' && close(),
      { signal: listening.signal },
    );
    return [frame, element('button', { onclick: close }, 'Switch to Potli')];
  });
  listening.abort();
}

/** `window.openedUpiApps` lists each `{app, link}` that was opened. */
export const UpiApps = {
  canOpen: async packageName => Boolean(installedAs(packageName)),
  async open(packageName, link) {
    const app = installedAs(packageName);
    if (!app) {
      throw new Error(`${packageName} is not installed.`);
    }
    (window.openedUpiApps ??= []).push({ app, link });
    showApp(app, link);
  },
};
