import { wholeName } from '@potli/rules/titles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Disc, Icon, Sheet, Text, Touchable } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { LineRow, OrderSums } from '../../components/shop';
import { space } from '../../constants/theme';

const MAX_PICTURES = 3;

const asOrderLine = ({
  product: { title, brand, options, images },
  ...line
}) => ({
  ...line,
  title,
  brand,
  options,
  image: images[0],
});

const Thumbnail = ({ line: { product, qty } }) => (
  <View aria-hidden>
    <ProductPicture image={product.images[0]} size={44} ground="canvas" />
    {qty > 1 && (
      <Disc size={20} color="brass" style={styles.count}>
        <Text variant="caption" weight="bold" allowFontScaling={false}>
          {qty}
        </Text>
      </Disc>
    )}
  </View>
);

/** What is being bought, at a glance. It opens every line, and how they come to the total. */
export function ItemsRow({ totals }) {
  const { t } = useTranslation('cart');
  const [isOpen, setOpen] = useState(false);
  const { lines } = totals;
  const items = t('items', { count: totals.itemCount });
  const savedP = totals.savingsP + totals.couponP;
  const align = lines.length === 1 ? 'left' : 'right';
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
        {lines.slice(0, MAX_PICTURES).map(line => (
          <Thumbnail key={line.productId} line={line} />
        ))}
        <View style={[styles.words, lines.length === 1 && styles.named]}>
          <Text variant="strong" align={align} numberOfLines={2}>
            {lines.length === 1 ? wholeName(lines[0].product) : items}
          </Text>
          {savedP > 0 && (
            <Text variant="caption" color="positive" align={align}>
              {t('summary.saved', { savedP })}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={20} color="quiet" />
      </Touchable>
      <Sheet visible={isOpen} title={items} onClose={() => setOpen(false)}>
        <Card divided paper>
          {lines.map(line => (
            <LineRow key={line.productId} line={asOrderLine(line)} />
          ))}
        </Card>
        <Card paper>
          <OrderSums totals={totals} />
        </Card>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.md,
  },
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
  words: { flex: 1 },
  named: { marginLeft: space.sm },
});
