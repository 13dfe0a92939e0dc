import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export const findProgram = (name, moreFolders = []) =>
  [...moreFolders, ...process.env.PATH.split(delimiter)]
    .map(folder => join(folder, name))
    .find(path => existsSync(path));

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => findProgram(name))
    .find(Boolean);

/** Debian keeps PostgreSQL's server programs off the PATH. */
export function findPostgresProgram(name) {
  const versions = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
    : [];
  return findProgram(
    name,
    versions.map(version => join(DEBIAN_POSTGRES, version, 'bin')),
  );
}
