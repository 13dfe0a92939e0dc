import { isFinished } from '@potli/rules/video.js';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow, StatusPill } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { dotted, episodeNumber, lengthOf, timeLeftIn } from './words';

function stateOf(episode, t) {
  if (!episode.streamUrl) {
    return { icon: 'lock-outline', words: lengthOf(episode) };
  }
  if (isFinished(episode)) {
    return { icon: 'check', words: t('watched') };
  }
  return {
    icon: 'play',
    words: episode.positionS > 0 ? timeLeftIn(episode) : lengthOf(episode),
  };
}

function EpisodeRow({ episode, isPlaying, onPick }) {
  const { t } = useTranslation('video');
  const canPick = useIsOnline() && episode.streamUrl && !isPlaying;
  const { icon, words } = stateOf(episode, t);
  return (
    <ListRow
      icon={isPlaying ? 'equalizer' : icon}
      iconTile
      title={episode.title ?? episodeNumber(episode)}
      subtitle={dotted(
        episode.title && episodeNumber(episode),
        !isPlaying && words,
      )}
      right={isPlaying && <StatusPill label={t('player.nowPlaying')} />}
      onPress={canPick ? () => onPick(episode) : undefined}
    />
  );
}

/** A series' episodes, and nothing for a film. */
export function Episodes({ video, playingId, onPick }) {
  const { t } = useTranslation('video');
  if (video.kind !== 'series') {
    return null;
  }
  return (
    <BandedCard icon="playlist-play" title={t('episodes')} divided>
      {video.episodes.map(episode => (
        <EpisodeRow
          key={episode.id}
          episode={episode}
          isPlaying={episode.id === playingId}
          onPick={onPick}
        />
      ))}
    </BandedCard>
  );
}
