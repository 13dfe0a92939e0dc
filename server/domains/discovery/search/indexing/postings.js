/* eslint-disable no-bitwise -- A posting is one integer: a document's number, then four bits for a role. */

export const posting = (doc, role) => (doc << 4) | role;
export const docOf = entry => entry >> 4;
export const roleOf = entry => entry & 15;

export const NO_POSTINGS = new Int32Array(0);

/** A typed array with room for at least `length` items. */
export function withRoom(items, length) {
  if (length <= items.length) {
    return items;
  }
  const larger = new items.constructor(Math.ceil(length * 1.5));
  larger.set(items);
  return larger;
}

export class IntegerList {
  length = 0;

  constructor(room = NO_POSTINGS) {
    this.items = room;
  }

  push(item) {
    if (this.length === this.items.length) {
      this.items = withRoom(this.items, this.length + 2);
    }
    this.items[this.length++] = item;
  }
}

const NO_BYTES = new Uint8Array(0);
const LONGEST_ENTRY = 5;

/**
 * The documents that have a term, in order. Each is kept as its distance from the one before, seven
 * bits to a byte, which takes a third of the room.
 */
export class PostingList {
  length = 0;
  #bytes = NO_BYTES;
  #used = 0;
  #lastDoc = 0;

  push(doc, role) {
    if (this.#used + LONGEST_ENTRY > this.#bytes.length) {
      this.#bytes = withRoom(this.#bytes, this.#used + LONGEST_ENTRY);
    }
    let rest = posting(doc - this.#lastDoc, role);
    for (; rest > 127; rest >>= 7) {
      this.#bytes[this.#used++] = rest | 128;
    }
    this.#bytes[this.#used++] = rest;
    this.#lastDoc = doc;
    this.length++;
  }

  /** The postings of the documents that the index still lists. */
  read(index) {
    return index.remember(this, () => this.#unpack(index.isListed));
  }

  #unpack(isListed) {
    const bytes = this.#bytes;
    const postings = new Int32Array(this.length);
    let kept = 0;
    for (let at = 0, doc = 0; at < this.#used;) {
      let entry = bytes[at] & 127;
      for (let shift = 7; bytes[at++] > 127; shift += 7) {
        entry |= (bytes[at] & 127) << shift;
      }
      doc += docOf(entry);
      postings[kept] = posting(doc, roleOf(entry));
      kept += isListed[doc];
    }
    return kept < this.length ? postings.subarray(0, kept) : postings;
  }
}

/** The first place, from `start` on, of `doc` or a later document. It gallops, then bisects. */
export function seek(postings, start, doc) {
  const wanted = posting(doc, 0);
  let low = start;
  let high = start;
  for (
    let step = 1;
    high < postings.length && postings[high] < wanted;
    step *= 2
  ) {
    low = high + 1;
    high += step;
  }
  high = Math.min(high, postings.length);
  while (low < high) {
    const middle = (low + high) >> 1;
    if (postings[middle] < wanted) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function merge(one, other) {
  const merged = new Int32Array(one.length + other.length);
  let [length, a, b] = [0, 0, 0];
  while (a < one.length || b < other.length) {
    const isFromOne =
      b === other.length || (a < one.length && one[a] < other[b]);
    const next = isFromOne ? one[a++] : other[b++];
    if (length === 0 || docOf(next) !== docOf(merged[length - 1])) {
      merged[length++] = next;
    }
  }
  return merged.subarray(0, length);
}

/** The documents that are in any of the lists, each with its best role. */
export function union(lists) {
  const filled = lists.filter(list => list.length > 0);
  return filled.length > 0
    ? filled.sort((a, b) => a.length - b.length).reduce(merge)
    : NO_POSTINGS;
}

/** The postings of `one` whose documents are in `other` too, up to `limit`. */
export function intersection(one, other, limit = Infinity) {
  const shared = new IntegerList();
  let [a, b] = [0, 0];
  while (a < one.length && b < other.length && shared.length < limit) {
    if (docOf(one[a]) === docOf(other[b])) {
      shared.push(one[a++]);
    } else if (one[a] < other[b]) {
      a = seek(one, a, docOf(other[b]));
    } else {
      b = seek(other, b, docOf(one[a]));
    }
  }
  return shared.items.subarray(0, shared.length);
}
