import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../constants/theme';

/** Decoration only: whatever an icon means is also in a label. */
export function Icon({ name, size = 22, color = 'navy', style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
