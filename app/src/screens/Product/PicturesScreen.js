import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Hint, Screen, Touchable } from '../../components';
import { Carousel } from '../../components/Carousel';
import { ProductPicture } from '../../components/ProductPicture';
import { Zoomable } from '../../components/Zoomable';
import { colors, radii, space } from '../../constants/theme';

export function PicturesScreen({ route }) {
  const { t } = useTranslation('product');
  const { title, images } = route.params;
  const [shown, setShown] = useState(route.params.index);
  const { width } = useWindowDimensions();
  const turn = step => setShown((shown + step + images.length) % images.length);

  const renderThumbnail = ({ item, index }) => (
    <Touchable
      role="radio"
      label={t('gallery.picture', { number: index + 1 })}
      checked={index === shown}
      onPress={() => setShown(index)}
      style={[styles.thumbnail, index === shown && styles.shown]}
    >
      <ProductPicture image={item} size={56} radius="pill" />
    </Touchable>
  );
  const footer = (
    <>
      <Hint icon="gesture-spread">{t('gallery.zoom')}</Hint>
      {images.length > 1 && (
        <Carousel
          gap="sm"
          data={images}
          initialNumToRender={images.length}
          keyExtractor={(_, index) => String(index)}
          renderItem={renderThumbnail}
        />
      )}
    </>
  );
  return (
    <Screen title={title} ground="paper" scroll={false} footer={footer}>
      <Zoomable key={shown} size={width} onSwipe={turn}>
        <ProductPicture image={images[shown]} size={width} />
      </Zoomable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    padding: space.xs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  shown: { borderColor: colors.navy },
});
