import { useTranslation } from 'react-i18next';
import { useSetInWatchlist, useWatchlist } from '../../api/video';
import { IconButton, PagedList, Screen } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useIsOnline } from '../../hooks/useIsOnline';
import { goToTab } from '../../utils/navigation';
import { VideoRow } from './VideoRow';

function WatchlistRow({ video }) {
  const { t } = useTranslation('video');
  const isOnline = useIsOnline();
  const setInWatchlist = useSetInWatchlist(video.id);
  return (
    <VideoRow video={video}>
      <IconButton
        icon="bookmark-remove-outline"
        variant="plain"
        label={t('watchlist.removeTitle', { title: video.title })}
        disabled={!isOnline || setInWatchlist.isPending}
        onPress={() => setInWatchlist.mutate(false)}
      />
    </VideoRow>
  );
}

const renderRow = ({ item }) => <WatchlistRow video={item} />;

export function WatchlistScreen() {
  const { t } = useTranslation('video');
  const watchlist = useWatchlist();
  return (
    <Screen
      title={t('watchlist.title')}
      scroll={false}
      savedAt={watchlist.dataUpdatedAt}
    >
      <PagedList
        query={watchlist}
        renderItem={renderRow}
        empty={{
          icon: 'popcorn',
          title: t('watchlist.empty'),
          message: t('watchlist.howToAdd'),
          action: {
            label: t('watchlist.browse'),
            needsNetwork: true,
            onPress: () => goToTab(Routes.Video),
          },
        }}
      />
    </Screen>
  );
}
