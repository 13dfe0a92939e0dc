import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../constants/theme';

/** How many times its usual size the phone's setting makes the app's text. */
export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
