const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const APP_LAYERS = require('./app/layers.cjs');

const foldersIn = path =>
  readdirSync(join(__dirname, path), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

const NOT_SHIPPED = ['dev', 'harness', 'test', 'bench'];

// server/app.js gives the order. It is an ES module, which this file cannot import.
const serverPage = readFileSync(join(__dirname, 'server/app.js'), 'utf8');
const placeOf = domain => serverPage.indexOf(`\n  ${domain}: {`);
const DOMAINS = foldersIn('server/domains').sort(
  (a, b) => placeOf(a) - placeOf(b),
);
const entrancesOf = domains => domains.map(domain => `${domain}/index.js`);

// Who may import what. docs/architecture.md gives the reasons.
const zones = [
  { target: 'rules', from: ['app', 'console', 'server', ...NOT_SHIPPED] },
  { target: 'app', from: ['console', 'server', ...NOT_SHIPPED] },
  { target: 'console', from: ['app', 'server', ...NOT_SHIPPED] },
  { target: ['server', 'bin'], from: ['app', 'console', ...NOT_SHIPPED] },
  {
    target: ['server/platform', 'server/providers'],
    from: ['server/domains', 'server/composition'],
  },
  { target: 'server/domains', from: 'server/composition' },
  ...DOMAINS.map((domain, place) => ({
    target: `server/domains/${domain}`,
    from: 'server/domains',
    except: [domain, ...entrancesOf(DOMAINS.slice(0, place))],
  })),
  {
    target: 'server/composition',
    from: 'server/domains',
    except: entrancesOf(DOMAINS),
  },
  {
    target: 'server/domains/money/payments',
    from: 'server/domains/money',
    except: ['payments', 'ledger/index.js', 'bankLinks/index.js'],
  },
  {
    target: 'server/domains/money/ledger',
    from: 'server/domains',
    except: ['money/ledger'],
  },
  ...foldersIn('app/src/screens').map(name => ({
    target: `app/src/screens/${name}`,
    from: 'app/src/screens',
    except: [name],
  })),
  ...APP_LAYERS.map((layer, place) => ({
    target: `app/src/${layer}`,
    from: 'app/src',
    except: ['config.js', ...APP_LAYERS.slice(0, place + 1)],
  })),
];

const NATIVE_MODULES = [
  'react-native-*',
  '@react-native-*/*',
  '@notifee/*',
  '@gorhom/*',
];

const noRealClock = [
  'error',
  {
    selector:
      "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
    message: 'Take the time from ctx.clock, or as an argument.',
  },
];

// Chromium has these, and a phone either lacks them or gives other answers.
const message = 'Not to be counted on under Hermes.';
const notOnPhones = {
  'no-restricted-globals': [
    'error',
    ...`crypto document Intl Iterator localStorage location navigator
      structuredClone TextDecoder window`
      .split(/\s+/)
      .map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...`fromAsync groupBy throwIfAborted toLocaleDateString toLocaleString
      toLocaleTimeString toSorted withResolvers`
      .split(/\s+/)
      .map(property => ({ property, message })),
    { object: 'AbortSignal', message },
    { property: 'absoluteFillObject', message: 'Use absoluteFill.' },
  ],
};

const lookingRightOnlyInABrowser = [
  'error',
  {
    selector: 'Property[key.name=/^font(Weight|Style)$/]',
    message: 'Android would drop the typeface. Take a font from the theme.',
  },
  {
    selector: "ImportSpecifier[imported.name='KeyboardAvoidingView']",
    message: 'It misses a keyboard that is already open. Use AboveKeyboard.',
  },
  {
    selector:
      "JSXAttribute[name.name='autoComplete'][value.value=/^address-line/]",
    message: 'Android fills these with the state and the city.',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist/', '.data/', '!.eslintrc.cjs'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {
      node: { preserveSymlinks: false, extensions: ['.js', '.jsx'] },
    },
  },
  rules: {
    curly: 'error',
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'import/named': 'error',
    'import/namespace': ['error', { allowComputed: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.cjs', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: [
        '{server,bin,dev,harness,test,bench}/**',
        'app/*.config.js',
        '*.cjs',
      ],
      env: { node: true },
    },
    {
      files: ['{console,dev/web,test/browser,bench/suites/app}/**'],
      env: { browser: true },
    },
    { files: ['test/screens/**'], env: { jest: true } },
    {
      files: ['test/**'],
      excludedFiles: ['test/screens/**'],
      env: { jest: false, 'jest/globals': false },
    },
    {
      files: ['{rules,server}/**'],
      excludedFiles: ['server/platform/clock.js'],
      rules: { 'no-restricted-syntax': noRealClock },
    },
    { files: ['rules/**'], rules: { 'import/no-nodejs-modules': 'error' } },
    { files: ['{app,rules,dev/phone}/**'], rules: notOnPhones },
    {
      files: ['app/**'],
      rules: { 'no-restricted-syntax': lookingRightOnlyInABrowser },
    },
    {
      files: ['app/src/screens/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: NATIVE_MODULES,
                message:
                  'A screen reaches native code through device/ or components/.',
              },
            ],
          },
        ],
      },
    },
  ],
};
