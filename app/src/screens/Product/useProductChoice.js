import { useState } from 'react';
import { useProduct } from '../../api/storefront';
import { useCurrentProduct } from '../../hooks/useCurrentProduct';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { sizeOptionOf } from '../../utils/attributes';

function sizeToAskFor(product) {
  const name = sizeOptionOf(product);
  const hasOthers = product.variants
    ? product.variants.some(
        ({ options }) => options[name] !== product.options[name],
      )
    : product.variantCount !== 1;
  return hasOthers ? name : undefined;
}

/**
 * The variant on show, from what is already known of it until its own reply comes. `unchosenSize`
 * names the size option for as long as the shopper has yet to choose one.
 */
export function useProductChoice({ id, card, isChosen }) {
  const [known, setKnown] = useState(card?.product);
  const [hasSize, setHasSize] = useState(isChosen);
  const variantId = known?.id ?? id;
  const query = useProduct(variantId);
  const product = useCurrentProduct(query.data ?? known);
  useRefetchOnFocus(query);

  /** `optionName` is null where a variant is chosen as a whole. */
  function choose(variant, optionName) {
    const size = sizeOptionOf(variant);
    // A colour that is left only in another size asks for the size again.
    const keepsSize =
      hasSize && variant.options[size] === product.options[size];
    setHasSize(optionName === null || optionName === size || keepsSize);
    setKnown({
      ...product,
      ...variant,
      attributes: { ...product.attributes, ...variant.options },
    });
  }

  const unchosenSize = product && !hasSize ? sizeToAskFor(product) : undefined;
  return { query, variantId, product, unchosenSize, choose };
}
