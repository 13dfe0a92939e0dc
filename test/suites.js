import { readdirSync } from 'node:fs';

const ROOMY_HEAP = '--max-semi-space-size=64';

const filesIn = (...folders) =>
  folders.flatMap(folder =>
    readdirSync(`test/${folder}`, { recursive: true })
      .filter(file => file.endsWith('.test.js'))
      .map(file => [
        ROOMY_HEAP,
        '--test-reporter=spec',
        `test/${folder}/${file}`,
      ]),
  );

const jestAs = platform => [
  ROOMY_HEAP,
  'node_modules/jest/bin/jest.js',
  '--runInBand',
  '--config=test/screens/jest.config.js',
  '--selectProjects',
  platform,
];

const isJourney = args =>
  /\/(journey|search|sendMoney|upiApps)\.test\.js$/.test(args.at(-1));

// Optimising the embedded database's WebAssembly costs more than one file's tests gain by it.
const withoutWasmOptimiser = args => ['--liftoff-only', ...args];

/**
 * Each of a suite's `runs` is the arguments of one Node process. It uses PostgreSQL when that is
 * installed, unless it says `embedded`. The long ones come first, so that no core idles at the end.
 */
export const SUITES = {
  screens: { runs: ['android', 'ios'].map(jestAs) },
  journeys: { runs: filesIn('browser').filter(isJourney), needs: ['chromium'] },
  project: { runs: filesIn('project') },
  postgres: { runs: filesIn('postgres', 'api'), needs: ['postgresql'] },
  embedded: { runs: filesIn('api').map(withoutWasmOptimiser), embedded: true },
  rules: { runs: filesIn('rules') },
  browser: {
    runs: filesIn('browser').filter(args => !isJourney(args)),
    needs: ['chromium'],
    onlyWhenNamed: true,
  },
  looks: { runs: filesIn('looks'), needs: ['chromium'], onlyWhenNamed: true },
  phones: { runs: filesIn('phones'), onlyWhenNamed: true },
  install: { runs: filesIn('install'), onlyWhenNamed: true },
};
