const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const host = process.env.POTLI_HOST ?? '';
if (!/^[a-z0-9-]+(\.[a-z0-9-]+)*$/i.test(host)) {
  throw new Error(
    "Set POTLI_HOST to the server's host name alone, such as api.example.com.",
  );
}

// Metro puts off each import until its first use. The app's own imports must run at once, as they
// do in a browser, since a store restores itself and joins sign-out as it loads. What device/
// imports still waits: on Android, the camera's library finds no camera if it loads at start.
function importingAtStart() {
  const sources = readdirSync(resolve(__dirname, 'src'), { recursive: true })
    .filter(file => !file.startsWith('device'))
    .map(file => `src/${file}`);
  return Object.fromEntries(
    ['index.js', 'App.js', ...sources].map(file => [
      resolve(__dirname, file),
      true,
    ]),
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../rules'].map(path =>
    resolve(__dirname, path),
  ),
  // The host is inlined, so a bundle for another server must not come from the cache.
  cacheVersion: host,
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: { blockList: importingAtStart() } },
    }),
  },
});
