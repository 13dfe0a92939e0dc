import { PicturesScreen } from './PicturesScreen';
import { ProductScreen } from './ProductScreen';
import { RateScreen } from './RateScreen';

export const screens = {
  Product: ProductScreen,
  Pictures: PicturesScreen,
  Rate: RateScreen,
};

export { ProductLinks as Host } from './ProductLinks';
