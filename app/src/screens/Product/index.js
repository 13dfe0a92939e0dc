import { ProductScreen } from './ProductScreen';
import { RateScreen } from './RateScreen';

export const screens = { Product: ProductScreen, Rate: RateScreen };
