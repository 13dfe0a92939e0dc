import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

const IOS = new URL('../../app/ios/Potli/', import.meta.url);
const read = path => readFileSync(new URL(path, IOS), 'utf8');
const sources = readdirSync(IOS, { recursive: true }).filter(path =>
  /\.(swift|m)$/.test(path),
);
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]).sort();

const nodesUnder = node =>
  node.children().flatMap(child => [child, ...nodesUnder(child)]);

/** The parser marks what it cannot read, and fills a gap with an empty token. */
const syntaxErrors = (source, language = 'swift') =>
  nodesUnder(parse(language, source).root())
    .filter(node => node.kind() === 'ERROR' || node.text() === '')
    .map(node => `line ${node.range().start.line + 1}`);

test('every Swift file parses', () => {
  assert.notDeepEqual(syntaxErrors('func wear( { let = }'), []);
  assert.notDeepEqual(syntaxErrors('class View { func wear() {}'), []);
  for (const path of sources.filter(name => name.endsWith('.swift'))) {
    assert.deepEqual([path, ...syntaxErrors(read(path))], [path]);
  }
});

const KOTLIN = '../../android/app/src/main/java/com/potli/app/';
const kotlinFiles = readdirSync(new URL(KOTLIN, IOS));

test('every Kotlin file parses', () => {
  assert.notDeepEqual(syntaxErrors('fun open( { val = }', 'kotlin'), []);
  for (const file of kotlinFiles) {
    assert.deepEqual(
      [file, ...syntaxErrors(read(KOTLIN + file), 'kotlin')],
      [file],
    );
  }
});

test('the app calls exactly the methods that its own Android modules have', () => {
  const DEVICE = '../../src/device/';
  const app = readdirSync(new URL(DEVICE, IOS))
    .map(file => read(DEVICE + file))
    .join('');
  const registered = captures(
    read(`${KOTLIN}PotliPackage.kt`),
    /::(\w+)Module/g,
  );
  assert.deepEqual(
    captures(kotlinFiles.join(), /(\w+)Module\.kt/g),
    registered,
  );
  for (const name of registered) {
    const source = read(`${KOTLIN}${name}Module.kt`);
    assert.ok(source.includes(`NAME = "${name}"`), name);
    assert.deepEqual(
      [
        ...new Set(
          captures(app, new RegExp(`\\b${name}\\??\\.(\\w+)\\(`, 'g')),
        ),
      ],
      captures(source, /@ReactMethod\s+fun (\w+)/g),
    );
  }
});

test('Xcode compiles every source file', () => {
  const project = read('../Potli.xcodeproj/project.pbxproj');
  assert.deepEqual(
    captures(project, /(\S+) in Sources \*\/,/g),
    sources.map(path => basename(path)).sort(),
  );
});

test('try-on’s Swift, its exports and the app agree on every name', () => {
  const exported = read('TryOn/TryOnExports.m');
  const modules = captures(exported, /RCT_EXTERN_MODULE\((\w+)/g);
  const props = captures(exported, /RCT_EXPORT_VIEW_PROPERTY\((\w+)/g);
  assert.deepEqual(
    captures(read('TryOn/TryOnModules.swift'), /@objc\((\w+)\)/g),
    modules,
  );
  assert.deepEqual(
    captures(read('TryOn/TryOnView.swift'), /@objc var (\w+)/g),
    props,
  );

  const app = read('../../src/device/tryOn.js');
  const [view] = captures(app, /requireNativeComponent\('(\w+)/g);
  assert.deepEqual(
    [...captures(app, /NativeModules\.(\w+)/g), `${view}Manager`],
    modules,
  );
  assert.deepEqual(captures(app, /(\w+)=\{/g), [...props, 'style']);
});
