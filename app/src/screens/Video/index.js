import * as Routes from '../../constants/routes.js';
import { PlayerScreen } from './player/PlayerScreen';
import { TitleScreen } from './TitleScreen';
import { VideoHomeScreen } from './VideoHomeScreen';
import { VideosOfKindScreen } from './VideosOfKindScreen';
import { WatchlistScreen } from './WatchlistScreen';

export const screens = {
  [Routes.Video]: VideoHomeScreen,
  [Routes.VideosOfKind]: VideosOfKindScreen,
  [Routes.Title]: TitleScreen,
  [Routes.Watchlist]: WatchlistScreen,
  // A swipe along the seek bar must not close it.
  [Routes.Player]: {
    component: PlayerScreen,
    options: { gestureEnabled: false },
  },
};
