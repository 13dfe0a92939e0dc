import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const SCENES = new URL('../scenes/', import.meta.url);

export const featuresWithScenes = () =>
  readdirSync(SCENES)
    .filter(file => file.endsWith('.js'))
    .map(file => basename(file, '.js'));

/** A feature's scenes as `[name, scene]`. */
export const scenesOf = async feature =>
  Object.entries((await import(new URL(`${feature}.js`, SCENES))).default);
