import { unitPrice } from '@potli/rules/unitPrice.js';
import { i18n } from '../../i18n';
import { describeOptions } from '../../utils/variants';
import { Text } from '../Text';

/** "₹224.00/kg" for a grocery whose pack is known. */
export function unitPriceWords(product) {
  const price = product.isGrocery && unitPrice(product);
  return price ? i18n.t(`product:per.${price.unit}`, price) : '';
}

/** "500 g · ₹224.00/kg" */
export function PackLine({ product }) {
  const pack = describeOptions(product.options);
  const price = unitPriceWords(product);
  return (
    Boolean(pack || price) && (
      <Text variant="caption" color="quiet">
        <Text variant="caption" weight="bold">
          {pack}
        </Text>
        {pack && price ? ` · ${price}` : price}
      </Text>
    )
  );
}
