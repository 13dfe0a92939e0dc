import { LRUCache } from 'lru-cache';
import { integer, object } from '../../../platform/schemas.js';

const CACHE_BYTES = 32 * 1024 * 1024;
const DEFAULT_WIDTH = 720;
export const FULL_WIDTH = 1440;

// Widths go up in steps, so that caches hold few copies of a picture.
const WIDTH_STEP = 60;

const servedWidth = (asked = DEFAULT_WIDTH) =>
  Math.min(Math.ceil(asked / WIDTH_STEP) * WIDTH_STEP, FULL_WIDTH);

/** A public route for pictures that never change. `render(params, width)` gives the bytes. */
export function pictureRoute({ summary, params, type, render }) {
  const rendered = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: key => render(...JSON.parse(key)),
  });
  const binary = { schema: { type: 'string', format: 'binary' } };
  return {
    config: { access: 'public', lane: 'general' },
    schema: {
      summary,
      params,
      querystring: object({}, { w: integer(1, 10_000) }),
      response: { 200: { content: { [type]: binary } } },
    },
    async handler(request, reply) {
      const key = JSON.stringify([
        request.params,
        servedWidth(request.query.w),
      ]);
      const bytes = await rendered.fetch(key);
      return reply
        .type(type)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('x-content-type-options', 'nosniff')
        .send(bytes);
    },
  };
}
