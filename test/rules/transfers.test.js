import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountInWords } from '../../rules/amountInWords.js';
import { parseUpiQr } from '../../rules/index.js';
import {
  checkTransferAmount,
  cleanNote,
  TRANSFER_LIMIT_P,
} from '../../rules/transfers.js';
import {
  amountAsTyped,
  groupAsTyped,
  typedAmountP,
} from '../../rules/typedAmount.js';

const code = query => parseUpiQr(`upi://pay?pa=tapri@ybl&${query}`);

test('a transfer may be up to and including ₹1,00,000.00', () => {
  assert.equal(checkTransferAmount(10_000_000), 10_000_000);
  assert.throws(() => checkTransferAmount(10_000_001), {
    code: 'aboveTransferLimit',
  });
  assert.throws(() => checkTransferAmount(15_000_000, code('am=150000')), {
    code: 'aboveTransferLimit',
  });
});

test('a code’s amount is locked, unless the code sets a minimum', () => {
  assert.equal(checkTransferAmount(6000, code('am=60')), 6000);
  assert.throws(() => checkTransferAmount(6001, code('am=60')), {
    code: 'amountLocked',
  });
  assert.equal(checkTransferAmount(1100, code('am=60&mam=11')), 1100);
  assert.throws(() => checkTransferAmount(1099, code('am=60&mam=11')), {
    code: 'belowCodeMinimum',
  });
  assert.equal(checkTransferAmount(1, code('am=0')), 1);
  assert.equal(checkTransferAmount(1, code('am=60&mam=0.00')), 1);
});

test('a note is one line, cut between characters', () => {
  assert.equal(cleanNote(' Tea\u0000and\n\nbun '), 'Tea and bun');
  assert.equal(cleanNote('🙂'.repeat(200)), '🙂'.repeat(140));
});

test('an amount reads as people say it', () => {
  const said = [
    [1, 'One paisa', 'एक पैसा'],
    [100, 'One rupee', 'एक रुपया'],
    [
      9999,
      'Ninety-nine rupees and ninety-nine paise',
      'निन्यानवे रुपये और निन्यानवे पैसे',
    ],
    [
      25_050,
      'Two hundred fifty rupees and fifty paise',
      'दो सौ पचास रुपये और पचास पैसे',
    ],
    [6_701_900, 'Sixty-seven thousand nineteen rupees', 'सड़सठ हज़ार उन्नीस रुपये'],
    [10_000_000, 'One lakh rupees', 'एक लाख रुपये'],
    [120_000_000_000, 'One hundred twenty crore rupees', 'एक सौ बीस करोड़ रुपये'],
  ];
  for (const [amountP, en, hi] of said) {
    assert.deepEqual(
      [amountInWords(amountP, 'en'), amountInWords(amountP, 'hi')],
      [en, hi],
    );
  }
});

test('no two amounts read alike', () => {
  const runOfAmounts = fc
    .tuple(
      fc.integer({ min: 1, max: TRANSFER_LIMIT_P }),
      fc.constantFrom(1, 100, 10_000, 100_000),
    )
    .map(([first, step]) =>
      Array.from({ length: 101 }, (_, n) => first + n * step),
    );
  fc.assert(
    fc.property(
      runOfAmounts,
      fc.constantFrom('en', 'hi'),
      (amounts, language) => {
        const readings = amounts.map(amountP =>
          amountInWords(amountP, language),
        );
        assert.equal(new Set(readings).size, amounts.length);
        assert.doesNotMatch(readings.join(), /undefined/i);
      },
    ),
    { seed: 4 },
  );
});

const keyedIn = keys =>
  [...keys].reduce(
    (text, key) =>
      groupAsTyped(text, key === '⌫' ? text.slice(0, -1) : text + key),
    '',
  );

test('an amount is grouped while it is typed, and the user’s own commas are never moved', () => {
  assert.deepEqual(
    ['100000', '100000⌫⌫', '2450.5', '007', '0.50', '1,00,000', '12,50'].map(
      keyedIn,
    ),
    ['1,00,000', '1,000', '2,450.5', '7', '0.50', '1,00,000', '12,50'],
  );
  assert.deepEqual(
    ['12,50', '25000', '1,5000', ',000', 'Rs.50'].map(after =>
      groupAsTyped('1,000', after),
    ),
    ['12,50', '25,000', '15,000', '0', 'Rs.50'],
  );
});

test('grouping never changes what was typed', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), amountP => {
      const shown = keyedIn(amountAsTyped(amountP).replace(/,/g, ''));
      assert.deepEqual(
        [shown, typedAmountP(shown)],
        [amountAsTyped(amountP), amountP],
      );
    }),
    { seed: 2027 },
  ));
