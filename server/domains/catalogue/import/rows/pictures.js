import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { readAddresses } from '../cells/text.js';

const NOT_SECURE = {
  text: 'Some pictures have http:// addresses, which the app cannot show. Give them https:// addresses.',
};

const addressesIn = (row, field) =>
  (row.plan.fields[field] ?? []).flatMap(
    column => row.readExtra(field, readAddresses, [column]) ?? [],
  );

const picturesIn = row => (row.pictures ??= addressesIn(row, 'images'));

/** One more than a gallery holds, so that each variant can tell that some were left out. */
export const picturesOfAll = rows =>
  [...new Set(rows.flatMap(picturesIn))].slice(0, PRODUCT_LIMITS.pictures + 1);

export function galleryOf(row) {
  // Where variants have a picture column of their own, the other is the whole item's, in order.
  const own = row.plan.fields.variantImage && row.family ? [] : picturesIn(row);
  const all = new Set([
    ...addressesIn(row, 'variantImage'),
    ...own,
    ...(row.family?.pictures ?? []),
  ]);
  if (all.size > PRODUCT_LIMITS.pictures) {
    row.note(`Only the first ${PRODUCT_LIMITS.pictures} pictures were kept`);
  }
  const gallery = [...all].slice(0, PRODUCT_LIMITS.pictures);
  if (gallery.some(address => /^http:/i.test(address))) {
    row.warn(NOT_SECURE);
  }
  return gallery.length > 0 ? gallery : undefined;
}
