import { formatRupees } from '@potli/rules';
import { formatAddress } from '@potli/rules/address.js';
import { brandedTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProduct } from '../../api/storefront';
import { Card, Icon, Row, StatusPill, Text } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { colors, radii, space } from '../../constants/theme';
import { whyUnavailable } from '../../utils/availability';
import { formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';
import { variantFacts } from '../../utils/variants';

function WasAndNow({ was, now, variant }) {
  const { t } = useTranslation('checkout');
  return (
    <Row>
      <View accessible style={styles.box}>
        <Text variant="caption" color="quiet">
          {t('changed.was')}
        </Text>
        <Text
          struck
          variant={variant}
          weight="regular"
          color="quiet"
          align="center"
        >
          {was}
        </Text>
      </View>
      <Icon name="arrow-right" size={20} />
      <View accessible style={[styles.box, styles.now]}>
        <Text variant="caption" color="caution">
          {t('changed.now')}
        </Text>
        <Text variant={variant} align="center">
          {now}
        </Text>
      </View>
    </Row>
  );
}

function noteOn({ kind, was, now }, isOutOfStock, t) {
  if (kind === 'price') {
    const byP = Math.abs(now.priceP - was.priceP);
    return now.priceP > was.priceP
      ? { icon: 'arrow-up', label: t('changed.up', { byP }) }
      : {
          tone: 'positive',
          icon: 'arrow-down',
          label: t('changed.down', { byP }),
        };
  }
  return isOutOfStock
    ? { label: t('cart:line.onlyLeft', { stock: now.qty }) }
    : { label: t(`changed.elsewhere.${kind}`) };
}

// The line has left the order, so only the product itself can say whether it sold out or was taken off sale.
function WhyGone({ productId }) {
  const { t } = useTranslation('product');
  const product = useProduct(productId).data;
  return (
    <StatusPill
      tone="negative"
      label={product?.stock === 0 ? whyUnavailable(product) : t('unavailable')}
    />
  );
}

function ChangedLine({ change, isOutOfStock }) {
  const { t } = useTranslation('checkout');
  const { product, qty } = change.was ?? change.now;
  return (
    <Row accessible gap="md">
      <ProductPicture image={product.images[0]} size={68} ground="canvas" />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {brandedTitle(product)}
        </Text>
        <Text variant="caption" color="quiet">
          {[...variantFacts(product), t('changed.qty', { qty })].join(' · ')}
        </Text>
        {isOutOfStock && !change.now ? (
          <WhyGone productId={change.productId} />
        ) : (
          <StatusPill tone="caution" {...noteOn(change, isOutOfStock, t)} />
        )}
      </View>
    </Row>
  );
}

const IN_WORDS = {
  price: line => formatRupees(line.priceP),
  qty: line => line.qty,
  deliveryDay: formatDate,
  address: address =>
    [address.name, formatAddress(address), formatPhone(address.phone)].join(
      '\n',
    ),
};

/** One of `changesSince`, with its old and its new value. */
export function ChangeCard({ change, isOutOfStock }) {
  const { t } = useTranslation('checkout');
  const { kind, was, now } = change;
  const inWords = IN_WORDS[kind];
  return (
    <Card paper>
      {change.productId ? (
        <ChangedLine change={change} isOutOfStock={isOutOfStock} />
      ) : (
        <Text variant="strong">{t(`changed.parts.${kind}`)}</Text>
      )}
      {inWords && (
        <WasAndNow
          was={inWords(was)}
          now={inWords(now)}
          variant={kind === 'address' ? 'caption' : 'heading'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
  box: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  now: { borderColor: colors.caution, backgroundColor: colors.cautionGround },
});
