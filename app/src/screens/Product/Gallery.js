import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Later, Touchable, useTopSpace } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { RatingPill, WishButton } from '../../components/shop';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';

const PLACEHOLDER_HEIGHT = 200;
const SHARE_OF_SCREEN = 0.46;

/** The pictures' size, and the room at the `top` for the status bar. */
export function useGalleryShape({ images }) {
  const { width, height } = useWindowDimensions();
  return {
    top: useTopSpace(),
    width,
    height:
      images.length > 0
        ? Math.round(height * SHARE_OF_SCREEN)
        : PLACEHOLDER_HEIGHT,
  };
}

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

/** Until the first picture has loaded, the copy that a card loaded at `previewSize` stands in. */
export function Gallery({ product, previewSize }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const pager = useRef(null);
  const [shown, setShown] = useState(0);
  const [isSharp, setSharp] = useState(!previewSize);
  const { top, width, height } = useGalleryShape(product);
  const { images } = product;
  const showNext = () =>
    pager.current.scrollTo({ x: ((shown + 1) % images.length) * width });
  const enlarge = index =>
    navigation.navigate(Routes.Pictures, {
      title: product.title,
      images,
      index,
    });
  return (
    <View style={[styles.gallery, { height: top + height, paddingTop: top }]}>
      {images.length === 0 && <ProductPicture wide size={PLACEHOLDER_HEIGHT} />}
      {images.length > 0 && !isSharp && (
        <ProductPicture
          image={images[0]}
          size={previewSize}
          style={[styles.page, styles.preview, { top, width, height }]}
        />
      )}
      <Later>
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
            <Touchable
              key={index}
              label={t('gallery.enlarge', { number: index + 1 })}
              onPress={() => enlarge(index)}
              style={{ width, height }}
            >
              {index <= shown + 1 && (
                <ProductPicture
                  image={image}
                  size={width}
                  ground="clear"
                  onLoad={() => index === 0 && setSharp(true)}
                  style={[styles.page, { height }]}
                />
              )}
            </Touchable>
          ))}
        </ScrollView>
        {images.length > 1 && (
          <Dots total={images.length} shown={shown} onPress={showNext} />
        )}
      </Later>
      <RatingPill product={product} style={styles.rating} />
      <WishButton product={product} style={styles.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  page: { paddingBottom: space.md },
  preview: { position: 'absolute' },
  rating: { left: space.gutter, bottom: space.md },
  heart: { right: space.md, bottom: space.sm },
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
