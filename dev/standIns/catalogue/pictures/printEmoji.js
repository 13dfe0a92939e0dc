import { createRequire } from 'node:module';

const { icons } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji/icons.json',
);
const bodies = process.argv.slice(2).map(name => [name, icons[name].body]);
process.stdout.write(JSON.stringify(Object.fromEntries(bodies)));
