import { fileURLToPath } from 'node:url';
import { packageFiles } from '../../dev/support/packageFiles.js';

const at = path => fileURLToPath(new URL(path, import.meta.url));

const mocks = packageFiles(at('mocks')).map(([name, path]) => [
  `^${name}$`,
  path,
]);

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: at('../..'),
  roots: ['<rootDir>/test/screens', '<rootDir>/app/src'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  moduleNameMapper: Object.fromEntries(mocks),
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: at('../../app/babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|@notifee|@shopify|@sbaiahmed1)',
  ],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
    at('support/nativeModules.js'),
  ],
  setupFilesAfterEnv: [at('support/setup.js')],
});

export default {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: at('support/globalSetup.mjs'),
  testTimeout: 120_000,
};
