import { tidyAttributes } from '../../../../rules/attributes.js';
import { badField } from '../../../platform/errors.js';

const keyOf = ({ options = {} }) =>
  Object.entries(tidyAttributes(options)).sort().join();

/** Refuses `variants` whose options repeat each other's, or those of one that is `stored`. */
export function checkOptionsDiffer(field, variants, stored = []) {
  const keys = new Set(variants.map(keyOf));
  if (
    keys.size < variants.length ||
    stored.some(other => keys.has(keyOf(other)))
  ) {
    throw badField(
      field,
      'variantsAlike',
      'Two variants have the same options, so a shopper could not choose.',
    );
  }
}
