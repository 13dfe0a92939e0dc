/* eslint-disable no-bitwise -- A UUID is kept as four 32-bit words. */
import { NIL } from 'uuid';
import { withRoom } from './postings.js';

const WORDS = 4;
const DIGIT_PLACES = Uint8Array.from(NIL.matchAll(/0/g), ({ index }) => index);

// By character code. Buffer's own parser takes several times as long for so few bytes.
const HEX = Uint8Array.from({ length: 128 }, (_, code) =>
  parseInt(String.fromCharCode(code), 16),
);

function write(words, place, uuid) {
  for (let at = 0; at < WORDS; at++) {
    let word = 0;
    for (let digit = 8 * at; digit < 8 * at + 8; digit++) {
      word = (word << 4) | HEX[uuid.charCodeAt(DIGIT_PLACES[digit])];
    }
    words[place * WORDS + at] = word;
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
    const bytes = Buffer.allocUnsafe(4 * WORDS);
    for (let at = 0; at < WORDS; at++) {
      bytes.writeUInt32BE(this.#words[doc * WORDS + at], 4 * at);
    }
    return bytes
      .toString('hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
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
    return this.#slots[this.#slotFor(write(this.#sought, 0, uuid), 0)];
  }

  /** Gives the document that had this UUID before, or -1. */
  replace(doc, uuid) {
    this.#words = write(withRoom(this.#words, (doc + 1) * WORDS), doc, uuid);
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
