import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { installWhatIsMissing } from '../dev/support/install.js';
import { findChromium, findPostgresProgram } from './support/programs.js';

installWhatIsMissing();
const { startPostgres } = await import('./support/postgres.js');

const PROGRAMS = {
  postgresql: findPostgresProgram('initdb'),
  chromium: findChromium(),
};

const testsIn = (...folders) => [
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${availableParallelism()}`,
  ...folders
    .filter(folder => existsSync(`test/${folder}`))
    .flatMap(folder =>
      readdirSync(`test/${folder}`, { recursive: true })
        .filter(file => file.endsWith('.test.js'))
        .map(file => `test/${folder}/${file}`),
    ),
];

// A suite runs on PostgreSQL when that is installed, unless it says `embedded`.
const SUITES = {
  rules: { args: testsIn('rules') },
  embedded: { args: testsIn('api'), embedded: true },
  postgres: { args: testsIn('api', 'postgres'), needs: ['postgresql'] },
  screens: {
    args: [
      'node_modules/jest/bin/jest.js',
      '--config',
      'test/screens/jest.config.js',
    ],
  },
  project: { args: testsIn('project') },
  browser: { args: testsIn('browser'), needs: ['chromium'] },
  install: { args: testsIn('install'), onlyWhenNamed: true },
};

async function runSuite({ args, needs = [], embedded }, postgresUrl) {
  const missing = needs.filter(program => !PROGRAMS[program]).join(' ');
  if (missing) {
    return {
      ok: !process.env.CI,
      text: `skipped. To run it: sudo apt-get install ${missing}`,
    };
  }
  const env = {
    ...process.env,
    TEST_POSTGRES_URL: (!embedded && postgresUrl) || '',
  };
  const startedAt = Date.now();
  const [code] = await once(
    spawn(process.execPath, args, { env, stdio: 'inherit' }),
    'exit',
  );
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  return {
    ok: code === 0,
    text: `${code === 0 ? 'passed' : 'FAILED'} in ${seconds} s`,
  };
}

const usual = Object.keys(SUITES).filter(name => !SUITES[name].onlyWhenNamed);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : usual;
if (!chosen.every(name => name in SUITES)) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

const givenUrl = process.env.TEST_POSTGRES_URL;
const postgres =
  PROGRAMS.postgresql && !givenUrl
    ? await startPostgres({ fsync: 'off' })
    : null;
const summary = [];
try {
  for (const name of chosen) {
    console.log(`\n== ${name}`);
    const { ok, text } = await runSuite(
      SUITES[name],
      givenUrl || postgres?.url,
    );
    summary.push(`${name.padEnd(9)} ${text}`);
    process.exitCode ||= ok ? 0 : 1;
  }
} finally {
  await postgres?.close();
}
console.log(`\n${summary.join('\n')}`);
