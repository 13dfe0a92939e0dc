// `npm version` runs this, after setting the version and before committing.
import { liveFully, OPENING_WALLET } from '../support/fullLife.js';
import { startPotli } from '../support/potli.js';
import { saveRelease, takeSnapshot } from './snapshot.js';

const potli = await startPotli();
try {
  const shopper = await potli.shopper(OPENING_WALLET);
  await liveFully(potli, shopper);
  await potli.ctx.jobs.stop();
  saveRelease(
    process.env.npm_package_version,
    await takeSnapshot(potli, shopper),
  );
} finally {
  await potli.close();
}
