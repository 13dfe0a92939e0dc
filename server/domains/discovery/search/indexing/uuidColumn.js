import { withRoom } from './postings.js';

const BYTES = 16;

// By character code. Buffer's own parser takes several times as long for so few bytes.
const HEX = Uint8Array.from({ length: 128 }, (_, code) =>
  parseInt(String.fromCharCode(code), 16),
);

/** A UUID for each document, as bytes. A million strings would take five times the memory. */
export class UuidColumn {
  bytes = Buffer.alloc(0);

  set(doc, uuid) {
    if ((doc + 1) * BYTES > this.bytes.length) {
      this.bytes = Buffer.from(
        withRoom(new Uint8Array(this.bytes.buffer), (doc + 1) * BYTES).buffer,
      );
    }
    for (let byte = doc * BYTES, at = 0; at < uuid.length; byte++, at += 2) {
      at += Number(uuid[at] === '-');
      this.bytes[byte] =
        HEX[uuid.charCodeAt(at)] * 16 + HEX[uuid.charCodeAt(at + 1)];
    }
  }

  /** Without its dashes, which PostgreSQL does not need. */
  hexAt(doc) {
    return this.bytes.toString('hex', doc * BYTES, (doc + 1) * BYTES);
  }

  at(doc) {
    return this.hexAt(doc).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  compare(doc, otherDoc, otherBytes = this.bytes) {
    let difference = 0;
    for (let at = 0; at < BYTES && difference === 0; at++) {
      difference =
        this.bytes[doc * BYTES + at] - otherBytes[otherDoc * BYTES + at];
    }
    return difference;
  }
}

/** A column that also finds the latest document with a UUID, in a hash table with linear probing. */
export class KeyColumn extends UuidColumn {
  #slots = new Int32Array(1024).fill(-1);
  #sought = new UuidColumn();

  // A UUID ends in random bytes, so they serve as its hash.
  #slotFor(bytes, place) {
    const slots = this.#slots;
    let slot = bytes.readUInt32BE((place + 1) * BYTES - 4) % slots.length;
    while (slots[slot] >= 0 && this.compare(slots[slot], place, bytes) !== 0) {
      slot = (slot + 1) % slots.length;
    }
    return slot;
  }

  #enter(doc) {
    this.#slots[this.#slotFor(this.bytes, doc)] = doc;
  }

  set(doc, uuid) {
    super.set(doc, uuid);
    if (doc * 2 > this.#slots.length) {
      this.#slots = new Int32Array(this.#slots.length * 2).fill(-1);
      for (let earlier = 0; earlier < doc; earlier++) {
        this.#enter(earlier);
      }
    }
    this.#enter(doc);
  }

  /** Gives -1 for a UUID that was never set. */
  find(uuid) {
    this.#sought.set(0, uuid);
    return this.#slots[this.#slotFor(this.#sought.bytes, 0)];
  }
}
