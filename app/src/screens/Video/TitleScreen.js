import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetInWatchlist, useTitle } from '../../api/video';
import {
  Button,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { formatDuration } from '../../utils/dates';
import { Episodes } from './Episodes';
import { JoinButton } from './JoinButton';
import { Poster } from './Poster';
import { dotted, episodeNumber, factsOf } from './words';

function PlayButton({ video: { kind, episodes, resume }, onPress }) {
  const { t } = useTranslation('video');
  const episode = episodes.find(({ id }) => id === resume.episodeId);
  const isStarted = resume.positionS > 0;
  if (!episode.streamUrl) {
    return <JoinButton />;
  }
  return (
    <Button
      icon="play"
      label={isStarted ? t('resume') : t('play')}
      detail={dotted(
        kind === 'series' && episodeNumber(episode),
        isStarted && formatDuration(resume.positionS),
      )}
      needsNetwork
      onPress={onPress}
    />
  );
}

function WatchlistButton({ video: { id, inWatchlist } }) {
  const { t } = useTranslation('video');
  const setInWatchlist = useSetInWatchlist(id);
  return (
    <Button
      variant="secondary"
      compact
      icon={inWatchlist ? 'bookmark-check' : 'bookmark-plus-outline'}
      label={inWatchlist ? t('watchlist.remove') : t('watchlist.add')}
      loading={setInWatchlist.isPending}
      needsNetwork
      onPress={() => setInWatchlist.mutate(!inWatchlist)}
    />
  );
}

const skeleton = (
  <>
    <Skeleton height={200} radius="card" />
    <Skeleton width="60%" height={28} />
    <SkeletonRows count={3} />
  </>
);

export function TitleScreen({ navigation, route }) {
  const { t } = useTranslation('video');
  const { id } = route.params;
  const title = useTitle(id);
  const play = episode =>
    navigation.navigate(Routes.Player, { id, episodeId: episode?.id });
  return (
    <Screen
      title={title.data ? t(`kind.${title.data.kind}`) : t('common:tabs.Video')}
      onRefresh={title.refetch}
      savedAt={title.dataUpdatedAt}
      footer={title.data && <PlayButton video={title.data} onPress={play} />}
    >
      <QueryState query={title} skeleton={skeleton}>
        {video => (
          <>
            <Poster video={video} />
            <View>
              <Text role="heading" variant="title">
                {video.title}
              </Text>
              <Text variant="caption" color="quiet">
                {dotted(
                  factsOf(video),
                  video.premium ? t('forMembers') : t('free'),
                )}
              </Text>
            </View>
            {Boolean(video.synopsis) && <Text>{video.synopsis}</Text>}
            <WatchlistButton video={video} />
            <Episodes video={video} onPick={play} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
