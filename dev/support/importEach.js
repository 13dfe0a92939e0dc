import { existsSync, readdirSync } from 'node:fs';

/** Imports `<folder>/<name>/index.js` for each name that has one, in alphabetical order. */
export function importEach(folder) {
  const found = readdirSync(folder)
    .sort()
    .map(name => ({ name, url: new URL(`${name}/index.js`, folder) }))
    .filter(({ url }) => existsSync(url));
  return Promise.all(
    found.map(async ({ name, url }) => ({
      name,
      ...(await import(url)).default,
    })),
  );
}
