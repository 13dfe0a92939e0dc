import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { openConsole, staffClient } from '../../harness/staff.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { importing } from '../support/importing.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const shop = importing(potli, await potli.shopper());

const open = path => openConsole(potli, browser, { path, role: 'admin' });

const assertAccessible = async ({ page }) =>
  assert.deepEqual(await axeFindings(page), []);

test('a file is previewed, its doubt answered, and its report kept', async () => {
  const desk = await open('/products/import');
  const { page } = desk;
  const buffer = Buffer.from(
    'sku,Naam,Shop price,Web price\nD-1,Brass Diya,249,229\nD-2,Clay Diya,free,free\n',
  );
  await page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'diyas.csv', mimeType: 'text/csv', buffer });
  await desk.press('Preview');
  await desk.fill('Read Naam as', 'title');
  await page.getByRole('table', { name: 'New products' }).waitFor();
  await desk.see('could equally be');
  await assertAccessible(desk);
  await desk.fill('Read Shop price as', 'price');
  await desk.fill('Stock for new products that give none', '1,200');
  await page.keyboard.press('Enter');
  await desk.press('Import');
  await desk.see('Import of diyas.csv');

  await desk.go('/products/import');
  await desk.follow('diyas.csv');
  await desk.see('“free” is not an amount in rupees');
  await assertAccessible(desk);

  await desk.follow('Catalogue');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    desk.press('Export'),
  ]);
  assert.match(
    await readText(await download.createReadStream()),
    /^D-1,Brass Diya,.*249\.00,1200,/m,
  );
});

test('a product is added with variants, edited, withdrawn, filed and its category renamed', async () => {
  const desk = await open('/products/new');
  const { page } = desk;
  async function fillVariant(number, fields) {
    const row = page.getByRole('group', { name: `Variant ${number}` });
    for (const [label, text] of Object.entries(fields)) {
      await row.getByLabel(label).fill(text);
    }
  }
  await desk.fill('Title', 'Khadi kurta');
  await desk.fill('Its variants differ by', 'Size');
  await fillVariant(1, { SKU: 'KK-S', Size: 'S', Price: '899', Stock: '400' });
  await desk.press('Add a variant');
  await fillVariant(2, { SKU: 'KK-S', Size: 'M' });
  await desk.press('Add product');
  await desk.see('Each variant needs a SKU of its own.');
  await assertAccessible(desk);
  await fillVariant(2, { SKU: 'KK-M' });
  await desk.press('Add product');

  await desk.press('Change stock');
  const colleague = await staffClient(potli, 'admin');
  const { id } = await shop.page('KK-S');
  await colleague.post(`/products/${id}/stock`, {
    change: 50,
    clientRequestId: 'first',
  });
  await desk.fill('Units on hand', '450');
  await desk.press('Save stock');
  await desk.see('A colleague or an import has changed this product');
  await desk.press('Cancel');

  await desk.act('Edit details', { Brand: 'Bunkari' });
  await desk.act('Edit attributes', { 'Other attributes': 'fabric: khadi' });
  await desk.act('Edit tax and declarations', { 'Country of origin': 'India' });
  await desk.act('Withdraw');
  await assertAccessible(desk);

  await desk.go('/products');
  await page.getByLabel('Select KK-M').check();
  await assertAccessible(desk);
  await desk.act('Change these', { Category: 'stores', 'GST rate': '500' });
  await desk.follow('Categories');
  await desk.act('Rename: stores', { Name: 'Kurtas', 'Name in Hindi': 'कुर्ते' });
  await desk.see('कुर्ते');
  await assertAccessible(desk);

  const kurta = await shop.page('KK-S');
  assert.deepEqual(kurta, {
    ...kurta,
    brand: 'Bunkari',
    category: 'Kurtas',
    status: 'withdrawn',
    gstRateBp: 500,
    attributes: { Fabric: 'Khadi', Size: 'S' },
    declarations: { origin: 'India' },
  });
});
