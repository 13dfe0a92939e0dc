// `npm version` runs this, after setting the version and before committing.
import { startPotli } from '../../harness/potli.js';
import { liveFully, OPENING_WALLET } from '../support/fullLife.js';
import { leaveBusinessOpen } from './openBusiness.js';
import { saveRelease, takeSnapshot } from './snapshot.js';

const potli = await startPotli();
try {
  const shopper = await potli.shopper(OPENING_WALLET);
  await liveFully(potli, shopper);
  const openBusiness = await leaveBusinessOpen(potli);
  saveRelease(process.env.npm_package_version, {
    ...(await takeSnapshot(potli, shopper)),
    openBusiness,
  });
} finally {
  await potli.close();
}
