import { LRUCache } from 'lru-cache';

const offersByBank = new LRUCache({
  max: 8,
  ttl: 10 * 60 * 1000,
  allowStaleOnFetchRejection: true,
  async fetchMethod(bank) {
    const [banks, emiRates] = await Promise.all([
      bank.listBanks(),
      bank.listEmiRates(),
    ]);
    return { banks, emiRates };
  },
});

/** The list of banks and the EMI rates, which seldom change. */
export const getBankOffers = ctx => offersByBank.fetch(ctx.providers.bank);
