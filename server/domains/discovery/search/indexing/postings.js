/* eslint-disable no-bitwise -- A posting is one integer: a document's number, then four bits for a role. */

/** What a term can be to a product. Where it is several of these, the first counts. */
export const ROLES = [
  'type',
  'widerType',
  'headNoun',
  'possibleType',
  'negated',
  'brand',
  'name',
  'attribute',
  'category',
  'detail',
  'partOfBrand',
  'purpose',
  'mixedCategory',
  'description',
];

export const ROLE = Object.fromEntries(ROLES.map((name, role) => [name, role]));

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

/**
 * The documents that have a term, in order. Removed ones are dropped when the list is next read, into
 * a new array, since a search that is paused may still be reading the old one.
 */
export class PostingList extends IntegerList {
  removalsSeen = 0;

  read({ isListed, removals }) {
    const postings = this.items.subarray(0, this.length);
    const isKept = entry => isListed[docOf(entry)] === 1;
    const isCurrent = this.removalsSeen === removals || postings.every(isKept);
    this.removalsSeen = removals;
    if (isCurrent) {
      return postings;
    }
    this.items = postings.filter(isKept);
    this.length = this.items.length;
    return this.items;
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
