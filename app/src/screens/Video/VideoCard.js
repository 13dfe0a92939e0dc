import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { Poster } from './Poster';
import { dotted, episodeNumber, factsOf, timeLeftIn } from './words';

/** Opens the title, or plays it at once when it comes with an `episode` to resume. */
export function VideoCard({ video, width }) {
  const navigation = useNavigation();
  const { id, kind, episode } = video;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(episode ? Routes.Player : Routes.Title, { id })
      }
      style={[styles.card, { width }]}
    >
      <Poster video={video} width={width} episode={episode} />
      <View>
        <Text variant="label" numberOfLines={1}>
          {video.title}
        </Text>
        <Text variant="caption" color="quiet">
          {episode
            ? dotted(
                kind === 'series' && episodeNumber(episode),
                timeLeftIn(episode),
              )
            : factsOf(video)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
