import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { packageFiles } from '../support/packageFiles.js';
import { lateComponents, plainGestureRoot } from './lateLoading.js';

const here = path => fileURLToPath(new URL(path, import.meta.url));

const twins = packageFiles(here('native')).map(([name, replacement]) => ({
  find: new RegExp(`^${name}$`),
  replacement,
}));

// Babel is slow, so it sees only the files that hand functions to Reanimated.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(@gorhom\/bottom-sheet|app\/src)\/.*\.js$/,
      code: /'worklet'|useAnimated\w+\(|useDerivedValue\(/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      }).then(result => result.code),
  },
};

export default defineConfig({
  root: here('.'),
  logLevel: 'warn',
  plugins: [worklets, lateComponents, plainGestureRoot],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: twins,
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  build: {
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
});
