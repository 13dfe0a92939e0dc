import { useState } from 'react';
import { View } from 'react-native';

// As much of Reanimated as the app and the gesture library draw with. Nothing moves.

export const useReducedMotion = () => true;
export const useSharedValue = value => useState({ value })[0];
export const useAnimatedStyle = () => ({});
export const useEvent = () => () => {};

export default { View, createAnimatedComponent: Component => Component };
