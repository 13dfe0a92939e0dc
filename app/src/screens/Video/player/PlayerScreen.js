import { startOf } from '@potli/rules/video.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useTitleToPlay } from '../../../api/video';
import {
  EmptyState,
  Header,
  QueryState,
  Screen,
  Skeleton,
  Text,
  useBottomSpace,
} from '../../../components';
import { colors, space } from '../../../constants/theme';
import { Episodes } from '../Episodes';
import { JoinButton } from '../JoinButton';
import { Stage } from './Stage';
import { useFullScreen } from './useFullScreen';
import { usePlayback } from './usePlayback';

const isLocked = video => !video.episodes[0].streamUrl;

function startingPoint(video, episodeId) {
  const picked = video.episodes.find(({ id }) => id === episodeId);
  return picked ? { episodeId, positionS: startOf(picked) } : video.resume;
}

function Sitting({ video, episodeId, fullScreen, onRefetch }) {
  const navigation = useNavigation();
  const paddingBottom = useBottomSpace();
  const [start] = useState(() => startingPoint(video, episodeId));
  const index = video.episodes.findIndex(({ id }) => id === start.episodeId);
  const [episode, next] = video.episodes.slice(index);
  const play = ({ id }) => navigation.setParams({ episodeId: id });
  const playNext = next && (() => play(next));
  const playback = usePlayback(episode, {
    startS: start.positionS,
    onEnd: playNext ?? navigation.goBack,
  });
  return (
    <>
      <Stage
        playback={playback}
        fullScreen={fullScreen}
        onNext={playNext}
        onRetry={() => onRefetch().then(playback.recover)}
      />
      {!fullScreen.isOn && (
        <ScrollView contentContainerStyle={[styles.details, { paddingBottom }]}>
          <Episodes video={video} playingId={episode.id} onPick={play} />
          <Text color="quiet">{video.synopsis}</Text>
        </ScrollView>
      )}
    </>
  );
}

function Locked() {
  const { t } = useTranslation('video');
  return (
    <EmptyState
      icon="crown"
      title={t('forMembers')}
      message={t('locked.message')}
    >
      <JoinButton />
    </EmptyState>
  );
}

/** Plays the title `id`: its `episodeId`, or else from where the viewer stopped. */
export function PlayerScreen({ route }) {
  const { t } = useTranslation('video');
  const { id, episodeId } = route.params;
  const title = useTitleToPlay(id, episodeId);
  const canPlay = title.data ? !isLocked(title.data) : title.isLoading;
  const fullScreen = useFullScreen(useIsFocused() && canPlay);
  const header = fullScreen.isOn ? (
    <StatusBar hidden />
  ) : (
    <View style={styles.header}>
      <Header title={title.data?.title ?? t('common:tabs.Video')} />
    </View>
  );
  return (
    <Screen
      header={header}
      scroll={false}
      offlineBanner={!title.data}
      ground={fullScreen.isOn ? 'black' : 'canvas'}
    >
      <QueryState
        query={title}
        skeleton={<Skeleton color="black" style={styles.skeleton} />}
      >
        {video =>
          isLocked(video) ? (
            <Locked />
          ) : (
            <Sitting
              key={episodeId}
              video={video}
              episodeId={episodeId}
              fullScreen={fullScreen}
              onRefetch={title.refetch}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.navy },
  skeleton: { height: 'auto', aspectRatio: 16 / 9, borderRadius: 0 },
  details: {
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
});
