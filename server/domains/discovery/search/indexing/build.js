import { eachInTurns, inTurns } from '../turns.js';
import {
  countProducts,
  readGroupsOf,
  readOffers,
  readOffersIn,
} from './catalogueReads.js';
import { uuidFrom } from './integers.js';
import { setOffer } from './offers.js';
import { SearchIndex } from './searchIndex.js';
import { segmentOf, unpackSegment } from './segments.js';
import { segmentFor, segmentRanges } from './storedSegments.js';

const RANGES_READ_AHEAD = 3;

/** A group that has changed may be in two segments, and must not be split between them. */
function addStored(index, segment) {
  const { groups, dictionary } = unpackSegment(index, segment);
  return eachInTurns(groups, group => {
    if (index.groupIds.findIntegers(group.id) < 0) {
      index.addGroup(group, dictionary);
    }
  });
}

/** Analyses the groups that these products are in, and adds each together with its offers. */
async function addAnew(ctx, index, ids) {
  const texts = await readGroupsOf(ctx, ids);
  const offers = await readOffers(
    ctx,
    texts.flat().map(({ id }) => id),
  );
  const offersById = new Map(offers.map(offer => [uuidFrom(offer.id), offer]));
  const segment = await inTurns(segmentOf(texts));
  const { groups, dictionary } = unpackSegment(index, segment);
  await eachInTurns(groups.keys(), place => {
    const first = index.size;
    index.addGroup(groups[place], dictionary);
    texts[place].forEach(({ id }, at) =>
      setOffer(index, first + at, offersById.get(id)),
    );
  });
}

/** Brings the index in line with these products. Only those whose text is new are analysed. */
export async function applyOffers(ctx, index, offers) {
  const reworded = [];
  for (const offer of offers) {
    const doc = index.ids.findIntegers(offer.id);
    if (!offer.isOnSale) {
      index.remove(doc);
    } else if (index.isListed[doc] && index.textHash[doc] === offer.textHash) {
      setOffer(index, doc, offer);
    } else {
      reworded.push(uuidFrom(offer.id));
    }
  }
  if (reworded.length > 0) {
    await addAnew(ctx, index, reworded);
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
    await addStored(index, segment);
    await applyOffers(ctx, index, offers);
  }
  for (let doc = 0; doc < index.size; doc++) {
    if (index.priceP[doc] === 0) {
      index.remove(doc);
    }
  }
  return index;
}
