import { existsSync, readdirSync } from 'node:fs';

/** Imports `<folder>/<name>/<file>` for each name that has one, in alphabetical order. */
export function importEach(folder, file) {
  const found = readdirSync(folder)
    .sort()
    .map(name => ({ name, url: new URL(`${name}/${file}`, folder) }))
    .filter(({ url }) => existsSync(url));
  return Promise.all(
    found.map(async ({ name, url }) => ({
      name,
      ...(await import(url)).default,
    })),
  );
}

/** What the features list under one key of their feature.js. */
export const listed = (features, key) =>
  features.flatMap(feature => feature[key] ?? []);

/** What the features name under one key of their feature.js, as one object. */
export const named = (features, key) =>
  Object.assign({}, ...listed(features, key));
