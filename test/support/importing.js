import { readFileSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import {
  exportCatalogue,
  importCatalogue,
} from '../../server/domains/catalogue/index.js';

export const merchantFile = name =>
  readFileSync(new URL(`../api/catalogue/files/${name}`, import.meta.url));

/** Imports into a shop, and shows the result as its export or as `shopper` sees it. */
export const importing = ({ ctx }, shopper) => ({
  load: (lines, options) =>
    importCatalogue(ctx, [Buffer.from(lines.join('\n'))], options),
  loadFile: (name, options) =>
    importCatalogue(ctx, [merchantFile(name)], options),
  async page(skuOrTitle) {
    const { id } = await ctx.db
      .one`select id from products where ${skuOrTitle} in (sku, title) order by id`;
    return shopper.get(`/products/${id}`);
  },
  async exported() {
    const stream = new PassThrough();
    const [csv] = await Promise.all([
      text(stream),
      exportCatalogue(ctx, stream),
    ]);
    return csv;
  },
});
