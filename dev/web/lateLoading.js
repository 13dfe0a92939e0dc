// Vite plugins that make a browser start with only the code that a phone starts with.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const quoted = JSON.stringify;

const SOURCES = here('../../app/src');
const LIST = 'virtual:late-components';
const COMPONENT_REQUIRED = /require\('(\.[\w/]*\/[A-Z]\w+)'\)/g;

const nameOf = (file, path) => relative(SOURCES, join(dirname(file), path));

const namesRequired = () =>
  readdirSync(SOURCES, { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => join(SOURCES, name))
    .flatMap(file =>
      [...readFileSync(file, 'utf8').matchAll(COMPONENT_REQUIRED)].map(
        ([, path]) => nameOf(file, path),
      ),
    );

/**
 * Hermes pays nothing for a component that is not yet required, while a browser would parse it.
 * So these go into a second file, which system/lateComponents.js loads.
 */
export const lateComponents = {
  name: 'lateComponents',
  resolveId: { filter: { id: new RegExp(LIST) }, handler: () => `\0${LIST}` },
  load: {
    filter: { id: new RegExp(LIST) },
    handler: () =>
      `export default {${namesRequired().map(
        name =>
          `${quoted(name)}: () => require(${quoted(join(SOURCES, name))})`,
      )}}`,
  },
  transform: {
    filter: { id: /app\/src\/.*\.js$/, code: 'require(' },
    handler: (code, file) =>
      `import { requireLate } from ${quoted(here('system/lateComponents.js'))};` +
      code.replace(
        COMPONENT_REQUIRED,
        (_call, path) => `requireLate(${quoted(nameOf(file, path))})`,
      ),
  },
};

// In a browser gestures need no root view, and its package would load Reanimated at start, which
// Metro puts off.
export const plainGestureRoot = {
  name: 'plainGestureRoot',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native-gesture-handler$/ },
    handler: (_name, importer) =>
      importer.endsWith('/App.js') ? here('system/gestureRoot.js') : null,
  },
};
