const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const host = process.env.POTLI_HOST ?? '';
if (!/^[a-z0-9-]+(\.[a-z0-9-]+)*$/i.test(host)) {
  throw new Error(
    "Set POTLI_HOST to the server's host name alone, such as api.example.com.",
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../rules'].map(path =>
    resolve(__dirname, path),
  ),
  // The host is inlined, so a bundle for another server must not come from the cache.
  cacheVersion: host,
});
