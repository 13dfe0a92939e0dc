import {
  array,
  boolean,
  count,
  object,
  paise,
  string,
  time,
} from '../../platform/schemas.js';
import { address, exactly, expectShape, nothing } from '../expectations.js';

const subscription = id =>
  object({
    id,
    planId: string,
    priceP: paise,
    expiresAt: time,
    willRenew: boolean,
    manageUrl: address,
    charges: array(object({ id: string, amountP: count })),
  });

export default [
  {
    title: 'refuses a made-up receipt',
    run: async store =>
      expectShape(await store.checkReceipt({ receipt: 'made-up' }), nothing),
  },
  {
    title: 'reads your receipt, and finds its subscription again by id',
    needs: ['receipt'],
    async run(store, { receipt }) {
      const { id } = expectShape(
        await store.checkReceipt({ receipt }),
        subscription(string),
      );
      expectShape(
        await store.getSubscription({ id }),
        subscription(exactly(id)),
      );
    },
  },
];
