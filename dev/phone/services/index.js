import { standInBilling } from './billing.js';
import { standInPush } from './push.js';
import { standInUpiPad } from './upiPad.js';

/** The stand-ins that the browser's and a phone's debug entries hand the app: its `push`, `billing` and `upiPad`. */
export const standInServices = (urls, sim) => ({
  push: standInPush(urls),
  billing: standInBilling,
  upiPad: standInUpiPad(sim),
});
