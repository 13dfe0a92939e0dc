import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT = fileURLToPath(new URL('../../', import.meta.url));
const HOST = 'api.potli.example';
const HERMESC_FOLDERS = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};
const hermescFolder = HERMESC_FOLDERS[`${process.platform}-${process.arch}`];

const run = promisify(execFile);
const scratch = mkdtempSync(join(tmpdir(), 'potli-bundles-'));
after(() => rmSync(scratch, { recursive: true }));

const reactNative = (args, host = HOST) =>
  run(
    process.execPath,
    [join(ROOT, 'node_modules/react-native/cli.js'), ...args],
    {
      cwd: join(ROOT, 'app'),
      env: { ...process.env, POTLI_HOST: host },
      maxBuffer: Infinity,
    },
  );

/** Bundles as Gradle and Xcode do for a release. Gives the bundle's path and its modules' paths. */
async function bundle({
  platform,
  entry = 'index.js',
  config = 'metro.config.js',
  host,
}) {
  const path = join(scratch, `${platform}.js`);
  const options = {
    platform,
    config,
    dev: false,
    minify: false,
    'entry-file': entry,
    'bundle-output': path,
    'sourcemap-output': `${path}.map`,
    'max-workers': availableParallelism(),
  };
  await reactNative(
    [
      'bundle',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    host,
  );
  const { sources } = JSON.parse(readFileSync(`${path}.map`));
  return {
    path,
    modules: sources
      .filter(source => source.startsWith(ROOT))
      .map(source => relative(ROOT, source)),
  };
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle`, async t => {
    const { path, modules } = await bundle({ platform });

    await t.test('holds only the app, the rules and packages', () => {
      const folders = new Set(modules.map(module => module.split(/[\\/]/)[0]));
      assert.deepEqual([...folders].sort(), ['app', 'node_modules', 'rules']);
      assert.deepEqual(
        modules.filter(module =>
          /node_modules.(@?expo|react-native-web)\b/.test(module),
        ),
        [],
      );
    });

    await t.test('reaches the server of the build setting, over HTTPS', () => {
      const code = readFileSync(path, 'utf8');
      assert.ok(new RegExp(`https://\\W*${HOST}`).test(code));
      assert.ok(!code.includes('localhost:400'));
    });

    await t.test(
      'compiles to Hermes bytecode',
      { skip: !hermescFolder && 'Hermes has no compiler for this processor' },
      async () => {
        const hermesc = join(
          ROOT,
          'node_modules/hermes-compiler/hermesc',
          hermescFolder,
          'hermesc',
        );
        await run(hermesc, [
          '-w',
          '-O0',
          '-emit-binary',
          '-out',
          `${path}.hbc`,
          path,
        ]);
        assert.ok(statSync(`${path}.hbc`).size > 0);
      },
    );
  });
}

test('the debug entry bundles, with its stand-ins', async () => {
  const { modules } = await bundle({
    platform: 'android',
    entry: join(ROOT, 'dev/phone/index.js'),
    config: join(ROOT, 'dev/phone/metro.config.cjs'),
  });
  assert.ok(modules.includes(join('dev/phone/services/index.js')));
});

test('a release is not bundled without a plain host name', async () => {
  for (const host of ['', `http://${HOST}`]) {
    await assert.rejects(bundle({ platform: 'ios', host }), /Set POTLI_HOST/);
  }
});

test('every native library links on both platforms', async () => {
  const { project, dependencies } = JSON.parse(
    (await reactNative(['config'])).stdout,
  );
  assert.equal(project.android.packageName, 'com.potli.app');
  assert.match(project.ios.xcodeProject.name, /^Potli\./);

  const packages = Object.keys(
    JSON.parse(readFileSync(join(ROOT, 'app/package.json'))).dependencies,
  );
  const native = packages.filter(name =>
    existsSync(join(ROOT, 'node_modules', name, 'android')),
  );
  const isLinked = name =>
    dependencies[name]?.platforms.android && dependencies[name].platforms.ios;
  assert.ok(native.includes('react-native-keychain'));
  assert.deepEqual(native.filter(isLinked), native);
});
