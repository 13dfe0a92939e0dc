import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkedProductId } from '../../rules/productLink.js';

const SERVER = 'https://potli.example';
const ID = '0194f3a2-7c1e-7b52-9a40-5d6e8f1a2b3c';

test('only this shop’s own links lead to a product', () => {
  for (const [link, id] of [
    [`${SERVER}/p/${ID}`, ID],
    [`${SERVER}/p/${ID}?from=chat`, ID],
    [`potli://p/${ID}`, ID],
    [`${SERVER}.example/p/${ID}`],
    [`${SERVER}/p/${ID}0`],
    ['potli://p/../me'],
    ['upi://pay?pa=asha@tamra'],
  ]) {
    assert.equal(linkedProductId(link, SERVER), id, link);
  }
});
