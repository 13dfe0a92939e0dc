import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, before, describe, test } from 'node:test';
import {
  bundle,
  compileForHermes,
  hasHermesCompiler,
  HOST,
  reactNative,
  ROOT,
} from '../../harness/phoneBundle.js';
import { potliForTests } from '../support/suite.js';
import { journeyInHermes } from './hermesJourney.js';

// Hermes has only the real clock.
const potli = await potliForTests({ startsAt: null });

const MODULE = /^__d\(function ([^]*?)\},(\d+),\[([\d,nul]*)\]\);$/gm;
const IMPORT_AT_LOAD =
  /^ {2}(?:var \w+ = (?:_interop\w+\()?)?_\$\$_REQUIRE\(_dependencyMap\[(\d+)\]\)+;/gm;

const scratch = mkdtempSync(join(tmpdir(), 'potli-bundles-'));
after(() => rmSync(scratch, { recursive: true }));

const filesIn = path =>
  JSON.parse(readFileSync(`${path}.map`))
    .sources.filter(source => source.startsWith(ROOT))
    .map(source => relative(ROOT, source));

/** The modules that the entry reaches only through an import that Metro has put off. */
function loadedLater(code) {
  const waiting = new Map(
    [...code.matchAll(MODULE)].map(([, body, id, imports]) => [
      id,
      { body, imports: imports.split(',') },
    ]),
  );
  function load(id) {
    const { body = '', imports } = waiting.get(id) ?? {};
    waiting.delete(id);
    for (const [, index] of body.matchAll(IMPORT_AT_LOAD)) {
      load(imports[index]);
    }
  }
  load('0');
  return [...waiting.values()].map(({ body }) => body).join('');
}

describe('the release bundle', { concurrency: true }, () => {
  for (const platform of ['android', 'ios']) {
    describe(`for ${platform}`, () => {
      const path = join(scratch, `${platform}.js`);
      before(() => bundle(path, { platform }));

      test('holds only the app, the rules and packages', () => {
        const files = filesIn(path);
        const folders = new Set(files.map(file => file.split(/[\\/]/)[0]));
        assert.deepEqual([...folders].sort(), ['app', 'node_modules', 'rules']);
        assert.deepEqual(
          files.filter(file =>
            /node_modules.(@?expo|react-native-web)\b/.test(file),
          ),
          [],
        );
      });

      test('reaches the server of the build setting, over HTTPS', () => {
        const code = readFileSync(path, 'utf8');
        assert.ok(new RegExp(`https://\\W*${HOST}`).test(code));
        assert.ok(!code.includes('localhost:400'));
      });

      test('loads at start all that is saved or forgotten, and the camera later', () => {
        const later = loadedLater(readFileSync(path, 'utf8'));
        assert.equal(
          later.match(/\.(createSavedStore|onSignOut)\)\(.*/g),
          null,
        );
        assert.ok(later.includes('NativeModules.CameraDevices'));
      });

      test('starts without the code that Home does not need', () => {
        const later = loadedLater(readFileSync(path, 'utf8'));
        const loadedEarly = [
          'function CheckoutScreen(',
          'function PhoneVerification(',
          'function useForm(',
          'function HubConnectionBuilder(',
          'function useSharedValue(',
          'function RecyclerViewManager(',
        ].filter(code => !later.includes(code));
        assert.deepEqual(loadedEarly, []);
      });

      test(
        'starts in Hermes, signs in to the real server and opens the link that waited',
        { skip: !hasHermesCompiler && 'No Hermes for this processor' },
        () => journeyInHermes(potli, path),
      );

      test(
        'compiles to Hermes bytecode',
        { skip: !hasHermesCompiler && 'No Hermes compiler for this processor' },
        async () => {
          const bytecode = await compileForHermes(path, { optimised: false });
          assert.ok(statSync(bytecode).size > 0);
        },
      );
    });
  }
});

test('the debug entry bundles, with its stand-ins', async () => {
  const path = join(scratch, 'debug.js');
  await bundle(path, {
    platform: 'android',
    'entry-file': join(ROOT, 'dev/phone/index.js'),
    config: join(ROOT, 'dev/phone/metro.config.cjs'),
  });
  assert.ok(filesIn(path).includes(join('dev/phone/services/index.js')));
});

test('a release is not bundled without a plain host name', async () => {
  for (const host of ['', `http://${HOST}`]) {
    await assert.rejects(
      bundle(join(scratch, 'refused.js'), { platform: 'ios', host }),
      /Set POTLI_HOST/,
    );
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

test('codegen reads every library’s spec, for both platforms', async () => {
  const folder = join(scratch, 'codegen');
  // It leaves a temporary folder behind for each library.
  await reactNative(['codegen', '--platform=all', `--outputPath=${folder}`], {
    TMPDIR: scratch,
  });
  const generated = readdirSync(folder, { recursive: true });

  const manifestOf = path =>
    JSON.parse(readFileSync(join(ROOT, path, 'package.json')));
  const specs = Object.keys(manifestOf('app').dependencies)
    .filter(name => name !== 'react-native')
    .flatMap(
      name => manifestOf(`node_modules/${name}`).codegenConfig?.name ?? [],
    );
  assert.ok(specs.includes('ReactNativeBiometricsSpec'));
  for (const platform of ['android', 'ios']) {
    const isGenerated = spec =>
      generated.some(file => file.includes(platform) && file.includes(spec));
    assert.deepEqual(specs.filter(isGenerated), specs, platform);
  }
});
