import { LRUCache } from 'lru-cache';
import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { readPairs } from '../cells/pairs.js';
import { meansNothing } from '../cells/text.js';
import { unlessRefused } from '../problems.js';

// Variants are written near their parents, so a very large file need not keep every parent.
const REMEMBERED_ROWS = 20_000;
const REMEMBERED_CHARACTERS = 20_000_000;

export const sizeOf = ({ cells }) =>
  cells.reduce((size, cell) => size + cell.length + 1, 0);

/** Remembers `{parent}` records by name, as many as fit. */
export const createMemory = () =>
  new LRUCache({
    max: REMEMBERED_ROWS,
    maxSize: REMEMBERED_CHARACTERS,
    sizeCalculation: ({ parent }) => sizeOf(parent),
  });

/** Holds rows back, and gives up the earliest once it has too many or they are too long. */
export function createWaitingRoom(most = REMEMBERED_ROWS) {
  const rows = [];
  let size = 0;
  return {
    rows,
    *admit(row) {
      rows.push(row);
      size += sizeOf(row);
      while (rows.length > most || size > REMEMBERED_CHARACTERS) {
        size -= sizeOf(rows[0]);
        yield rows.shift();
      }
    },
  };
}

export const nameIn = (row, field) => {
  const text = row.text(field) ?? '';
  return meansNothing(text) || text === '0' ? '' : text;
};

/** What other rows may call this one. WooCommerce says `id:12` of a parent that has no SKU. */
export function namesOf(row) {
  const id = row.text('id');
  return [row.text('sku'), id && `id:${id}`, id].filter(Boolean);
}

export function parentNameOf(row) {
  const name = row.kind === 'single' ? '' : nameIn(row, 'parent');
  return name && !namesOf(row).includes(name) ? name : '';
}

/** For a parent that lists its variants, which mostly stand above it, as `sku=A,size=S|sku=B,size=M`. */
export async function* withListedChildren(rows) {
  const children = createMemory();
  const waiting = createWaitingRoom(PRODUCT_LIMITS.variants);
  function linked(row) {
    const { parent, options } = children.get(row.text('sku')) ?? {};
    return Object.assign(row, { parent, listedOptions: options });
  }
  for await (const row of rows) {
    for (const child of row.text('children').split('|').filter(Boolean)) {
      const pairs = unlessRefused(() => readPairs(child)) ?? [];
      const { sku, ...options } = Object.fromEntries(pairs);
      children.set(sku ?? '', {
        parent: row,
        options: Object.entries(options),
      });
    }
    yield* [...waiting.admit(row)].map(linked);
  }
  yield* waiting.rows.map(linked);
}
