import { fetchMe } from '../../../app/src/api/account';
import { api } from '../../../app/src/api/client';

// A phone has its own store account. Here each shopper's number stands for one.
const storeAccount = async () => ({ account: (await fetchMe()).phone });

const tellStore = async (path, details) =>
  api.post(`/stand-ins/store/${path}`, {
    ...(await storeAccount()),
    ...details,
  });

async function receiptsOf(isWanted) {
  const { items } = await api.get(
    '/stand-ins/store/receipts',
    await storeAccount(),
  );
  return items.filter(isWanted).map(({ receipt }) => receipt);
}

/** Billing, over the stand-in store, which acts as Play does. It has one plan, and every purchase succeeds. */
export const standInBilling = {
  getPlans: async () => (await api.get('/stand-ins/store/plans')).items,
  purchase: async () => (await tellStore('receipts', { onPlay: true })).receipt,
  restore: () => receiptsOf(() => true),
  acknowledge: receipt => tellStore('acknowledgements', { receipt }),
  getUnacknowledged: () => receiptsOf(sale => !sale.isAcknowledged),
};
