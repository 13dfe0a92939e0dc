import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

const require = createRequire(import.meta.url);
const { icons } = require('@iconify-json/fluent-emoji/icons.json');
const { author, license } = require('@iconify-json/fluent-emoji/info.json');

const [file, ...names] = process.argv.slice(2);
const bodies = Object.fromEntries(names.map(name => [name, icons[name].body]));

// Another process may be reading the file, so it appears whole or not at all.
const draft = `${file}.${process.pid}`;
mkdirSync(dirname(file), { recursive: true });
writeFileSync(draft, JSON.stringify({ author, license, bodies }));
renameSync(draft, file);
