import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as Routes from '../../constants/routes.js';
import { radii, space } from '../../constants/theme';
import { Carousel } from '../Carousel';
import { Shelf } from '../Shelf';
import { DealCountdown, DealStrip } from './DealStatus';
import { ProductCard } from './ProductCard';
import { useCardWidth } from './ProductGrid';

/** The countdown above and the strip below are those of the first card in view. */
export const DealCarousel = memo(({ products }) => {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const [inView, setInView] = useState(0);
  const width = useCardWidth();
  const step = width + space.md;
  const first = products[inView] ?? products[0];
  return (
    <Shelf
      title={t('deals')}
      badge={<DealCountdown deal={first.deal} />}
      onSeeAll={() => navigation.navigate(Routes.Deals)}
    >
      <Carousel
        data={products}
        initialNumToRender={2}
        renderItem={({ item }) => (
          <ProductCard asDeal product={item} width={width} />
        )}
        snapToInterval={step}
        decelerationRate="fast"
        onScroll={({ nativeEvent }) =>
          setInView(Math.round(nativeEvent.contentOffset.x / step))
        }
      />
      <DealStrip product={first} style={styles.strip} />
    </Shelf>
  );
});

const styles = StyleSheet.create({ strip: { borderRadius: radii.field } });
