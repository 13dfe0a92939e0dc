import { useTranslation } from 'react-i18next';
import {
  Image,
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { pictureUrl } from '../../api/client';
import { Icon, Row, Text } from '../../components';
import { colors, radii, space } from '../../constants/theme';
import { WatchedBar } from './WatchedBar';

/** Without a `width` it fills its parent. `episode` adds a bar for how much of that was watched. */
export function Poster({ video, width, episode }) {
  const { t } = useTranslation('video');
  const screen = useWindowDimensions();
  const pixels = PixelRatio.getPixelSizeForLayoutSize(width ?? screen.width);
  return (
    <View
      style={[
        styles.frame,
        { width, borderRadius: width ? radii.field : radii.card },
      ]}
    >
      <Icon name="movie-open-outline" size={28} color="brass" />
      <Image
        aria-hidden
        source={{ uri: pictureUrl(video.thumbUrl, pixels) }}
        style={StyleSheet.absoluteFill}
      />
      {video.premium && (
        <Row gap="xs" style={styles.premium}>
          <Icon name="crown" size={14} color="brass" />
          <Text variant="caption" weight="medium" color="brass">
            {t('premium')}
          </Text>
        </Row>
      )}
      {episode && (
        <WatchedBar
          positionS={episode.positionS}
          durationS={episode.durationS}
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.navy,
  },
  premium: {
    position: 'absolute',
    bottom: space.sm,
    left: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.night,
  },
  bar: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
