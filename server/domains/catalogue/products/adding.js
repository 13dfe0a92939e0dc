import { badField, conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { lockCatalogue } from './changeLog.js';
import { checkOptionsDiffer } from './options.js';
import { checkPrices } from './prices.js';
import { mergeStaged, stageProducts } from './save.js';

function checkSkusDiffer(skus) {
  if (new Set(skus.map(sku => sku.toLowerCase())).size < skus.length) {
    throw badField(
      'variants',
      'variantsAlike',
      'Each variant needs a SKU of its own.',
    );
  }
}

/** Adds an item as its `variants`, and gives the first one's id. Call it in a transaction. */
export async function addProduct(ctx, { variants, ...item }) {
  const { db } = ctx;
  const group = newId();
  const products = variants.map(variant => ({ ...item, ...variant, group }));
  products.forEach(checkPrices);
  const skus = variants.map(({ sku }) => sku);
  checkSkusDiffer(skus);
  checkOptionsDiffer('variants', variants);

  await lockCatalogue(ctx);
  const taken = await db.one`
    select sku from products
    where lower(sku) collate "C" = any(array(select lower(unnest(${skus}::text[])))) limit 1`;
  if (taken) {
    throw conflict('skuTaken', `Another product has the SKU ${taken.sku}.`);
  }
  await stageProducts(ctx, products);
  await mergeStaged(ctx);
  return (await db.one`select id from products where sku = ${skus[0]}`).id;
}
