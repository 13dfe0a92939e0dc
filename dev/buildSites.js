import { importEach } from '../server/platform/features.js';

const standIns = await importEach(
  new URL('standIns/', import.meta.url),
  'index.js',
);
await Promise.all(standIns.map(({ site }) => site?.build()));
