import { PlayerScreen } from './player/PlayerScreen';
import { TitleScreen } from './TitleScreen';
import { VideoHomeScreen } from './VideoHomeScreen';
import { VideosOfKindScreen } from './VideosOfKindScreen';
import { WatchlistScreen } from './WatchlistScreen';

export const screens = {
  Video: VideoHomeScreen,
  VideosOfKind: VideosOfKindScreen,
  Title: TitleScreen,
  Watchlist: WatchlistScreen,
  // A swipe along the seek bar must not close it.
  Player: { component: PlayerScreen, options: { gestureEnabled: false } },
};
