import { bareTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProduct } from '../../api/storefront';
import { space } from '../../constants/theme';
import { describeOptions } from '../../utils/variants';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProductPicture } from '../ProductPicture';
import { QueryState } from '../QueryState';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { AddToCart } from './AddToCart';
import { Price } from './Price';

function VariantRow({ variant }) {
  return (
    <Row gap="md" style={styles.row}>
      <ProductPicture image={variant.images[0]} size={48} />
      <View style={styles.words}>
        <Text variant="label">
          {describeOptions(variant.options) || variant.title}
        </Text>
        <Price priceP={variant.priceP} mrpP={variant.mrpP} />
      </View>
      <AddToCart product={variant} />
    </Row>
  );
}

/** Every pack of a grocery, each with its price, to add without leaving the list. */
export function VariantSheet({ product, onClose }) {
  const { t } = useTranslation('product');
  const query = useProduct(product.id);
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('cart.choosePack')}
      subtitle={bareTitle(product)}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <QueryState query={query} compact>
        {({ variants }) => (
          <Card paper divided>
            {variants.map(variant => (
              <VariantRow key={variant.id} variant={variant} />
            ))}
          </Card>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  words: { flex: 1 },
});
