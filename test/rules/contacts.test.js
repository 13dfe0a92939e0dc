import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPeople, mergeContacts } from '../../rules/contacts.js';

const contacts = mergeContacts([
  { name: '', numbers: ['7000000001', '9812345670'] },
  { name: 'Zoya Mirza', numbers: ['+91 98123 45670', '022 2345 6789'] },
  { name: 'Zoya (WhatsApp)', numbers: ['098123-45670', '8812345670'] },
  { name: 'abhay', numbers: ['\u202a91234 56780\u202c', '+44 7700 900123'] },
  { name: 'Helpline', numbers: ['121'] },
]);

test('contacts are merged by cleaned number, and keep their other numbers', () => {
  assert.deepEqual(
    contacts.map(({ name, phone }) => [name, phone]),
    [
      ['abhay', '9123456780'],
      ['Zoya (WhatsApp)', '8812345670'],
      ['Zoya Mirza', '9812345670'],
      ['', '7000000001'],
    ],
  );
});

test('a contact is found by any part of the name or number', () => {
  for (const typed of ['MIRZA zo', '+91 98123', '098123-45', '९८१२३']) {
    assert.deepEqual(
      findPeople(contacts, typed).map(({ name }) => name),
      ['Zoya Mirza'],
      typed,
    );
  }
  assert.equal(findPeople(contacts, ' ').length, 4);
});
