import { useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { pictureUrl } from '../api/client';
import { colors, radii } from '../constants/theme';
import { sharedStyle } from '../utils/sharedStyle';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';

const frameOf = sharedStyle((width, height, radius, ground) => ({
  width,
  height,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii[radius],
  overflow: 'hidden',
  backgroundColor: colors[ground],
}));

/**
 * A picture `size` points square, or an icon or an `initial` when it is missing or broken. With
 * `wide` its ground stretches across the parent. It is decoration: the name is always beside it.
 */
export function ProductPicture({
  image,
  size,
  wide,
  ground = 'paper',
  radius = 'field',
  placeholderIcon = 'shopping-outline',
  initial,
  onLoad,
  style,
}) {
  const [brokenImage, setBrokenImage] = useState(null);
  const frame = frameOf(wide ? undefined : size, size, radius, ground);
  return (
    <View aria-hidden style={[frame, style]}>
      {image && image !== brokenImage ? (
        <Image
          // A reused card would otherwise show its last product until the new picture came.
          key={image}
          testID="picture"
          source={{
            uri: pictureUrl(image, PixelRatio.getPixelSizeForLayoutSize(size)),
          }}
          resizeMode="contain"
          onLoad={onLoad}
          onError={() => setBrokenImage(image)}
          style={styles.picture}
        />
      ) : (
        <Disc testID="placeholder" size={size * 0.7} color="canvas">
          {initial ? (
            <Text variant="title" color="link" allowFontScaling={false}>
              {initial}
            </Text>
          ) : (
            <Icon name={placeholderIcon} size={size * 0.38} color="brass" />
          )}
        </Disc>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%' },
});
