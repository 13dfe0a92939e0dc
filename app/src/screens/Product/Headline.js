import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, LinkButton, Row, Text } from '../../components';
import { DiscountPill, RatingCount } from '../../components/shop';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';

const FEW = 5;

function Stock({ stock }) {
  const { t } = useTranslation('product');
  const scarce =
    stock > 0
      ? ['caution', t('fewLeft', { stock })]
      : ['negative', t('soldOut')];
  const [color, words] = stock > FEW ? ['positive', t('inStock')] : scarce;
  return (
    <Text variant="caption" weight="medium" color={color}>
      {words}
    </Text>
  );
}

export function Headline({ product }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const { brand, title, priceP, mrpP } = product;
  const rating = product.rating.toFixed(1);
  return (
    <View>
      <Row spread style={styles.top}>
        {brand !== '' && (
          <LinkButton
            inline
            label={brand}
            spokenLabel={t('moreFrom', { brand })}
            onPress={() => navigation.push(Routes.Search, { brand })}
            style={styles.brand}
          />
        )}
        {product.rating > 0 && (
          <Row gap="xs">
            <Icon name="star" size={16} color="link" />
            <Text
              variant="strong"
              aria-label={t('ratings.outOfFive', { rating })}
            >
              {rating}
            </Text>
            <RatingCount count={product.ratingCount} />
          </Row>
        )}
      </Row>
      <Text role="heading" variant="heading" weight="medium">
        {title}
      </Text>
      <Row wrap style={styles.prices}>
        <Text variant="hero">{formatRupees(priceP)}</Text>
        {mrpP > priceP && (
          <Row wrap style={styles.saving}>
            <Text color="quiet">
              {t('mrp')}{' '}
              <Text struck color="quiet">
                {formatRupees(mrpP)}
              </Text>
            </Text>
            <DiscountPill priceP={priceP} mrpP={mrpP} />
          </Row>
        )}
      </Row>
      <Row spread>
        <Text variant="caption" color="quiet">
          {t('taxesIncluded')}
        </Text>
        <Stock stock={product.stock} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the title, which the brand's target overlaps.
  top: { zIndex: 1 },
  brand: { flexShrink: 1, justifyContent: 'flex-start' },
  saving: { flexShrink: 1, paddingVertical: space.xs },
  prices: { rowGap: 0 },
});
