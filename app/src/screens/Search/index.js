import * as Routes from '../../constants/routes.js';
import { SearchScreen } from './SearchScreen';

export const screens = { [Routes.Search]: SearchScreen };
