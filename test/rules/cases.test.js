import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  parseAmount,
  parseMobile,
  parsePincode,
  parseUpiQr,
  parseVpa,
} from '../../rules/index.js';

// Both sets of cases are model-labelled.
const casesIn = file =>
  JSON.parse(readFileSync(new URL(`cases/${file}`, import.meta.url)));

const PARSERS = {
  mobile: parseMobile,
  amount: parseAmount,
  vpa: parseVpa,
  pincode: parsePincode,
};

for (const { kind, text, expect } of casesIn('typed-input.json')) {
  test(`${kind} ${JSON.stringify(text)} is ${expect ?? 'refused'}`, () => {
    if (expect === null) {
      assert.throws(() => PARSERS[kind](text), { code: /^bad/ });
    } else {
      assert.equal(PARSERS[kind](text), expect);
    }
  });
}

for (const { name, text, expect } of casesIn('upi-qr.json')) {
  test(`QR: ${name}`, () => {
    if (expect.refuse) {
      assert.throws(() => parseUpiQr(text), { code: expect.refuse });
    } else {
      assert.deepEqual(parseUpiQr(text), expect);
    }
  });
}
