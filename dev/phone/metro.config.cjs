const { resolve } = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');

process.env.POTLI_HOST ??= 'localhost';
const appConfig = require('../../app/metro.config.js');

// A debug build asks Metro for /index.bundle, and is given the entry beside this file.
module.exports = mergeConfig(appConfig, {
  watchFolders: [
    ...appConfig.watchFolders,
    __dirname,
    resolve(__dirname, '../standIns/bank'),
  ],
  server: {
    unstable_serverRoot: resolve(__dirname, '../..'),
    rewriteRequestUrl: url =>
      url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/phone/index.'),
  },
});
