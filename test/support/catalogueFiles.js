import { Readable } from 'node:stream';
import { createFindings } from '../../server/domains/catalogue/import/findings.js';
import {
  openCatalogueFile,
  readProducts,
} from '../../server/domains/catalogue/import/readFile.js';

const NOW = new Date('2027-01-08T06:30:00Z');

/** Reads a file with no database, a byte at a time, so that every character and line end is split somewhere. */
export async function readCatalogue(content, choices = {}) {
  const findings = createFindings(100);
  const options = { now: NOW, ...choices };
  const bytes = [...Buffer.from(content)].map(byte => Buffer.of(byte));
  const table = await openCatalogueFile(bytes, options);
  const { plan, products } = readProducts(table, options, findings);
  return {
    products: await Readable.from(products).toArray(),
    columns: plan.describe(),
    missing: plan.missing,
    ...findings.summary(),
  };
}
