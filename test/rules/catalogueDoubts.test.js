import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue as read } from '../support/catalogueFiles.js';

/** Each has a file, its doubt, an answer, and what the first product then is. */
const DOUBTS = {
  'prices that look like paise': [
    `name,price\n${'Onion,2500\n'.repeat(30)}`,
    /end in 00.*--paise/,
    { paise: true },
    { priceP: 2500 },
  ],
  'two selling prices': [
    'Name,MRP,Price,Selling Price\nMug,200,120,150',
    /“Selling Price” was read.*“Price” could equally be/,
    { map: 'price=Price' },
    { priceP: 12_000, mrpP: 20_000 },
  ],
  'a sale price above the price, which may be the cost': [
    'Name,Price,Sale Price\nMug,90,150',
    /could equally be/,
    { map: 'price=Sale Price' },
    { priceP: 15_000 },
  ],
  'an unknown column of figures just below the MRP': [
    'Name,MRP,Hamara\nMug,200,150',
    /“Hamara” could equally be/,
    { map: 'price=Hamara' },
    { priceP: 15_000 },
  ],
  'a discount that the price may already allow for': [
    'Name,Price,Discount\nMug,200,10',
    /“Discount” was not taken off/,
    { map: 'discount=Discount' },
    { priceP: 18_000 },
  ],
  'a price named as without tax': [
    'Name;Price tax excluded;GST\nMug;100;18',
    /leave out tax.*--add-tax/,
    { addTax: true },
    { priceP: 11_800 },
  ],
  'a row marked as without tax': [
    'Item name*,Sale price,Tax Rate,Inclusive Of Tax\nMug,100,GST@5%,N\nCup,50,,N',
    /leave out tax.*See line 2\./,
    { addTax: true },
    { priceP: 10_500 },
  ],
  'a price to which another column adds the tax': [
    'Item,Rate,GST %,Total\nFan,1000,18,1180\nBulb,100,5,105',
    /leave out tax/,
    { addTax: true },
    { priceP: 118_000 },
  ],
  'an unknown price below the retail price, which may be the cost': [
    'Name,Mandi Price,Retail Price\nOnion,18,30',
    /“Retail Price” could equally be/,
    { map: 'price=Retail Price' },
    { priceP: 3000 },
  ],
  'a price for more than one': [
    'Name,Price per dozen\nEggs,84',
    /its name says otherwise/,
    { map: 'price=Price per dozen' },
    { priceP: 8400 },
  ],
  'a column for each size': [
    'Style Name,MRP,S,M,L,Total Qty\nPolo,799,2,3,1,6',
    /“S”, “M”, “L” look like sizes/,
    { map: 'ignore=S+M+L' },
    { stock: 6 },
  ],
  'a status that is known only in part': [
    'Name,Price,Status\nMug,99,Running\nCup,49,Running\nJug,79,Inactive',
    /“Running” is no known status.*“Inactive” would be on sale/,
    { map: 'status=Status' },
    { title: 'Jug', status: 'withdrawn' },
  ],
  'stock in cartons': [
    'Name,Price,Stock (cartons)\nSoap,240,3',
    /whole cartons/,
    { map: 'stock=Stock (cartons)' },
    { stock: 3 },
  ],
  'stock in kilograms': [
    'Name,Price,Stock (Kg)\nAlmonds,240,12',
    /kilograms/,
    { map: 'stock=Stock (Kg)' },
    { stock: 12 },
  ],
  'an opening stock that has since moved': [
    'Item,Price,Opening Qty,Qty (IN),Qty (OUT),Net Qty\nPlate,320,10,20,12,18',
    /“Opening Qty” was read as the stock, but goods have since come or gone/,
    { map: 'stock=Net Qty' },
    { stock: 18 },
  ],
  'a price for the kilogram of goods sold in packs': [
    'Item,Rate/Kg,Pack Size\nAlmonds,900,250 g',
    /“Rate\/Kg”.*its name says otherwise/,
    { map: 'price=Rate/Kg' },
    { priceP: 90_000 },
  ],
  'a column that says that the price is for a dozen': [
    'Item,Rate,Per\nHanky,240,Dozen',
    /“Per” says otherwise/,
    { map: 'price=Rate' },
    { priceP: 24_000 },
  ],
  'an Offer that may be per cent off': [
    'Product,MRP,Offer\nFace Wash,200,20',
    /may be per cent off/,
    { map: 'discount=Offer' },
    { priceP: 16_000 },
  ],
  'a footnote that tax is extra': [
    'Item,Rate,GST\nSwitch,100,18\nNote: GST will be charged extra',
    /leave out tax.*See line 3\./,
    { addTax: true },
    { priceP: 11_800 },
  ],
  'a title that says tax is extra': [
    'Sharma Electricals\nPrice list,GST extra\nItem,Rate,GST\nSwitch,100,18',
    /leave out tax.*See line 2\./,
    { addTax: true },
    { priceP: 11_800 },
  ],
  'two counts of the stock': [
    'SKU,Title,Price,Shop stock,Godown stock\nM,Mug,99,4,30',
    /was read as the stock.*could equally be/,
    { map: 'stock=Shop stock+Godown stock' },
    { stock: 34 },
  ],
  'a Quantity that may be pack sizes': [
    'Name,Price,Quantity\nPeanuts,180,500\nCashews,320,250',
    /could be the stock/,
    { map: 'stock=Quantity' },
    { stock: 500 },
  ],
};

for (const [name, [content, doubt, answer, expected]] of Object.entries(
  DOUBTS,
)) {
  test(`a file with ${name} is in doubt until that is answered`, async () => {
    const { doubts } = await read(content);
    assert.equal(doubts.length, 1);
    assert.match(`${doubts[0].text} ${doubts[0].advice}`, doubt);
    const answered = await read(content, answer);
    const [product] = answered.products;
    assert.deepEqual(
      [answered.doubts, product],
      [[], { ...product, ...expected }],
    );
  });
}

test('cost, benchmark, opening, minimum and empty columns raise no doubt', async () => {
  const { products, doubts } = await read(
    'Name,Price,Cost Price,Benchmark Price,Min Price,Web Price,Opening Stock,Stock,Minimum Stock,New Stock\nMug,99,40,120,80,,50,7,5,',
  );
  assert.deepEqual(
    [products[0].priceP, products[0].stock, doubts],
    [9900, 7, []],
  );
});

test('Quantity is the pack size or the stock where its values tell', async () => {
  const firstOf = async quantity => {
    const { products, doubts } = await read(
      `name,price,quantity\nRice,90,${quantity}`,
    );
    return [products[0].options, products[0].stock, doubts];
  };
  assert.deepEqual(await firstOf('1 kg'), [
    { Quantity: '1 kg' },
    undefined,
    [],
  ]);
  assert.deepEqual(await firstOf('12'), [undefined, 12, []]);
});

test('a sale’s date is read only where the file tells its day from its month', async () => {
  const saleOf = dates =>
    read(`name,price,sale price,sale starts,sale ends\nMug,90,70,${dates}`);
  for (const dates of [
    '2027-01-03,2027-02-14',
    '03/01/2027,14/02/2027',
    '1/3/27,2/14/27',
    '3-Jan-27,"Feb 14, 2027"',
  ]) {
    const [{ priceP, upcomingPrices }] = (await saleOf(dates)).products;
    assert.deepEqual(
      [priceP, upcomingPrices],
      [7000, [{ at: new Date('2027-02-15T00:00+05:30'), priceP: 9000 }]],
      dates,
    );
  }
  const { skipped } = await saleOf('03/01/2027,04/02/2027');
  assert.match(skipped[0].reason, /could be 2027-01-03 or 2027-03-01/);
});

test('stock by weight is a doubt, and a change to the stock is never a count', async () => {
  const loose = await read('Name,Price,Stock\nRice,60,120.5 KGS');
  assert.equal(loose.products[0].stock, 120);
  assert.match(loose.doubts[0].text, /in kilograms/);
  const change = await read('SKU,Stock Adjustment\nA1,-2');
  assert.deepEqual(change.products, []);
  assert.match(change.missing.text, /a change to the stock and not a count/);
});

test('a dated sale with no usual price is noted if it ends at the MRP, and else skipped', async () => {
  const { notes, skipped } = await read(
    'Name,Price,Special Price,Special Price To Date,MRP\nLamp,,700,2027-02-20,1000\nFan,,900,2027-02-20,',
  );
  assert.deepEqual(notes, [
    { line: 2, text: 'Price is empty, so outside its sale it sells at MRP.' },
  ]);
  assert.match(skipped[0].reason, /no usual price/);
});
