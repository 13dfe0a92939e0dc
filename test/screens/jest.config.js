import { fileURLToPath } from 'node:url';

const at = path => fileURLToPath(new URL(path, import.meta.url));

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: at('../..'),
  roots: ['<rootDir>/test/screens', '<rootDir>/app/src'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: at('../../app/babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|@notifee|@shopify|@sbaiahmed1)',
    // These are compiled already.
    'node_modules/.*/lib/commonjs/.*\\.js$',
  ],
  setupFiles: ['@shopify/flash-list/jestSetup', at('support/nativeModules.js')],
  setupFilesAfterEnv: [at('support/setup.js')],
});

export default {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: at('support/globalSetup.mjs'),
  testTimeout: 120_000,
};
