import { UPI_APPS } from '@potli/rules/upiApps.js';
import { Linking, NativeModules, Platform } from 'react-native';

const ANY_PAYMENT = 'upi://pay';

const inSchemeOf = (app, link) => link.replace(/^upi:\/\/pay/i, app.iosLink);

// iOS tells apps apart by their own schemes, and Android by their packages.
const launcher = Platform.select({
  ios: {
    canOpen: (app, link) => Linking.canOpenURL(inSchemeOf(app, link)),
    open: (app, link) => Linking.openURL(inSchemeOf(app, link)),
  },
  default: {
    canOpen: (app, link) =>
      NativeModules.UpiApps.canOpen(app.androidPackage, link),
    open: (app, link) => NativeModules.UpiApps.open(app.androidPackage, link),
  },
});

/** Gives the keys of `UPI_APPS` that this phone has, in that table's order. */
export async function installedUpiApps() {
  const ids = Object.keys(UPI_APPS);
  const isInstalled = await Promise.all(
    ids.map(id =>
      launcher.canOpen(UPI_APPS[id], ANY_PAYMENT).catch(() => false),
    ),
  );
  return ids.filter((_, index) => isInstalled[index]);
}

/** Opens a `upi://pay` link in that one app, and gives whether it opened. Only the server knows what came of it. */
export const openUpiApp = (id, link) =>
  launcher.open(UPI_APPS[id], link).then(
    () => true,
    () => false,
  );
