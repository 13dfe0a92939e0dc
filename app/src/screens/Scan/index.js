import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Scan]: () => require('./ScanScreen').ScanScreen,
};
