import { mapInTurns } from '../turns.js';
import { analyseGroup } from './analyser.js';
import { countProducts, readGroupsOf, readOffersIn } from './catalogueReads.js';
import { setOffer } from './offers.js';
import { SearchIndex } from './searchIndex.js';
import { unpackSegment } from './segments.js';
import { segmentFor, segmentRanges } from './storedSegments.js';

const RANGES_READ_AHEAD = 3;

/** Brings the index in line with these products. Only those whose text is new are analysed. */
export async function applyOffers(ctx, index, offers) {
  const reworded = [];
  for (const offer of offers) {
    const doc = index.ids.find(offer.id);
    if (!offer.isOnSale) {
      index.remove(doc);
    } else if (index.isListed[doc] && index.textHash[doc] === offer.textHash) {
      setOffer(index, doc, offer);
    } else {
      reworded.push(offer.id);
    }
  }
  if (reworded.length > 0) {
    await mapInTurns(await readGroupsOf(ctx, reworded), products => {
      const first = index.size;
      index.addGroup(analyseGroup(products));
      products.forEach(({ offer }, at) => setOffer(index, first + at, offer));
    });
  }
}

/** Gives `read(item)` for each item in order, with the next few already under way. */
async function* readingAhead(items, read) {
  const underWay = [];
  try {
    for await (const item of items) {
      underWay.push(read(item));
      // It may fail before it is awaited.
      underWay.at(-1).catch(() => {});
      if (underWay.length > RANGES_READ_AHEAD) {
        yield underWay.shift();
      }
    }
    yield* underWay;
  } finally {
    await Promise.allSettled(underWay);
  }
}

/** Loads each stored segment, and then checks it against the products as they are. */
export async function buildIndex(ctx, signal) {
  const index = new SearchIndex(await countProducts(ctx));
  const parts = readingAhead(segmentRanges(ctx), async range => ({
    segment: await segmentFor(ctx, range),
    offers: await readOffersIn(ctx, range),
  }));
  for await (const { segment, offers } of parts) {
    signal.throwIfAborted();
    // A group that has changed may be in two segments, and must not be split between them.
    await mapInTurns(
      unpackSegment(segment),
      group => index.groupIds.find(group.id) < 0 && index.addGroup(group),
    );
    await applyOffers(ctx, index, offers);
  }
  for (let doc = 0; doc < index.size; doc++) {
    if (index.priceP[doc] === 0) {
      index.remove(doc);
    }
  }
  return index;
}
