import { discountPercent, formatRupees } from '@potli/rules';
import { isShort, maxQtyOf, variantWords } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, StatusPill, Text, Touchable } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { Stepper } from '../../components/Stepper';
import { space } from '../../constants/theme';
import { showToast } from '../../stores/alerts';
import { removeFromCart, setCartQty } from '../../stores/cart';
import { unbroken } from '../../utils/unbroken';

function stockNote(line, t) {
  const { stock } = line.product;
  return (
    line.qty >= stock && {
      tone: isShort(line) ? 'negative' : 'caution',
      label: stock === 0 ? t('product:soldOut') : t('line.onlyLeft', { stock }),
    }
  );
}

function priceNote({ priceP, addedAtP = priceP }, t) {
  if (priceP > addedAtP) {
    return { tone: 'caution', label: t('line.priceUp', { addedAtP }) };
  }
  return (
    priceP < addedAtP && {
      tone: 'positive',
      label: t('line.priceDown', { addedAtP }),
    }
  );
}

function dealNote({ dealId, product: { deal } }, t) {
  if (dealId) {
    return { tone: 'positive', label: t('line.onDeal', deal) };
  }
  return deal?.applies && { tone: 'caution', label: t('line.overDeal', deal) };
}

function Line({ line }) {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const { product, qty, priceP, mrpP } = line;
  const percent = discountPercent(mrpP, priceP);
  const details = [
    ...variantWords(product),
    qty > 1 && unbroken(t('line.each', { priceP })),
    percent > 0 && unbroken(t('product:percentOff', { percent })),
  ];
  const notes = [stockNote, priceNote, dealNote]
    .map(note => note(line, t))
    .filter(Boolean);

  function remove() {
    const undo = removeFromCart(product);
    showToast(t('removed', { title: product.title }), {
      action: { label: t('undo'), onPress: undo },
    });
  }

  return (
    <View style={styles.line}>
      <Row>
        <Touchable
          role="link"
          onPress={() => navigation.push('Product', { id: product.id })}
          style={styles.product}
        >
          <ProductPicture image={product.images[0]} size={56} />
          <View style={styles.words}>
            <Text variant="label" numberOfLines={2}>
              {product.title}
            </Text>
            <Text variant="caption" color="quiet">
              {details.filter(Boolean).join(' · ')}
            </Text>
            <Text variant="strong">{formatRupees(priceP * qty)}</Text>
          </View>
        </Touchable>
        <Stepper
          label={product.title}
          value={qty}
          max={maxQtyOf(product)}
          onChange={next => (next > 0 ? setCartQty(product, next) : remove())}
        />
      </Row>
      {notes.length > 0 && (
        <Row wrap gap="xs">
          {notes.map(note => (
            <StatusPill key={note.label} {...note} />
          ))}
        </Row>
      )}
    </View>
  );
}

export const CartLine = memo(Line);

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingVertical: space.md },
  product: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
