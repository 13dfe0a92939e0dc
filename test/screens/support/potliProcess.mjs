import { startDemo } from '../../../dev/demo.js';
import { startPotli } from '../../../harness/potli.js';
import { addProducts } from '../../../harness/products.js';
import { addDays, istDay } from '../../../rules/time.js';

// Jest cannot load the server's modules, so the server runs in this process of its own.
const { settings, adapters } = JSON.parse(process.argv[2] ?? '{}');
const potli = await startPotli({
  settings,
  // Far from midnight, and not behind the app, whose clock is the real one.
  startsAt: `${addDays(istDay(new Date()), 1)}T14:00+05:30`,
  launch: options => startDemo({ ...options, adapters }),
});
process.on('disconnect', () => potli.close().then(() => process.exit()));
const [product] = await addProducts(potli, [{ priceP: 60_000, stock: 9999 }]);
process.send({ urls: potli.urls, productId: product.id });
