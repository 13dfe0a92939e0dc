import { eachInTurns } from '../turns.js';
import { countProducts, idRanges, readOffersIn } from './catalogueReads.js';
import { analyseGroups, BATCH_ROWS, storedDocuments } from './documents.js';
import { setOffer } from './offers.js';
import { SearchIndex } from './searchIndex.js';

// The database takes longer over a range than this process does.
const READERS = 3;

/** Brings the index in line with these products. Only those whose text is new are analysed. */
export async function applyOffers(ctx, index, offers) {
  const reworded = [];
  for (const offer of offers) {
    const doc = index.ids.find(offer.id);
    if (!offer.isOnSale) {
      index.remove(doc);
    } else if (
      doc >= 0 &&
      index.isListed[doc] &&
      index.textHash[doc] === offer.textHash
    ) {
      setOffer(index, doc, offer);
    } else {
      reworded.push(offer.groupId);
    }
  }
  await eachInTurns(
    await analyseGroups(ctx, reworded),
    ({ groupId, products, variants }) => {
      const first = index.size;
      index.addGroup(groupId, variants);
      products.forEach((product, at) => setOffer(index, first + at, product));
    },
  );
}

/** Loads the stored documents, then checks them against every product. */
export async function buildIndex(ctx, signal) {
  const index = new SearchIndex(await countProducts(ctx));
  for await (const documents of storedDocuments(ctx)) {
    signal.throwIfAborted();
    await eachInTurns(documents, ({ groupId, variants }) =>
      index.addGroup(groupId, JSON.parse(variants) ?? []),
    );
  }
  const ranges = idRanges(ctx, BATCH_ROWS);
  async function checkRanges() {
    for await (const range of ranges) {
      signal.throwIfAborted();
      await applyOffers(ctx, index, await readOffersIn(ctx, range));
    }
  }
  const readers = Array.from({ length: READERS }, checkRanges);
  await Promise.allSettled(readers);
  await Promise.all(readers);
  for (let doc = 0; doc < index.size; doc++) {
    if (index.priceP[doc] === 0) {
      index.remove(doc);
    }
  }
  return index;
}
