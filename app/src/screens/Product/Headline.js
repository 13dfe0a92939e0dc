import { withoutBrand } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Row, StatusPill, Text } from '../../components';
import {
  discountWords,
  LowestPrice,
  Mrp,
  unitPriceWords,
} from '../../components/shop';

export function Headline({ product, unchosenSize }) {
  const { t } = useTranslation('product');
  const { brand, title, priceP, mrpP, deal } = product;
  const discount = discountWords(product);
  const isOneSizesPrice =
    unchosenSize && product.variants?.some(each => each.priceP !== priceP);
  const notes = [
    isOneSizesPrice &&
      t('priceOfSize', { size: product.options[unchosenSize] }),
    unitPriceWords(product),
    t('taxesIncluded'),
  ];
  return (
    <View>
      <Text role="heading" variant="heading" weight="medium">
        {brand !== '' && <Text variant="heading">{brand} </Text>}
        {withoutBrand(title, brand)}
      </Text>
      <Row wrap style={styles.prices}>
        <Amount variant="hero" amountP={priceP} />
        {mrpP > priceP && (
          <Text color="quiet">
            {t('mrp')} <Mrp mrpP={mrpP} variant="body" />
          </Text>
        )}
        {discount !== '' && <StatusPill tone="positive" label={discount} />}
      </Row>
      <Text variant="caption" color="quiet">
        {notes.filter(Boolean).join(' · ')}
      </Text>
      {deal && <LowestPrice deal={deal} />}
    </View>
  );
}

const styles = StyleSheet.create({ prices: { rowGap: 0 } });
