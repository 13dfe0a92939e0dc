import { randomUUID } from 'node:crypto';
import { addCoupon } from '../../harness/coupons.js';
import { addProducts } from '../../harness/products.js';
import { staffClient } from '../../harness/staff.js';
import { rupees } from '../../rules/money.js';
import { persistentShopper } from './persistentShopper.js';
import { MAX_RISE_P } from './repricing.js';

export const OPENING_WALLET_P = rupees(1_000);
const PRODUCTS = 12;
// A push moves no money, and sending one for every notice would slow the run.
const SHOPPERS_PER_PUSH_DEVICE = 16;

/** Products and coupons, some of them scarce, and a record of all that shoppers were told. */
export async function openMarket(potli, { payments, pickUrl }) {
  const few = Math.ceil(payments / 40);
  const wanted = Array.from({ length: PRODUCTS }, (_, index) => {
    const priceP = 1_001 + 733 * index;
    return {
      sku: randomUUID(),
      priceP,
      mrpP: priceP + MAX_RISE_P,
      gstRateBp: index % 2 ? 500 : 1800,
      stock: index % 3 === 0 ? few : payments * 3,
    };
  });
  const products = (await addProducts(potli, wanted)).map(({ id }, index) => ({
    id,
    ...wanted[index],
  }));
  let signedUp = 0;
  const market = {
    bank: potli.bank,
    pickUrl,
    products,
    coupons: {
      scarce: await addCoupon(potli, { amountP: 333, maxUses: few }),
      plentiful: await addCoupon(potli, { percent: 7, maxUses: payments * 3 }),
    },
    adminToken: (await staffClient(potli, 'admin')).token,
    staff: persistentShopper(
      { accessToken: (await staffClient(potli)).token },
      pickUrl,
    ),
    shoppers: [],
    lateAnswers: [],
    paymentIds: new Set(),
    /** Order id → `made`, `placed`, `shipped` or `cancelled`. */
    orders: new Map(),
    partCancelled: new Set(),
    imports: 0,
    riseP: 0,
    sawHalfAnImport: false,
    async giveLateAnswers() {
      for (const answer of market.lateAnswers.splice(0)) {
        await answer();
      }
    },
    async newShopper() {
      const account = await potli.controls.post('/shoppers', {
        walletP: OPENING_WALLET_P,
        push: signedUp++ % SHOPPERS_PER_PUSH_DEVICE === 0,
      });
      const shopper = persistentShopper(account, pickUrl);
      market.shoppers.push(shopper);
      return shopper;
    },
  };
  return market;
}
