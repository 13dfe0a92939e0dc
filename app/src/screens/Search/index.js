import * as Routes from '../../constants/routes.js';
// Signing out must forget these even if no search has been opened since the app started.
import '../../stores/recentSearches';

export const screens = {
  [Routes.Search]: () => require('./SearchScreen').SearchScreen,
};
