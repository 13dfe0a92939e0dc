import { PRODUCT_LIMITS } from '../../../../rules/products.js';
import { badField, conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { changeProduct } from './changes.js';
import { FULL_WIDTH } from './pictureRoute.js';

export const MAX_PICTURE_BYTES = 10 * 1024 * 1024;

const MAX_PIXELS = 50_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];

// Loaded on first use, so that commands start without it.
async function openPicture(bytes) {
  const { default: sharp } = await import('sharp');
  return sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
}

const notAPicture = () =>
  badField(
    'file',
    'notAPicture',
    'Choose a JPEG, PNG or WebP picture of up to 10 MB and 50 megapixels.',
  );

// Encoding afresh drops the camera's metadata and anything else that the file carried.
async function cleanJpeg(bytes) {
  const picture = await openPicture(bytes);
  const { format } = await picture.metadata();
  if (bytes.length > MAX_PICTURE_BYTES || !FORMATS.includes(format)) {
    throw notAPicture();
  }
  return picture
    .resize(FULL_WIDTH, FULL_WIDTH, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer();
}

/** Keeps an uploaded picture, and gives the path at which it is served. */
export async function storePicture({ db }, bytes) {
  const jpeg = await cleanJpeg(bytes).catch(() => {
    throw notAPicture();
  });
  const id = newId();
  await db.run`insert into pictures (id, jpeg) values (${id}, ${jpeg})`;
  return `/pictures/${id}`;
}

/** Adds an uploaded picture to the end of the product's gallery, and gives the Product. */
export const addPicture = (ctx, { productId, bytes }) =>
  ctx.db.transaction(async () => {
    const image = await storePicture(ctx, bytes);
    return changeProduct(ctx, productId, ({ images }) => {
      if (images.length >= PRODUCT_LIMITS.pictures) {
        throw conflict(
          'tooManyPictures',
          `A product has at most ${PRODUCT_LIMITS.pictures} pictures. Remove one first.`,
        );
      }
      return { images: [...images, image] };
    });
  });

/** Takes a picture out of the gallery. It is still served, since past orders show it. */
export const removePicture = (ctx, { productId, image }) =>
  changeProduct(ctx, productId, ({ images }) => ({
    images: images.filter(other => other !== image),
  }));

/** Puts a picture at that place in the gallery, from 1. */
export const movePicture = (ctx, { productId, image, position }) =>
  changeProduct(ctx, productId, ({ images }) => {
    found(images.includes(image), 'picture');
    const others = images.filter(other => other !== image);
    return { images: others.toSpliced(position - 1, 0, image) };
  });

export async function resizedPicture(ctx, id, width) {
  const readFrom = ({ db }) =>
    db.one`select jpeg from pictures where id = ${id}`;
  // The console shows a picture the moment it is added, when the replica may not have it yet.
  const stored = (await readFrom(ctx.replica)) ?? (await readFrom(ctx));
  const picture = await openPicture(found(stored, 'picture').jpeg);
  return picture.resize({ width, withoutEnlargement: true }).jpeg().toBuffer();
}
