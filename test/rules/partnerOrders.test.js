import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AIRPORTS, findAirports } from '../../rules/airports.js';
import { findBillers, parseConsumerNo } from '../../rules/bills.js';
import {
  cancellationRefundP,
  checkFlightDay,
  parseAge,
  parseTravellerName,
} from '../../rules/flights.js';

const codesFor = typed => findAirports(typed).map(({ code }) => code);

test('an airport is found by its code first, its city, an old name or in Hindi', () => {
  for (const code of AIRPORTS.keys()) {
    assert.equal(codesFor(code.toLowerCase())[0], code);
  }
  assert.deepEqual(codesFor(' goa'), ['GOI', 'GOX']);
  assert.deepEqual(codesFor('Bangal'), ['BLR']);
  assert.deepEqual(codesFor('new delhi'), ['DEL']);
  assert.deepEqual(codesFor('पटना'), ['PAT']);
  assert.deepEqual(codesFor('London'), []);
});

test('airports and billers are found in Hindi, however it is spelt', () => {
  const cities = {
    मुम्बई: 'BOM',
    बम्बई: 'BOM',
    चण्डीगढ: 'IXC',
    कलकत्ता: 'CCU',
    बैंगलोर: 'BLR',
  };
  for (const [typed, code] of Object.entries(cities)) {
    assert.equal(codesFor(typed)[0], code, typed);
  }
  assert.deepEqual(codesFor('लंदन'), []);
  const billers = [
    { name: 'Deepshikha Vidyut', area: 'Delhi' },
    { name: 'Tata Power', area: 'Delhi and Mumbai' },
    { name: 'Jonaki Bidyut', area: 'West Bengal' },
  ];
  const placesOf = typed =>
    findBillers(billers, typed).map(biller => billers.indexOf(biller));
  assert.deepEqual(
    ['दिल्ली', 'मुम्बई', 'पश्चिम बंगाल', 'टाटा पावर', 'दीपशि', 'vid', ''].map(
      placesOf,
    ),
    [[0, 1], [1], [2], [1], [0], [0], [0, 1, 2]],
  );
});

test('a traveller’s name is letters, in any script', () => {
  for (const name of [
    'A. P. J. Abdul Kalam',
    'D’Souza-Rao',
    'मीरा नायर',
    'Zoë',
  ]) {
    assert.equal(parseTravellerName(name), name);
  }
  for (const name of ['12345', '😀', 'Meera 2', '...', 'M']) {
    assert.throws(() => parseTravellerName(name), { code: 'badTravellerName' });
  }
});

test('a day is past once it has ended in India', () => {
  assert.equal(
    checkFlightDay('2027-01-07', '2027-01-07T18:29:59Z'),
    '2027-01-07',
  );
  assert.throws(() => checkFlightDay('2027-01-07', '2027-01-07T18:30:00Z'), {
    code: 'pastDate',
  });
});

test('ages and consumer numbers are read as people type them', () => {
  assert.deepEqual([' 34', '३४', '34 yrs'].map(parseAge), [34, 34, 34]);
  for (const typed of ['', '1', '121', '3.5', '1e1']) {
    assert.throws(() => parseAge(typed), { code: 'badAge' });
  }
  const format = {
    label: 'CA number',
    minLength: 8,
    maxLength: 9,
    digitsOnly: true,
  };
  assert.equal(parseConsumerNo('\u200e००12-3456 7', format), '001234567');
  assert.throws(() => parseConsumerNo('0012345O', format), {
    message: 'CA number must be 8–9 digits.',
  });
});

test('a fee above the fare refunds nothing, and charges nothing more', () => {
  assert.equal(cancellationRefundP({ fareP: 100, cancelFeeP: 150 }), 0);
});
