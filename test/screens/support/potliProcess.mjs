import { startPotli } from '../../../harness/potli.js';
import { addProducts } from '../../../harness/products.js';

// Jest cannot load the server's modules, so the server runs in this process of its own.
const potli = await startPotli();
process.on('disconnect', () => potli.close().then(() => process.exit()));
const [product] = await addProducts(potli, [{ priceP: 60_000, stock: 9999 }]);
process.send({ urls: potli.urls, productId: product.id });
