import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allModules } from '../../server/context.js';
import { defineModule } from '../../server/platform/defineModule.js';
import { checkNames } from '../../server/platform/modules.js';
import { createWording, readWording } from '../../server/platform/wording.js';

const wordingIn = createWording(allModules);

test('a misspelt key of a module is refused', () =>
  assert.throws(() => defineModule({ route() {} }), /cannot declare "route"/));

test('a name that is misspelt, or declared twice, is refused at start', () => {
  const jobs = { tidy() {} };
  for (const [modules, message] of [
    [[{ jobs }, { jobs }], /job "tidy" is declared twice/],
    [[{ jobs, schedules: { tidi: 5 } }], /the job "tidi"/],
    [[{ hooks: ['paid'], on: { payed() {} } }], /the hook "payed"/],
    [[{ mailedNotices: ['shipped'] }], /the notice "shipped"/],
    [[{ needs: ['smss'] }], /the provider "smss"/],
  ]) {
    assert.throws(() => checkNames(modules, ['sms']), message);
  }
});

const blanksOf = wording =>
  typeof wording === 'string'
    ? new Set(wording.match(/\{\{(?!count).*?\}\}/g))
    : Object.fromEntries(
        Object.entries(wording).map(([key, inner]) => [key, blanksOf(inner)]),
      );

test('every module is worded in both languages, with the same blanks', () => {
  for (const module of allModules) {
    assert.deepEqual(
      blanksOf(readWording(module, 'hi')),
      blanksOf(readWording(module, 'en')),
    );
  }
});

test('wording has plurals, and falls back to English', () => {
  const t = wordingIn('ta');
  assert.equal(t('ticketMail.travellers', { count: 1 }), 'Traveller');
  assert.equal(t('ticketMail.travellers', { count: 2 }), 'Travellers');
  assert.throws(() => t('ticketMail.travelers'), /No module words/);
});

test('what a user typed is never read as a blank or a key', () => {
  const route = '{{pnr}} $t(ticketMail.fee) $& <b>';
  assert.equal(
    wordingIn('en')('ticketMail.subject', { route, pnr: 'AB12' }),
    `Your ticket: ${route}, PNR AB12`,
  );
});
