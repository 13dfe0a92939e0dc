import { found } from '../../../platform/errors.js';

const FULL_WIDTH = 1280;

/** Any picture as a 16:9 JPEG. sharp is loaded on first use, so that commands start without it. */
export async function asPoster(picture, width = FULL_WIDTH) {
  const { default: sharp } = await import('sharp');
  return sharp(picture, { autoOrient: true })
    .resize(width, Math.round((width * 9) / 16))
    .jpeg({ quality: 88 })
    .toBuffer();
}

export async function resizedPoster({ db }, id, width) {
  const video = await db.one`select poster from videos where id = ${id}`;
  return asPoster(found(video, 'poster').poster, Math.min(width, FULL_WIDTH));
}
