import { standInBilling } from './billing.js';
import { standInPush } from './push.js';

/** The stand-ins that the browser's and a phone's debug entries hand the app: its `push` and `billing`. */
export const standInServices = urls => ({
  push: standInPush(urls),
  billing: standInBilling,
});
