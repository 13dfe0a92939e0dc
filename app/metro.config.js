const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../rules'].map(path =>
    resolve(__dirname, path),
  ),
  // The address is inlined, so a bundle for another server must not come from the cache.
  cacheVersion: process.env.POTLI_API_URL ?? '',
});
