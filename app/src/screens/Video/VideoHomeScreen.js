import { useTranslation } from 'react-i18next';
import { useVideoHome, useWatchlist } from '../../api/video';
import {
  IconButton,
  QueryState,
  Screen,
  SkeletonRows,
  TabHeader,
} from '../../components';
import { Carousel } from '../../components/Carousel';
import { Shelf } from '../../components/Shelf';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { VideoCard } from './VideoCard';

const LEAD_CARD_WIDTH = 296;

function VideoShelf({ videos, cardWidth = 200, ...shelf }) {
  return (
    <Shelf {...shelf}>
      <Carousel
        data={videos}
        renderItem={({ item }) => <VideoCard video={item} width={cardWidth} />}
      />
    </Shelf>
  );
}

export function VideoHomeScreen({ navigation }) {
  const { t } = useTranslation('video');
  const home = useVideoHome();
  useRefetchOnFocus(home);
  // Keeps the watchlist's saved copy current, even if it is never opened online.
  useWatchlist();

  const watchlistButton = (
    <IconButton
      icon="bookmark-outline"
      label={t('watchlist.title')}
      onPress={() => navigation.navigate(Routes.Watchlist)}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common:tabs.Video')} right={watchlistButton} />
      }
      onRefresh={home.refetch}
      savedAt={home.dataUpdatedAt}
    >
      <QueryState
        query={home}
        skeleton={<SkeletonRows count={3} height={184} />}
        isEmpty={({ rows }) => rows.length === 0}
        empty={{
          icon: 'movie-open-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      >
        {({ continueWatching, rows }) => (
          <>
            {continueWatching.length > 0 && (
              <VideoShelf
                title={t('continueWatching')}
                videos={continueWatching}
              />
            )}
            {rows.map(({ kind, items }, index) => (
              <VideoShelf
                key={kind}
                title={t(`rows.${kind}`)}
                videos={items}
                cardWidth={index === 0 ? LEAD_CARD_WIDTH : undefined}
                onSeeAll={() =>
                  navigation.navigate(Routes.VideosOfKind, { kind })
                }
              />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
