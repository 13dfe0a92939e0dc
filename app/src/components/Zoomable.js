import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const SHORTEST_SWIPE = 60;

/** Lets a square of `size` points be pinched, double-tapped and dragged. Unzoomed, a swipe calls `onSwipe` with 1 or -1. */
export function Zoomable({ size, onSwipe, children }) {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const keptInView = offset => {
    'worklet';
    const reach = (size * (zoom.value - 1)) / 2;
    return clamp(offset, -reach, reach);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.value = clamp(zoom.value * scaleChange, 1, MAX_ZOOM);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      zoom.value = withTiming(zoom.value > 1 ? 1 : DOUBLE_TAP_ZOOM);
    });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.value = keptInView(x.value + changeX);
      y.value = keptInView(y.value + changeY);
    });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, isComplete) => {
      if (
        isComplete &&
        zoom.value === 1 &&
        Math.abs(translationX) > SHORTEST_SWIPE
      ) {
        onSwipe(-Math.sign(translationX));
      }
    });

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: keptInView(x.value) },
      { translateY: keptInView(y.value) },
      { scale: zoom.value },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        doubleTap,
        Gesture.Simultaneous(pinch, drag, swipe),
      )}
    >
      <View collapsable={false} style={styles.stage}>
        <Animated.View testID="zoomed" style={zoomed}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
