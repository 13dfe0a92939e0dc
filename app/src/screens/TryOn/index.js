import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.TryOn]: () => require('./TryOnScreen').TryOnScreen,
};
