import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue as read } from '../support/catalogueFiles.js';

const essentials = ({ products }) =>
  products.map(({ title, priceP, mrpP }) => [title, priceP, mrpP]);

const CLEAN =
  'sku,title,price,mrp\nA,Café mug,249.50,399\nB,Wool shawl,1299,1999\n';
const AS_PEOPLE_SAVE_IT = {
  'nothing unusual': CLEAN,
  'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  'tabs and old Mac line ends': CLEAN.replaceAll(',', '\t').replaceAll(
    '\n',
    '\r',
  ),
  'semicolons and decimal commas': `sep=;\n${CLEAN.replaceAll(',', ';').replace('.', ',')}`,
  'a title above the header, and empty rows': `Price list, March\n\n${CLEAN.replace('\nB', '\n,,,\n  \nB')}`,
  'other names and letter case': CLEAN.replace(
    /.*/,
    'Item Code ,PRODUCT_NAME,Selling Price (Rs.),M.R.P.',
  ),
  'rupee signs, padding and a row of totals':
    'sku,title,price,mrp\nA, Cafe\u0301  mug ,₹249.5,399/-\nB,Wool\u00a0shawl, "Rs. 1,299/-","₹1,999"\nTotal,,1548.50,2398',
  'spaces around quoted cells': CLEAN.replace(/[^,\n]+/g, ' "$&" '),
  'the MRP called Price':
    'Price,Cost price,Name,DiscountPrice\n399,100,Café mug,249.5\n1999,700,Wool shawl,1299',
  'prices in paise':
    'name,price (paise),mrp_paise\nCafé mug,24950,39900\nWool shawl,129900,199900',
};

for (const [form, content] of Object.entries(AS_PEOPLE_SAVE_IT)) {
  test(`a file with ${form} gives the same products`, async () =>
    assert.deepEqual(essentials(await read(content)), [
      ['Café mug', 24_950, 39_900],
      ['Wool shawl', 129_900, 199_900],
    ]));
}

test('a bad row is skipped with its own line number and the reason', async () => {
  const report = await read(
    [
      'title,price,mrp,stock,description',
      'Mug,100,150,1,"Two\r\nlines"',
      ',100,150,1,',
      'Cup,call us,150,1,',
      'Jug,1,299,1500,1,',
      'Pan,200,150,1,',
      'Pot,100,150,lots,',
      'Lid,0,150,1,',
      'Tray,12',
    ].join('\r\n'),
  );
  assert.deepEqual(essentials(report), [['Mug', 10_000, 15_000]]);
  assert.deepEqual(
    report.skipped.map(({ line, reason }) => `${line} ${reason}`),
    [
      '4 It has no title.',
      '5 price “call us” is not an amount in rupees.',
      '6 It has 6 cells, but there are 5 columns; a cell that holds the separator needs quotes.',
      '7 price ₹200.00 is above mrp ₹150.00.',
      '8 stock “lots” is not a whole number, zero or more.',
      '9 price “0” is zero.',
      '10 It has 2 cells, but there are 5 columns.',
    ],
  );
});

test('a stray quote never makes one product of two rows', async () => {
  const report = await read(
    'title,price\n"Big box,100\nTV 32",200\nPipe 2" wide,300',
  );
  assert.deepEqual(essentials(report), [['Pipe 2" wide', 30_000, undefined]]);
  assert.match(report.skipped[0].reason, /lines 2 to 3/);
});

test('a product is sold without an extra that cannot be read, and with only an MRP', async () => {
  const report = await read(
    'name,ratings,discount_price,actual_price\nFan,Get,,"₹2,100"',
  );
  assert.deepEqual(essentials(report), [['Fan', 210_000, 210_000]]);
  assert.match(report.notes[0].text, /ratings “Get” is not a rating/);
});

test('a map joins columns, and outranks the usual names', async () => {
  const content =
    'Brand,Model,Color,Price,Our rate\nTarang,T5,Blue,9999,8999\nTarang,Tarang T6,Red,12000,11000';
  const report = await read(content, {
    map: 'title=Brand+model, price=Our rate,mrp=Price',
  });
  assert.deepEqual(essentials(report), [
    ['Tarang T5', 899_900, 999_900],
    ['Tarang T6', 1_100_000, 1_200_000],
  ]);
  assert.deepEqual(
    report.columns.map(({ field }) => field),
    ['title', 'title', 'variant', 'mrp', 'price'],
  );
  assert.equal(report.products[0].brand, 'Tarang');
});

test('a file that cannot be read is refused with the cause', async () => {
  const refusals = [
    ['', /empty/],
    ['name,price\nMug,10\n"Cup,20\nJug,30', /Line 3 opens a quote/],
    [Buffer.from('name,price\nCafé mug,10', 'latin1'), /UTF-8/],
    [CLEAN, /column “Nmae”/, 'title=Nmae'],
    [CLEAN, /field “titel”/, 'titel=title'],
    [CLEAN, /field=Column/, 'title'],
    [CLEAN, /only one/, 'price=price+mrp'],
  ];
  for (const [content, message, map] of refusals) {
    await assert.rejects(read(content, { map }), { status: 400, message });
  }
});

test('a file with no title or no selling price says which, and gives no product', async () => {
  for (const [content, message] of [
    ['Brand,Model,Price\nTarang,T5,100', /title.*“Brand”, “Model”, “Price”/],
    ['name,cost,purchase price\nMug,40,40', /selling price/],
  ]) {
    const { products, missing } = await read(content);
    assert.deepEqual(products, []);
    assert.match(missing.text, message);
  }
});
