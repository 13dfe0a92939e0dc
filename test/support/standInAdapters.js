import { readPlace } from '../../dev/demo.js';
import { openStandIns } from '../../dev/server.js';
import { collectNamed } from '../../server/platform/modules.js';

/** An ADAPTERS_MODULE that gives the stand-ins of the demo that runs at PORT and DATA_DIR. */
export default async function standInAdapters(env) {
  const { standIns } = await openStandIns({ env, ...readPlace(env) });
  return collectNamed(standIns, 'providers');
}
