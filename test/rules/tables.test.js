import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { csvLines, openTable } from '../../server/platform/tables/index.js';
import { workbookOf } from '../support/workbook.js';

const isColumnName = name => /^(sku|name|price|mrp|quantity)$/i.test(name);

async function read(chunks, options) {
  const table = await openTable(chunks, isColumnName, options);
  const records = await Readable.from(table.rows).toArray();
  return { ...table, records, rows: records.map(({ cells }) => cells) };
}
const readFile = (content, options) => read([Buffer.from(content)], options);

test('a workbook’s cells mean what the sheet shows', async () => {
  const cells = [
    [8901234567890, '8901234567890'],
    [0.1 + 0.2, '0.3'],
    [1.23456789012346e17, '1.23456789012346E+17'],
    ['Salt & <pepper>_x000D_', 'Salt & <pepper>\r'],
    [{ xml: '<c s="1"><v>0.18</v></c>' }, '18%'],
    [{ xml: '<c s="2"><v>46395</v></c>' }, '2027-01-08'],
    [{ xml: '<c s="3"><f>A1*1.18</f><v>117.882</v></c>' }, '117.88'],
    [{ xml: '<c t="e"><v>#REF!</v></c>' }, '#REF!'],
    [{ xml: '<c t="b"><v>0</v></c>' }, 'FALSE'],
  ];
  const { rows } = await readFile(
    workbookOf({ Items: [['SKU', 'Name'], ...cells.map(([cell]) => [cell])] }),
  );
  assert.deepEqual(
    rows,
    cells.map(([, text]) => [text, '']),
  );
});

test('the sheet with the data is read, or the one that is named', async () => {
  const sheet = name => [
    ['SKU', 'Name'],
    [1, name],
  ];
  const file = workbookOf({
    Notes: [['Fill in the next sheets']],
    Example: sheet('Made up'),
    Teas: sheet('Assam'),
    Coffees: sheet('Coorg'),
  });
  const first = await readFile(file);
  assert.deepEqual(
    [first.rows, first.otherSheets],
    [[['1', 'Assam']], ['Coffees']],
  );
  assert.equal(
    (await readFile(file, { sheet: 'coffees' })).rows[0][1],
    'Coorg',
  );
  await assert.rejects(readFile(file, { sheet: 'Milk' }), /no sheet “Milk”/);
});

test('a header of several rows gives each column one name', async () => {
  const { header, records } = await readFile(
    'Name,,\n,Opening,Closing\n,Quantity,Quantity,Price\nCable,4,9,80',
  );
  assert.deepEqual(header, [
    'Name',
    'Opening Quantity',
    'Closing Quantity',
    'Price',
  ]);
  assert.equal(records[0].line, 4);
  assert.deepEqual(
    (await readFile('SKU,Name,Price,\n,,MRP,Offer\n1,Mug,9,8')).header,
    ['SKU', 'Name', 'MRP', 'Offer'],
  );
});

test('a file of another kind is named, with what to do', async () => {
  for (const [content, message] of [
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /older Excel file.*\.xlsx/],
    ['<?xml version="1.0"?><rss>', /XML.*CSV/],
    ['<html><table>', /web page/],
    ['[{"sku": 1}]', /JSON/],
    [workbookOf({ Items: [['SKU']] }).subarray(0, 99), /damaged/],
  ]) {
    await assert.rejects(readFile(content), { status: 400, message });
  }
});

test('endless commas or blank lines are refused after a small part of them', async () => {
  for (const [filler, message] of [
    [',', /longer than 1 MB/],
    ['\n', /blank lines/],
  ]) {
    let sentBytes = 0;
    function* endless() {
      yield Buffer.from('sku,name\n');
      for (; ; sentBytes += 2 ** 16) {
        yield Buffer.alloc(2 ** 16, filler);
      }
    }
    await assert.rejects(read(endless()), message);
    assert.ok(sentBytes < 2 * 2 ** 20);
  }
});

test('a workbook that is huge inside is refused, whatever size it claims', async () => {
  const claiming = size => {
    const file = workbookOf({ Items: [['SKU'], ['x'.repeat(3 * 2 ** 20)]] });
    const sizeOfLastPart = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(
      size ?? file.readUInt32LE(sizeOfLastPart),
      sizeOfLastPart,
    );
    return readFile(file);
  };
  await assert.rejects(claiming(3e9), /unpacks to over/);
  await assert.rejects(claiming(100), /damaged/);
  await assert.rejects(claiming(), /rows is over 2 MB/);

  const farCell = address => ({
    xml: `<row r="1048576"><c r="${address}1048576"><v>1</v></c></row>`,
  });
  const sparse = address =>
    readFile(workbookOf({ Items: [['SKU', 'Name'], farCell(address)] }));
  assert.deepEqual((await sparse('B')).rows, [['', '1']]);
  await assert.rejects(sparse('XFD'), /1000 columns/);
});

test('written text is never a formula, and a number stays one', () =>
  assert.equal(
    csvLines([['=1+1', 'a;=b', '007', -5, null]]),
    `'=1+1,"a;=b",'007,-5,\n`,
  ));
