import { MAX as LAST_ID } from 'uuid';
import { id, listOf, nullable, object, string } from './schemas.js';

// Lists go newest first and continue from an id, so a late page costs the same as the first.

export const PAGE_SIZE = 20;

/** One more than a page, to learn whether another follows. */
export const PAGE_ROWS = PAGE_SIZE + 1;

export const pageQuery = filters => object({}, { cursor: id, ...filters });

export const pageSchema = item =>
  listOf(item, { nextCursor: nullable(string) });

export const startAfter = query => query.cursor ?? LAST_ID;

export const pageOf = (rows, size = PAGE_SIZE) => ({
  items: rows.slice(0, size),
  nextCursor: rows.length > size ? rows[size - 1].id : null,
});
