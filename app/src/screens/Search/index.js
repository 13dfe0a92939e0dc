import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Search]: () => require('./SearchScreen').SearchScreen,
};
