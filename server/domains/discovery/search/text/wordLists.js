import { readdirSync, readFileSync } from 'node:fs';

const DATA = new URL('../data/', import.meta.url);

/** The lines of a file in data/, without blanks and comments. */
export const readLines = file =>
  readFileSync(new URL(file, DATA), 'utf8')
    .split('\n')
    .filter(line => line.trim() && !line.startsWith('#'));

export const filesIn = folder =>
  readdirSync(new URL(folder, DATA))
    .filter(name => name.endsWith('.txt'))
    .map(name => `${folder}/${name}`);

/** The long lists are read on first use, so that a command that never searches starts quickly. */
export function lazily(load) {
  let loaded;
  return () => (loaded ??= load());
}

/** Adds `values` to the list that `map` holds for `key`, each once. */
export function addTo(map, key, values) {
  map.set(
    key,
    map.has(key) ? [...new Set([...map.get(key), ...values])] : values,
  );
}
