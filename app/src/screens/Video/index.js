import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Video]: () => require('./VideoHomeScreen').VideoHomeScreen,
  [Routes.VideosOfKind]: () =>
    require('./VideosOfKindScreen').VideosOfKindScreen,
  [Routes.Title]: () => require('./TitleScreen').TitleScreen,
  [Routes.Watchlist]: () => require('./WatchlistScreen').WatchlistScreen,
  // A swipe along the seek bar must not close it.
  [Routes.Player]: {
    getComponent: () => require('./player/PlayerScreen').PlayerScreen,
    options: { gestureEnabled: false },
  },
};
