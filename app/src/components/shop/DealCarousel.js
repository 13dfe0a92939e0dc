import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { Carousel } from '../Carousel';
import { Shelf } from '../Shelf';
import { DealCard } from './DealCard';
import { DealCountdown } from './DealStatus';

const NEXT_CARD_PEEK = 32;

/** The countdown beside the title is that of the card in view. */
export function DealCarousel({ products }) {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const [inView, setInView] = useState(0);
  const peek = products.length > 1 ? NEXT_CARD_PEEK : 0;
  const width = useWindowDimensions().width - 2 * space.gutter - peek;
  const step = width + space.md;
  return (
    <Shelf
      title={t('deals')}
      badge={<DealCountdown deal={(products[inView] ?? products[0]).deal} />}
      onSeeAll={() => navigation.navigate(Routes.Deals)}
    >
      <Carousel
        data={products}
        renderItem={({ item }) => <DealCard product={item} width={width} />}
        snapToInterval={step}
        decelerationRate="fast"
        onScroll={({ nativeEvent }) =>
          setInView(Math.round(nativeEvent.contentOffset.x / step))
        }
      />
    </Shelf>
  );
}
