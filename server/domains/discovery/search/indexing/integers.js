/* eslint-disable no-bitwise -- Larger things are cut into 32-bit integers. */

// A start reads millions of facts, and reads integers several times faster than JSON.

const SIZE = Int32Array.BYTES_PER_ELEMENT;
export const UUID_LENGTH = 4;

/** The bytes have the most significant first, as PostgreSQL sends them. */
export function integersFrom(bytes) {
  const { buffer } = new Uint8Array(bytes);
  Buffer.from(buffer).swap32();
  return new Int32Array(buffer, 0, bytes.length / SIZE);
}

export const bytesFrom = integers =>
  Buffer.from(new Int32Array(integers).buffer).swap32();

export const uuidAsIntegers = uuid =>
  uuid
    .replaceAll('-', '')
    .match(/.{8}/g)
    .map(digits => parseInt(digits, 16) | 0);

export function uuidFrom(integers) {
  const bytes = Buffer.allocUnsafe(SIZE * UUID_LENGTH);
  integers.forEach((integer, at) => bytes.writeInt32BE(integer | 0, SIZE * at));
  return bytes
    .toString('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export const longAsIntegers = long => [Math.floor(long / 2 ** 32), long | 0];

export class IntegerReader {
  #integers;
  #at = 0;

  constructor(integers) {
    this.#integers = integers;
  }

  integer() {
    return this.#integers[this.#at++];
  }

  long() {
    return this.integer() * 2 ** 32 + (this.integer() >>> 0);
  }

  uuid() {
    return this.list(UUID_LENGTH);
  }

  /** Unless it is given, a list's length comes before it. */
  list(length = this.integer()) {
    return this.#integers.subarray(this.#at, (this.#at += length));
  }

  /** What `readOne(reader)` gives, again and again to the end. */
  all(readOne) {
    const items = [];
    while (this.#at < this.#integers.length) {
      items.push(readOne(this));
    }
    return items;
  }
}
