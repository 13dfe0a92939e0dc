import { discountPercent, formatRupees } from '@potli/rules';
import { isShort, MAX_LINE_QTY, maxQtyOf } from '@potli/rules/cart.js';
import { brandedTitle, fullTitle } from '@potli/rules/titles.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeFromCart, setCartQty } from '../../api/cartStore';
import { Amount, Row, StatusPill, Text, Touchable } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { Stepper } from '../../components/Stepper';
import { space } from '../../constants/theme';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { showToast } from '../../utils/alerts';
import { whyUnavailable } from '../../utils/availability';
import { unbroken } from '../../utils/unbroken';
import { variantFacts } from '../../utils/variants';

const PICTURE_SIZE = 72;

function stockNote(line, t) {
  const { stock } = line.product;
  if (stock === 0) {
    return { tone: 'negative', label: whyUnavailable(line.product) };
  }
  return (
    line.qty >= stock && {
      tone: isShort(line) ? 'negative' : 'caution',
      label: t('line.onlyLeft', { stock }),
    }
  );
}

const limitNote = ({ qty }, t) =>
  qty === MAX_LINE_QTY && { tone: 'neutral', label: t('line.limit', { qty }) };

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
  const { product, qty, priceP, mrpP } = line;
  const open = useOpenProduct(product, {
    pictureSize: PICTURE_SIZE,
    isChosen: true,
  });
  const percent = discountPercent(mrpP, priceP);
  const details = [
    ...variantFacts(product),
    qty > 1 && unbroken(t('line.each', { priceP })),
    percent > 0 && unbroken(t('product:percentOff', { percent })),
  ];
  const notes = [stockNote, limitNote, priceNote, dealNote]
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
      <Touchable role="link" onPress={open} style={styles.product}>
        <ProductPicture
          image={product.images[0]}
          size={PICTURE_SIZE}
          ground="canvas"
          style={styles.picture}
        />
        <View>
          <Text variant="label" numberOfLines={2}>
            {brandedTitle(product)}
          </Text>
          <Text variant="caption" color="quiet">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <Row spread wrap style={styles.besidePicture}>
        <View>
          <Amount amountP={priceP * qty} />
          {mrpP > priceP && (
            <Text
              struck
              variant="caption"
              color="quiet"
              aria-label={`${t('product:mrp')} ${formatRupees(mrpP * qty)}`}
            >
              {formatRupees(mrpP * qty)}
            </Text>
          )}
        </View>
        <Stepper
          label={fullTitle(product)}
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
  line: { gap: space.xs, paddingVertical: space.md },
  product: { paddingLeft: PICTURE_SIZE + space.md },
  // It reaches down beside the price, which lies outside the link.
  picture: { position: 'absolute', top: 0, left: 0 },
  besidePicture: { marginLeft: PICTURE_SIZE + space.md },
});
