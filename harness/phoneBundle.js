import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../', import.meta.url));
export const HOST = 'api.potli.example';

// Babel makes much short-lived garbage.
const ROOMY_HEAP = '--max-semi-space-size=128';
const HERMES_FOLDERS = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};
const hermesFolder = HERMES_FOLDERS[`${process.platform}-${process.arch}`];
export const hasHermesCompiler = Boolean(hermesFolder);

export const hermesProgram = (folder, name) =>
  join(ROOT, 'node_modules', folder, hermesFolder, name);

const run = promisify(execFile);

export const reactNative = (args, env) =>
  run(
    process.execPath,
    [ROOMY_HEAP, join(ROOT, 'node_modules/react-native/cli.js'), ...args],
    {
      cwd: join(ROOT, 'app'),
      env: { ...process.env, POTLI_HOST: HOST, ...env },
      maxBuffer: Infinity,
    },
  );

/** Writes a bundle to `path`, and its source map beside it, as Gradle and Xcode do for a release. */
export function bundle(path, { host = HOST, ...given }) {
  const options = {
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': path,
    'sourcemap-output': `${path}.map`,
    // Each worker would warm Babel up again.
    'max-workers': 1,
    ...given,
  };
  return reactNative(
    [
      'bundle',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { POTLI_HOST: host },
  );
}

/** Gives the bytecode's path. A release is `optimised`, which takes far longer. */
export async function compileForHermes(path, { optimised }) {
  await run(hermesProgram('hermes-compiler/hermesc', 'hermesc'), [
    '-w',
    ...(optimised ? ['-O', '-output-source-map'] : ['-O0']),
    '-emit-binary',
    `-out=${path}.hbc`,
    path,
  ]);
  return `${path}.hbc`;
}
