/**
 * Keeps the `count` best of the hits that it is offered, in a heap with the worst on top. A hit is
 * `{doc, key}`, and the highest key is best. The product's id settles ties, so pages agree whichever
 * process serves them.
 */
export class BestHits {
  hits = [];

  constructor({ ids }, count) {
    this.ids = ids;
    this.count = count;
  }

  offer(doc, key) {
    if (this.hits.length < this.count) {
      this.#add({ doc, key });
    } else if (this.#beats(doc, key, this.hits[0])) {
      this.#replaceWorst({ doc, key });
    }
  }

  /** Takes out the documents from place `start` on, and gives them in order. */
  takeFrom(start) {
    const docs = [];
    while (this.hits.length > start) {
      docs.push(this.hits[0].doc);
      const last = this.hits.pop();
      if (this.hits.length > 0) {
        this.#replaceWorst(last);
      }
    }
    return docs.reverse();
  }

  #beats(doc, key, other) {
    return (
      key > other.key ||
      (key === other.key && this.ids.compare(doc, other.doc) < 0)
    );
  }

  #add(hit) {
    const { hits } = this;
    let at = hits.length;
    while (at > 0) {
      const parent = Math.floor((at - 1) / 2);
      if (this.#beats(hit.doc, hit.key, hits[parent])) {
        break;
      }
      hits[at] = hits[parent];
      at = parent;
    }
    hits[at] = hit;
  }

  #replaceWorst(hit) {
    const { hits } = this;
    let at = 0;
    for (let child = 1; child < hits.length; child = 2 * at + 1) {
      const { doc, key } = hits[child];
      if (child + 1 < hits.length && this.#beats(doc, key, hits[child + 1])) {
        child++;
      }
      if (!this.#beats(hit.doc, hit.key, hits[child])) {
        break;
      }
      hits[at] = hits[child];
      at = child;
    }
    hits[at] = hit;
  }
}

/** The `count` documents with the highest `keyOf(doc)`, in order. */
export function highestOf(index, docs, count, keyOf) {
  const best = new BestHits(index, count);
  docs.forEach(doc => best.offer(doc, keyOf(doc)));
  return best.takeFrom(0);
}
