import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

/** `[package, path]` for each file of a folder in which `@scope/name.js` stands for the package `@scope/name`. */
export const packageFiles = folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => [
      file.slice(0, -'.js'.length).replaceAll(sep, '/'),
      join(folder, file),
    ]);
