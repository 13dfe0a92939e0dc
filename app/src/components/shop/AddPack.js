import { bareTitle } from '@potli/rules/titles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { describeOptions } from '../../utils/variants';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { AddToCart } from './AddToCart';
import { VariantSheet } from './VariantSheet';

/** Under a grocery's card: adds the pack that it shows, or opens the others. */
export function AddPack({ product }) {
  const { t } = useTranslation('product');
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Row gap="xs" style={styles.row}>
      <AddToCart product={product} style={styles.add} />
      {product.variantCount > 1 && (
        <IconButton
          icon="chevron-down"
          variant="outlined"
          label={t('cart.otherPacks', {
            pack: describeOptions(product.options),
            title: bareTitle(product),
          })}
          onPress={() => setChoosing(true)}
          style={styles.others}
        />
      )}
      {isChoosing && (
        <VariantSheet product={product} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, marginTop: space.xs },
  add: { flexGrow: 1, flexShrink: 1 },
  others: { marginRight: -space.xs },
});
