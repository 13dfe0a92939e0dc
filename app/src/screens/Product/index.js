import * as Routes from '../../constants/routes.js';
import { PicturesScreen } from './PicturesScreen';
import { ProductScreen } from './ProductScreen';
import { RateScreen } from './RateScreen';

export const screens = {
  [Routes.Product]: ProductScreen,
  [Routes.Pictures]: PicturesScreen,
  [Routes.Rate]: RateScreen,
};

export { ProductLinks as Host } from './ProductLinks';
