import { View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { sharedStyle } from '../utils/sharedStyle';

const discOf = sharedStyle((size, color) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.round,
  backgroundColor: colors[color],
}));

/** A circle with its child in the middle. */
export function Disc({ size, color, style, ...props }) {
  return <View style={[discOf(size, color), style]} {...props} />;
}
