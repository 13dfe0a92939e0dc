/* eslint-disable no-bitwise -- The hash table's size is a power of two. */
import { UUID_LENGTH as WORDS, uuidAsIntegers, uuidFrom } from './integers.js';
import { withRoom } from './postings.js';

function write(words, place, integers) {
  for (let at = 0; at < WORDS; at++) {
    words[place * WORDS + at] = integers[at];
  }
  return words;
}

const emptySlots = least =>
  new Int32Array(2 ** Math.ceil(Math.log2(least))).fill(-1);

/**
 * The documents' UUIDs, with a hash table that finds the latest document of each by linear probing.
 * A Map of a million strings would take five times the memory.
 */
export class UuidColumn {
  #words;
  #slots;
  #sought = new Uint32Array(WORDS);

  constructor(room) {
    this.#words = new Uint32Array(room * WORDS);
    this.#slots = emptySlots(2 * room);
  }

  at(doc) {
    return uuidFrom(this.#words.subarray(doc * WORDS, (doc + 1) * WORDS));
  }

  compare(doc, otherDoc, otherWords = this.#words) {
    for (let at = 0; at < WORDS; at++) {
      const one = this.#words[doc * WORDS + at];
      const other = otherWords[otherDoc * WORDS + at];
      if (one !== other) {
        return one < other ? -1 : 1;
      }
    }
    return 0;
  }

  /** Gives -1 for a UUID that no document has had. */
  find(uuid) {
    return this.findIntegers(uuidAsIntegers(uuid));
  }

  findIntegers(integers) {
    return this.#slots[this.#slotFor(write(this.#sought, 0, integers), 0)];
  }

  /** Gives the document that had this UUID before, or -1. */
  replace(doc, integers) {
    this.#words = write(
      withRoom(this.#words, (doc + 1) * WORDS),
      doc,
      integers,
    );
    if (2 * doc > this.#slots.length) {
      const entered = this.#slots.filter(each => each >= 0);
      this.#slots = emptySlots(2 * doc);
      entered.forEach(each => this.#enter(each));
    }
    return this.#enter(doc);
  }

  #enter(doc) {
    const slot = this.#slotFor(this.#words, doc);
    const earlier = this.#slots[slot];
    this.#slots[slot] = doc;
    return earlier;
  }

  // A UUID ends in random bits, so they serve as its hash.
  #slotFor(words, place) {
    const slots = this.#slots;
    const mask = slots.length - 1;
    let slot = words[(place + 1) * WORDS - 1] & mask;
    while (slots[slot] >= 0 && this.compare(slots[slot], place, words) !== 0) {
      slot = (slot + 1) & mask;
    }
    return slot;
  }
}
