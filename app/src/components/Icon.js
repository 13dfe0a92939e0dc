import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { colors } from '../constants/theme';

/** Decoration only: whatever an icon means is also in a label. */
export const Icon = memo(({ name, size = 22, color = 'navy', style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
    style={style}
  />
));
