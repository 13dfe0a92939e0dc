import { SearchScreen } from './SearchScreen';

export const screens = { Search: SearchScreen };
