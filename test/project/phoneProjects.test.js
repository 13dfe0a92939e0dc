import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { UPI_APPS } from '../../rules/upiApps.js';

const APP = new URL('../../app/', import.meta.url);
const read = path => readFileSync(new URL(path, APP), 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(new URL(folder, APP), { recursive: true }).filter(file =>
    file.endsWith(ending),
  );
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const without = (items, known) => items.filter(item => !known.includes(item));

const MAIN = 'android/app/src/main/';
const xcodeProject = read('ios/Potli.xcodeproj/project.pbxproj');
const infoPlist = read('ios/Potli/Info.plist');

test('both projects start the component that the app registers', () => {
  const { name } = JSON.parse(read('app.json'));
  assert.ok(
    read(`${MAIN}java/com/potli/app/MainActivity.kt`).includes(
      `String = "${name}"`,
    ),
  );
  assert.ok(
    read('ios/Potli/SceneDelegate.swift').includes(`withModuleName: "${name}"`),
  );
});

test('iOS makes its window in a scene, as Xcode 27 requires', () => {
  const [delegate] = captures(
    infoPlist,
    /UISceneDelegateClassName<\/key>\s*<string>\S+\.(\w+)</g,
  );
  assert.match(
    read(`ios/Potli/${delegate}.swift`),
    new RegExp(`class ${delegate}: .*UIWindowSceneDelegate`),
  );
});

test('iOS has the version that the app shows', () => {
  const { version } = JSON.parse(read('package.json'));
  assert.deepEqual(captures(xcodeProject, /MARKETING_VERSION = (.*);/g), [
    version,
    version,
  ]);
});

test('iOS packs and declares every font', () => {
  const fonts = filesIn('src/assets/fonts', '.ttf').sort();
  assert.deepEqual(
    captures(xcodeProject, /(\S+\.ttf) in Resources \*\/,/g).sort(),
    fonts,
  );
  assert.deepEqual(captures(infoPlist, />(.+\.ttf)</g).sort(), [
    'MaterialDesignIcons.ttf',
    ...fonts,
  ]);
});

test('iOS gives each reason for a permission in both languages', () => {
  const english = captures(
    infoPlist,
    /(NS\w+UsageDescription)<\/key>\s*<string>\w/g,
  );
  const hindi = captures(
    read('ios/Potli/hi.lproj/InfoPlist.strings'),
    /"(NS\w+)" = ".+";/g,
  );
  assert.deepEqual(
    without(
      [
        'NSCameraUsageDescription',
        'NSContactsUsageDescription',
        'NSFaceIDUsageDescription',
        'NSMicrophoneUsageDescription',
      ],
      english,
    ),
    [],
  );
  assert.deepEqual(hindi.sort(), english.sort());
});

test('both projects may see each UPI app that a shopper can pay from', () => {
  const apps = Object.values(UPI_APPS);
  assert.deepEqual(
    captures(
      read(`${MAIN}AndroidManifest.xml`),
      /<package android:name="(.*)"/g,
    ),
    apps.map(({ androidPackage }) => androidPackage),
  );
  const [schemes] = captures(
    infoPlist,
    /QueriesSchemes<\/key>([^]*?)<\/array>/g,
  );
  assert.deepEqual(
    captures(schemes, /<string>(\w+)/g),
    apps.map(({ iosLink }) => iosLink.split(':')[0]),
  );
});

test('Android keeps a link that restarts it, and takes UPI links where it can give a result', () => {
  assert.match(
    read(`${MAIN}java/com/potli/app/MainActivity.kt`),
    /fun onNewIntent.*\s+setIntent\(intent\)/,
  );
  const takers = captures(
    read(`${MAIN}AndroidManifest.xml`),
    /<activity([^]*?)<\/activity>/g,
  ).filter(activity => activity.includes('scheme="upi"'));
  assert.equal(takers.length, 1);
  assert.doesNotMatch(takers[0], /launchMode/);
});

test('iOS may receive pushes', () => {
  assert.match(read('ios/Potli/Potli.entitlements'), /<key>aps-environment</);
});

test('the Xcode project refers only to objects and files that exist', () => {
  const defined = captures(xcodeProject, /^\t\t([0-9A-F]{24}) /gm);
  assert.deepEqual(
    without(captures(xcodeProject, /\b([0-9A-F]{24})\b/g), defined),
    [],
  );

  const paths = captures(xcodeProject, / path = "?((?:Potli|\.\.)\/[^";]+)/g);
  assert.ok(paths.includes('Potli/AppDelegate.swift'));
  assert.deepEqual(
    paths.filter(path => !existsSync(new URL(`ios/${path}`, APP))),
    [],
  );
});

test('Android refers only to resources that exist', () => {
  const files = filesIn(`${MAIN}res`, '.xml');
  const xml = [
    read(`${MAIN}AndroidManifest.xml`),
    ...files.map(file => read(`${MAIN}res/${file}`)),
  ].join('');
  const declared = (text, pattern) =>
    [...text.matchAll(pattern)].map(([, kind, name]) => `${kind}/${name}`);
  const defined = [
    ...declared(files.join('\n'), /^([a-z]+).*[\\/](\w+)\.xml$/gm),
    ...declared(xml, /<(string|color|style) name="(\w+)"/g),
    ...declared(read('android/app/build.gradle'), /resValue "(\w+)", "(\w+)"/g),
  ];
  // Names that start abc_ are AppCompat's.
  const used = captures(xml, /[">]@(\w+\/(?!abc_)\w+)/g);
  assert.deepEqual(without([...used, 'drawable/ic_notification'], defined), []);
});
