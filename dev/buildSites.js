import { importEach } from './support/importEach.js';

const standIns = await importEach(new URL('standIns/', import.meta.url));
await Promise.all(
  standIns.flatMap(({ site, build }) => [site?.build(), build?.()]),
);
