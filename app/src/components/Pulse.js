import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Pulse({ style }) {
  const isStill = useReducedMotion();
  return <Animated.View style={[style, !isStill && PULSE]} />;
}
