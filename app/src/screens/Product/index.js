import * as Routes from '../../constants/routes.js';
import '../../stores/askedPincode';

export const screens = {
  [Routes.Product]: () => require('./ProductScreen').ProductScreen,
  [Routes.Pictures]: () => require('./PicturesScreen').PicturesScreen,
  [Routes.Rate]: () => require('./RateScreen').RateScreen,
};

export { ProductLinks as Host } from './ProductLinks';
