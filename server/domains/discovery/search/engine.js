import { codeOf } from './indexing/analyser.js';
import { Follower } from './indexing/follower.js';
import { Prices } from './indexing/offers.js';
import { createPageReader } from './results/pages.js';
import { searchIndex } from './search.js';
import { createSearchCounter } from './staff/searchCounts.js';
import { followSynonyms } from './staff/synonyms.js';
import { suggest } from './suggestions.js';
import { inTurns } from './turns.js';

const engines = new WeakMap();

/** The search engine of a process that serves requests. */
export const engineOf = ctx => engines.get(ctx);

/** Builds this process's index and keeps it current. Gives the function that stops it. */
export async function startEngine(ctx) {
  const follower = new Follower(ctx);
  const synonyms = await followSynonyms(ctx);
  await follower.start();
  const readPage = createPageReader(ctx.replica, follower);
  const counter = createSearchCounter(ctx);

  async function attempt(request, userId, shopper) {
    const { index } = follower;
    const prices = new Prices(index, ctx.clock.now(), shopper);
    const { revision } = index;
    const { docs, reply } = await inTurns(
      searchIndex(index, request, { prices, staffSynonyms: synonyms.byPhrase }),
    );
    const page = await readPage(index, docs, userId);
    const wasMispriced =
      page.shopper.spentDeals.length > 0 ||
      (page.shopper.isMember && prices.dependOnMembership);
    const wasStale =
      (page.isBehind || index.revision !== revision) && !follower.isBusy;
    return { page, reply, wasMispriced, wasStale };
  }

  async function currentIndex() {
    await follower.catchUpBriefly();
    return follower.index;
  }

  engines.set(ctx, {
    follower,
    synonyms,
    counter,
    currentIndex,

    /**
     * Gives the `reply`, and its `items` as JSON. It takes the index to be current and the shopper to
     * pay what anyone would, and searches again in the rare case that reading the page shows otherwise.
     */
    async search(request, userId) {
      let result = await attempt(request, userId);
      if (result.wasStale || result.wasMispriced) {
        await (result.page.isBehind && follower.catchUpBriefly());
        result = await attempt(request, userId, result.page.shopper);
      }
      return { items: result.page.items, reply: result.reply };
    },

    suggest: async request =>
      suggest(await currentIndex(), request, synonyms.byPhrase),

    /** The id of a product with this barcode, one in stock if there is one. */
    async findBarcode(barcode) {
      const index = await currentIndex();
      const docs = index.withCode('barcode', codeOf(barcode));
      const doc = docs.find(each => index.isInStock[each]) ?? docs[0];
      return doc === undefined ? null : index.ids.at(doc);
    },
  });

  return () => Promise.all([follower.stop(), counter.stop()]);
}
