import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { IconButton, Touchable } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { colors, radii, space } from '../../constants/theme';
import { share } from '../../device/share';
import { fullTitle } from '../../utils/variants';

export const GALLERY_HEIGHT = 240;

/** Tapping the dots turns the page, for those who cannot swipe. */
function Dots({ total, shown, onPress }) {
  const { t } = useTranslation('product');
  return (
    <Touchable
      label={t('gallery.position', { number: shown + 1, total })}
      onPress={onPress}
      style={styles.dots}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === shown && styles.shownDot]}
        />
      ))}
    </Touchable>
  );
}

export function Gallery({ product }) {
  const { t } = useTranslation('product');
  const pager = useRef(null);
  const [shown, setShown] = useState(0);
  const width = useWindowDimensions().width - 2 * space.gutter;
  const images = product.images.length > 0 ? product.images : [null];
  const showNext = () =>
    pager.current.scrollTo({ x: ((shown + 1) % images.length) * width });
  const message = t('shareMessage', {
    title: fullTitle(product),
    priceP: product.priceP,
  });
  return (
    <View style={styles.gallery}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {images.map((image, index) => (
          <ProductPicture
            key={index}
            image={image}
            size={GALLERY_HEIGHT}
            style={[styles.page, { width }]}
          />
        ))}
      </ScrollView>
      {images.length > 1 && (
        <Dots total={images.length} shown={shown} onPress={showNext} />
      )}
      <IconButton
        icon="share-variant-outline"
        variant="canvas"
        label={t('share')}
        onPress={() => share({ message })}
        style={styles.share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    borderRadius: radii.product,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  page: { paddingBottom: space.md },
  share: { position: 'absolute', top: space.sm, right: space.sm },
  dots: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.md,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.dim,
  },
  shownDot: { width: 20, backgroundColor: colors.navy },
});
