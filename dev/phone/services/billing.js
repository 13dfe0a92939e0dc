import { api } from '../../../app/src/api/client';

// A phone has its own store account. Here each shopper's number stands for one.
const storeAccount = async () => ({ account: (await api.get('/me')).phone });

/** Billing, over the stand-in store: one plan, and every purchase succeeds. */
export const standInBilling = {
  getPlans: async () => (await api.get('/stand-ins/store/plans')).items,
  purchase: async () =>
    (await api.post('/stand-ins/store/receipts', await storeAccount())).receipt,
  restore: async () =>
    (await api.get('/stand-ins/store/receipts', await storeAccount())).items,
};
