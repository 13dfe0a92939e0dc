import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalFromPaise, formatRupees } from '../../rules/money.js';
import { lowestGroceryPriceP } from '../../rules/pricing.js';
import {
  descriptionCell,
  readDescription,
} from '../../server/domains/catalogue/import/cells/descriptions.js';
import * as numbers from '../../server/domains/catalogue/import/cells/numbers.js';
import {
  RowProblem,
  unlessRefused,
} from '../../server/domains/catalogue/import/problems.js';
import {
  readAddresses,
  readBarcode,
  tidy,
} from '../../server/domains/catalogue/import/cells/text.js';
import {
  MAX_PRICE_P,
  MAX_STOCK,
} from '../../server/domains/catalogue/products/schemas.js';
import { guardText } from '../../server/platform/tables/index.js';

fc.configureGlobal({ seed: 35, numRuns: 2000 });

const { readCount, readPaise, readRating, readRupees, readStock } = numbers;
const holdsFor = (arbitrary, check) => fc.assert(fc.property(arbitrary, check));
const madeOf = pieces =>
  fc
    .array(fc.constantFrom(...pieces), { maxLength: 8 })
    .map(parts => parts.join(''));

const price = fc.oneof(
  fc.integer({ min: 1, max: 200_000 }),
  fc.integer({ min: 1, max: MAX_PRICE_P }),
);
const numberLike = madeOf([...'0019.,- e₹/', 'Rs', '000', '५']);
const awkwardText = madeOf([
  ...'=+-@\'"<>& ;\n\t\0eक0',
  '\u0301',
  '\u00a0',
  '\u200b',
  '\u200d',
  '\u001b',
  '[0m',
  'amp;',
  'lt;',
  '<b>',
  '<p>',
  '123456',
]);

test('a price reads the same however it is written', () =>
  holdsFor(price, paise => {
    const plain = decimalFromPaise(paise);
    const indian = formatRupees(paise).slice(1);
    for (const written of [
      plain,
      String(paise / 100),
      `₹${indian}`,
      `Rs. ${indian}/-`,
      `${indian} INR`,
      `${plain}00`,
      plain.replace('.', ','),
      (paise / 100).toLocaleString('en-US'),
      (paise / 100).toLocaleString('de-DE', { minimumFractionDigits: 2 }),
      (paise / 100).toExponential(),
      String(paise * 0.01),
    ]) {
      assert.equal(readRupees(written), paise, written);
    }
    assert.equal(readPaise(String(paise)), paise);
  }));

test('a count reads the same however it is written', () =>
  holdsFor(fc.nat(MAX_STOCK), count => {
    for (const written of [
      `${count}`,
      `${count}.0`,
      `${count.toLocaleString('en-IN')} pcs`,
    ]) {
      assert.equal(readStock(written), count, written);
    }
  }));

test('stock is whole units that can be sold, however the software writes it', () => {
  const counts = {
    '8.0000': 8,
    '12.000': 12,
    4.5: 4,
    '.5': 0,
    '1,250.00': 1250,
    '6 pcs': 6,
    '12 Nos.': 12,
    '-2': 0,
    '(-)3 Nos': 0,
    '(4)': 0,
    'Out of stock': 0,
    InStock: undefined,
  };
  for (const [written, count] of Object.entries(counts)) {
    assert.equal(readStock(written), count, written);
  }
  assert.throws(() => readStock('1.500', { pointMayGroup: true }), RowProblem);
});

test('a description of endless unclosed tags is refused, not parsed', () => {
  assert.throws(() => readDescription('<b>'.repeat(330_000)), /longer than/);
  assert.throws(() => readDescription('<b>'.repeat(60_000)), /never closed/);
});

test('any cell gives a number in range or a refusal', () =>
  holdsFor(fc.oneof(numberLike, fc.string({ unit: 'binary' })), cell => {
    const read = parse =>
      unlessRefused(
        () => parse(tidy(cell)) ?? 0,
        () => 0,
      );
    for (const value of [readRupees, readPaise, readCount, readStock].map(
      read,
    )) {
      assert.ok(Number.isInteger(value) && value >= 0 && value <= 1e9);
    }
    assert.ok(read(readRating) >= 0 && read(readRating) <= 5);
  }));

test('an amount that could be misread is refused', () => {
  for (const text of [
    '1.299',
    '1,2,3',
    '-5',
    '(5)',
    '$5',
    '5-10',
    '2 for 99',
    '1.5k',
    'Rs.',
    '#REF!',
    'Infinity',
    '1e30',
    '0x10',
    '8901234567890',
  ]) {
    assert.throws(() => readRupees(text), RowProblem, text);
  }
  assert.equal(readRupees('Rs.50'), 5000);
  assert.throws(() => readPaise('₹25'), RowProblem);
  assert.throws(() => readPaise('25.50'), RowProblem);
  assert.throws(() => readStock('2 kg'), RowProblem);
  assert.throws(() => readBarcode('8.90123E+12'), RowProblem);
});

test('the lowest grocery price is the first paisa within 35%', () =>
  holdsFor(price, mrpP => {
    const lowestP = lowestGroceryPriceP(mrpP);
    assert.ok(lowestP * 100 >= mrpP * 65 && (lowestP - 1) * 100 < mrpP * 65);
  }));

test('exported text is never a formula, and reads back as it was', () =>
  holdsFor(awkwardText, cell => {
    const [title, description] = [tidy(cell), readDescription(cell)];
    assert.doesNotMatch(guardText(title), /^[=+\-@]/);
    assert.equal(tidy(guardText(title)), title);
    assert.equal(
      readDescription(guardText(descriptionCell(description))),
      description,
    );
  }));

test('a list of pictures is split between addresses, not inside one', () => {
  assert.deepEqual(
    readAddresses('https://a.example/w_9,h_9/1.jpg, //a.example/my 2.jpg'),
    ['https://a.example/w_9,h_9/1.jpg', 'https://a.example/my%202.jpg'],
  );
  assert.throws(() => readAddresses('C:\\photos\\1.jpg'), RowProblem);
});

test('a title that a web shop escaped reads as it was shown there', () => {
  const cells = {
    'Men&#39;s 32&quot; belt': 'Men\'s 32" belt',
    'Men&amp;#x27;s&nbsp; Lycra&reg;': "Men's Lycra®",
    'Salt &#038; pepper': 'Salt & pepper',
    'Hat&cap;Gloves': 'Hat&cap;Gloves',
  };
  assert.deepEqual(Object.keys(cells).map(tidy), Object.values(cells));
});
