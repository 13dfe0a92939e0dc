import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.About]: () => require('./AboutScreen').AboutScreen,
  [Routes.LegalText]: () => require('./LegalTextScreen').LegalTextScreen,
  [Routes.YourData]: () => require('./YourDataScreen').YourDataScreen,
};
