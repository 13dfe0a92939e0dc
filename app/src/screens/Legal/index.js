import * as Routes from '../../constants/routes.js';
import { AboutScreen } from './AboutScreen';
import { LegalTextScreen } from './LegalTextScreen';
import { YourDataScreen } from './YourDataScreen';

export const screens = {
  [Routes.About]: AboutScreen,
  [Routes.LegalText]: LegalTextScreen,
  [Routes.YourData]: YourDataScreen,
};
