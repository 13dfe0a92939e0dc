import { maxQtyOf } from '@potli/rules/cart.js';
import { fullTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCartQty } from '../../api/cartStore';
import { Row, Text } from '../../components';
import { AddToCart } from '../../components/shop';
import { Stepper } from '../../components/Stepper';
import { FEW_LEFT } from '../../utils/variants';

/** Once the product is in the cart the stepper is the cart's own, so nothing is added twice. */
export function Quantity({ product, isSettled, wanted, onChange }) {
  const { t } = useTranslation('product');
  const isInCart = useCartQty(product.id) > 0 && isSettled;
  const { stock } = product;
  const max = maxQtyOf(product);
  if (max === 0) {
    return null;
  }
  return (
    <Row spread>
      <View>
        <Text color="quiet">{t('quantity')}</Text>
        {isSettled && (
          <Text
            variant="caption"
            weight="medium"
            color={stock > FEW_LEFT ? 'positive' : 'caution'}
          >
            {stock > FEW_LEFT ? t('inStock') : t('fewLeft', { stock })}
          </Text>
        )}
      </View>
      {isInCart ? (
        <AddToCart product={product} />
      ) : (
        <Stepper
          label={isSettled ? fullTitle(product) : product.title}
          value={Math.min(wanted, max)}
          min={1}
          max={max}
          onChange={onChange}
        />
      )}
    </Row>
  );
}
