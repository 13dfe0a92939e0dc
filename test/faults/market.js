import { addProducts } from '../../harness/products.js';
import { staffClient } from '../../harness/staff.js';
import { rupees } from '../../rules/money.js';
import { persistentShopper } from './persistentShopper.js';

export const OPENING_WALLET_P = rupees(1_000);
const PRODUCTS = 12;

/** Products, a third of them scarce, and a record of all that shoppers were told. */
export async function openMarket(potli, { payments, pickUrl }) {
  const products = await addProducts(
    potli,
    Array.from({ length: PRODUCTS }, (_, index) => ({
      priceP: 1_001 + 733 * index,
      stock: index % 3 === 0 ? Math.ceil(payments / 40) : payments * 3,
    })),
  );
  const market = {
    bank: potli.bank,
    products,
    staff: persistentShopper(
      { accessToken: (await staffClient(potli)).token },
      pickUrl,
    ),
    shoppers: [],
    lateAnswers: [],
    paymentIds: new Set(),
    /** Order id → `made`, `placed`, `shipped` or `cancelled`. */
    orders: new Map(),
    async giveLateAnswers() {
      for (const answer of market.lateAnswers.splice(0)) {
        await answer();
      }
    },
    async newShopper() {
      const account = await potli.controls.post('/shoppers', {
        walletP: OPENING_WALLET_P,
      });
      const shopper = persistentShopper(account, pickUrl);
      market.shoppers.push(shopper);
      return shopper;
    },
  };
  return market;
}
