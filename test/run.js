import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { installWhatIsMissing } from '../dev/support/install.js';
import { findChromium, findPostgresProgram } from '../harness/programs.js';
import { SUITES } from './suites.js';

installWhatIsMissing();
const { startPostgres } = await import('../harness/postgres.js');

const HUNG_AFTER_MS = 20 * 60_000;

const PROGRAMS = {
  postgresql: findPostgresProgram('initdb'),
  chromium: findChromium(),
};

const missingFor = suite =>
  (SUITES[suite].needs ?? []).filter(program => !PROGRAMS[program]).join(' ');

function resultOf({ suite, args }, postgresUrl) {
  const TEST_POSTGRES_URL = (!SUITES[suite].embedded && postgresUrl) || '';
  const options = {
    env: { ...process.env, TEST_POSTGRES_URL },
    maxBuffer: Infinity,
    timeout: HUNG_AFTER_MS,
  };
  const startedAt = Date.now();
  return new Promise(resolve =>
    execFile(process.execPath, args, options, (error, stdout, stderr) => {
      const seconds = Math.round((Date.now() - startedAt) / 1000);
      resolve({
        hasPassed: !error,
        report: `== ${suite}: ${args.at(-1)} (${seconds} s)\n${stdout}${stderr}`,
      });
    }),
  );
}

async function failuresAmong(runs, postgresUrl) {
  const waiting = runs.values();
  const failed = [];
  async function takeTurns() {
    for (const run of waiting) {
      const { hasPassed, report } = await resultOf(run, postgresUrl);
      console.log(report);
      if (!hasPassed) {
        failed.push({ ...run, report });
      }
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, takeTurns));
  return failed;
}

function outcomeOf(suite, failed) {
  if (missingFor(suite)) {
    return `skipped. To run it: sudo apt-get install ${missingFor(suite)}`;
  }
  const files = failed
    .filter(run => run.suite === suite)
    .map(({ args }) => args.at(-1));
  return files.length > 0 ? `FAILED: ${files.join(' ')}` : 'passed';
}

const isUsual = ({ onlyWhenNamed, embedded }) =>
  embedded ? !PROGRAMS.postgresql : !onlyWhenNamed;
const usual = Object.keys(SUITES).filter(name => isUsual(SUITES[name]));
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
const runs = chosen
  .filter(suite => !missingFor(suite))
  .flatMap(suite => SUITES[suite].runs.map(args => ({ suite, args })));
const failed = await failuresAmong(runs, givenUrl || postgres?.url).finally(
  () => postgres?.close(),
);

// Once more, since a long log is read from its end.
failed.forEach(({ report }) => console.log(report));
for (const suite of chosen) {
  console.log(`${suite.padEnd(9)} ${outcomeOf(suite, failed)}`);
}
const skippedInCi = process.env.CI && chosen.some(missingFor);
process.exitCode = failed.length > 0 || skippedInCi ? 1 : 0;
