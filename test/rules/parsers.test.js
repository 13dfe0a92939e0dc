import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from '../../rules/index.js';
import { decimalFromPaise } from '../../rules/money.js';
import { writeUpiLink } from '../../rules/upiLink.js';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2027, numRuns: 500 });

const PIECES =
  'upi://pay? pa= pn= am= mam= cu= tn= & = % %E0 %A4 %ED%A0%80 + a@ybl 000201 6304 26 Rs. ₹ /- , . 0 91 ९ \u200e \ud800'.split(
    ' ',
  );
const messyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.oneof(fc.constantFrom(...PIECES), fc.string({ maxLength: 3 })))
    .map(pieces => pieces.join('')),
);
const paise = fc.integer({ min: 1, max: 10 ** 13 });
const mobile = fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String);

for (const name of Object.keys(rules).filter(key => key.startsWith('parse'))) {
  test(`${name} only ever gives a value or a coded refusal`, () =>
    holds(
      fc.constantFrom('', 'upi://pay?pa=a@ybl&'),
      messyText,
      (start, text) => {
        try {
          assert.ok(rules[name](start + text));
        } catch (error) {
          assert.ok(error instanceof rules.Refusal && error.code, error);
        }
      },
    ));
}

test('an amount reads back as it was shown', () =>
  holds(paise, amountP => {
    assert.equal(rules.parseAmount(rules.formatRupees(amountP)), amountP);
    assert.equal(
      rules.parseAmount(`Rs. ${decimalFromPaise(amountP)}/-`),
      amountP,
    );
  }));

test('a mobile number survives any prefix, spacing and invisible marks', () =>
  holds(
    mobile,
    fc.constantFrom('', '0', '91', '+91', '091', '0091', '(+91)'),
    fc.constantFrom('', ...' -\u2013\u2e3a\ufe58\u00a0\u200e\u206a\ufe0f'),
    (number, prefix, gap) => {
      assert.equal(
        rules.parseMobile(
          [prefix, number.slice(0, 5), number.slice(5)].join(gap),
        ),
        number,
      );
    },
  ));

test('our own UPI link has a plain @ and reads back', () =>
  holds(mobile, fc.string({ unit: 'grapheme' }), (number, name) => {
    const link = writeUpiLink({ vpa: `${number}@potli`, name });
    assert.ok(link.includes(`pa=${number}@potli&`));
    assert.equal(rules.parseUpiQr(link).payeeName, name.trim() || null);
  }));

test('a link with two different amounts is refused', () => {
  assert.throws(() => rules.parseUpiQr('upi://pay?pa=a@ybl&am=10&am=100'), {
    code: 'badAmount',
  });
});

test('a Bharat QR’s lengths count characters, an emoji as one', () => {
  const text = '00020126250010A0000005240107A.b@SBI53033565906Chai 🍵6304bdc5';
  assert.equal(rules.parseUpiQr(text).payeeName, 'Chai 🍵');
});
