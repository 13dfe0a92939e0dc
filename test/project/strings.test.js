import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringsOf } from '../../harness/strings.js';
import {
  ANYTHING,
  sourcesIn,
  textsOf,
  textsPassedTo,
} from './support/sources.js';

const flatten = (value, path) =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([name, inner]) =>
        flatten(inner, [...path, name]),
      );

const byKey = language =>
  new Map(
    flatten(stringsOf(language), []).map(([[namespace, ...path], text]) => [
      `${namespace}:${path.join('.')}`,
      text,
    ]),
  );

const english = byKey('en');
const hindi = byKey('hi');
// Without a plural's or a context's ending.
const keys = [
  ...new Set([...english.keys()].map(key => key.replace(/_\w+$/, ''))),
];

const KEY_FORM = /^(?=.*[a-z])([\w*]+:)?[\w.*-]+$/i;

/** The keys that a text may name. A file that opens no namespace was handed its `t`, so may mean any. */
function keysNamedBy(text, namespaces) {
  if (!KEY_FORM.test(text)) {
    return [];
  }
  const scope = text.includes(':')
    ? ''
    : `(${namespaces.join('|') || '\\w+'}):`;
  const pattern = new RegExp(
    `^${scope}${text.replaceAll('.', '\\.').replaceAll(ANYTHING, '.+')}$`,
  );
  return keys.filter(key => pattern.test(key));
}

const appFiles = sourcesIn('app/src').map(file => ({
  ...file,
  namespaces: [
    ...textsPassedTo(file.nodes, 'useTranslation'),
    ...textsPassedTo(file.nodes, 'getFixedT', 1),
  ],
}));

// Staff, operators and the bank read the server's own English.
const NOT_FOR_SHOPPERS = {
  files:
    /^server.(domains.catalogue|platform.tables).|\bstaff[\\/]|partnerRoutes/,
  codes: [
    'alreadyPutRight',
    'refundWithGateway',
    'gstRateMissing',
    'refundTooLarge',
    'tooDeep',
    'notDetached',
    'numberInUse',
    'shopperWroteAgain',
  ],
};
const CODE_POSITIONS = {
  Refusal: 0,
  conflict: 0,
  badField: 1,
  ApiError: 1,
  take: 2,
};
const serverFiles = ['server', 'rules'].flatMap(sourcesIn);

const assertNone = faults => assert.equal(faults.length, 0, faults.join('\n'));

const codeOf = key => key.match(/:errors\.(\w+)$/)?.[1];

test('English and Hindi have the same strings', () => {
  const onlyIn = (one, other) => [...one.keys()].filter(key => !other.get(key));
  assert.deepEqual(
    { noHindi: onlyIn(english, hindi), noEnglish: onlyIn(hindi, english) },
    { noHindi: [], noEnglish: [] },
  );
});

test('each Hindi string is translated, and shows the same values', () => {
  const valuesIn = text =>
    [...new Set(text.match(/\{\{(?!message|count).*?\}\}/g))].sort().join();
  const isEnglish = text =>
    /\b[a-z]{4}/.test(
      text.replace(/\{\{.*?\}\}|<.*?>|\$t\(.*?\)|\S+@\S+/g, ''),
    ) && !/\p{Script=Devanagari}/u.test(text);
  const faulty = [...hindi].filter(
    ([key, text]) =>
      isEnglish(text) || valuesIn(text) !== valuesIn(english.get(key) ?? text),
  );
  assertNone(faulty);
});

test('every string that the app asks for exists', () => {
  const missing = appFiles.flatMap(({ path, nodes, namespaces }) =>
    textsPassedTo(nodes, 't')
      .filter(
        text =>
          /[a-z]/i.test(text) && keysNamedBy(text, namespaces).length === 0,
      )
      .map(text => `${path}: ${text}`),
  );
  assertNone(missing);
});

test('every string is used', () => {
  const used = new Set(
    appFiles.flatMap(({ nodes, namespaces }) =>
      [...new Set(nodes.flatMap(textsOf))].flatMap(text =>
        keysNamedBy(text, namespaces),
      ),
    ),
  );
  const spelledOut = new Set(
    [...serverFiles, ...appFiles].flatMap(({ nodes }) =>
      nodes.flatMap(node => node.key?.name ?? textsOf(node)),
    ),
  );
  const isUsed = key =>
    codeOf(key) ? spelledOut.has(codeOf(key)) : used.has(key);
  assertNone(keys.filter(key => !isUsed(key)));
});

test('no screen or component spells out words of its own', () => {
  const WORDED_PROPS =
    /^(label|spokenLabel|title|subtitle|message|placeholder|hint|reason|aria-label)$/;
  const wordsIn = node => {
    if (node.type === 'JSXText') {
      return [node.value];
    }
    return node.type === 'JSXAttribute' && WORDED_PROPS.test(node.name.name)
      ? textsOf(node.value)
      : [];
  };
  const spelled = appFiles.flatMap(({ path, nodes }) =>
    nodes
      .flatMap(wordsIn)
      .filter(text => /[a-z]{3}/.test(text))
      .map(text => `${path}: ${text.trim()}`),
  );
  assertNone(spelled);
});

test('every error that a shopper can meet has its wording', () => {
  const worded = new Set([...keys.map(codeOf), ...NOT_FOR_SHOPPERS.codes]);
  const thrown = [...serverFiles, ...appFiles]
    .filter(({ path }) => !NOT_FOR_SHOPPERS.files.test(path))
    .flatMap(({ path, nodes }) =>
      Object.entries(CODE_POSITIONS)
        .flatMap(([name, position]) => textsPassedTo(nodes, name, position))
        .map(code => ({ path, code })),
    );
  assert.ok(thrown.some(({ code }) => code === 'wrongCode'));
  assertNone(
    thrown
      .filter(({ code }) => !worded.has(code))
      .map(({ path, code }) => `${path}: ${code}`),
  );
});
