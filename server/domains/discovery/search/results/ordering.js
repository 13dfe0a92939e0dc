import quickselect from 'quickselect';

// A hit is `{doc, key}`, and the highest key comes first. The product's id settles ties, so pages
// agree whichever process serves them.
const byKey =
  ({ ids }) =>
  (a, b) =>
    b.key - a.key || ids.compare(a.doc, b.doc);

/** Moves the first `count` hits to the front, with the last of them in its place. It sorts nothing. */
function bringForward(index, hits, count) {
  if (count > 0 && count < hits.length) {
    quickselect(hits, count - 1, 0, hits.length - 1, byKey(index));
  }
  return hits;
}

/** The documents from place `start` up to `end`, in order. */
export function sliceOf(index, hits, start, end) {
  const upToEnd = bringForward(index, hits, end).slice(0, end);
  return bringForward(index, upToEnd, start)
    .slice(start)
    .sort(byKey(index))
    .map(({ doc }) => doc);
}

/** Keeps the first `count` of the hits that it is offered. */
export class BestHits {
  #hits = [];
  #last = { doc: 0, key: -Infinity };

  constructor(index, count) {
    this.index = index;
    this.count = count;
  }

  offer(doc, key) {
    const last = this.#last;
    const isAhead =
      key > last.key ||
      (key === last.key && this.index.ids.compare(doc, last.doc) < 0);
    if (isAhead && this.#hits.push({ doc, key }) === 2 * this.count) {
      this.#hits = this.take();
      this.#last = this.#hits.at(-1);
    }
  }

  /** In no order. */
  take() {
    return bringForward(this.index, this.#hits, this.count).slice(
      0,
      this.count,
    );
  }
}

/** The `count` documents with the highest `keyOf(doc)`, in order. */
export function highestOf(index, docs, count, keyOf) {
  const best = new BestHits(index, count);
  docs.forEach(doc => best.offer(doc, keyOf(doc)));
  return sliceOf(index, best.take(), 0, count);
}
