import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// A slow double tap, and about the width of a fingertip.
const SHIELD_MS = 500;
const SHIELD_SIZE = 56;

const useLastTap = create(() => ({ spot: null }));

/** Takes a touch's event. A press by a keyboard or a screen reader has no spot, and raises nothing. */
export function raiseShield(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX || pageY) {
    useLastTap.setState({
      spot: { left: pageX - SHIELD_SIZE / 2, top: pageY - SHIELD_SIZE / 2 },
    });
  }
}

const lowerShield = () => useLastTap.setState({ spot: null });

/**
 * For a moment, covers the spot that was just tapped, so that a second tap cannot land on whatever
 * has come under the finger. Further taps keep it up. The app's root has one, and so must each Modal.
 */
export function TapShield() {
  const spot = useLastTap(state => state.spot);
  // Timed from when it is drawn, since a slow phone draws it together with the next screen.
  useEffect(() => {
    if (spot) {
      const timer = setTimeout(lowerShield, SHIELD_MS);
      return () => clearTimeout(timer);
    }
  }, [spot]);
  return (
    spot && (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          onResponderGrant={raiseShield}
          style={[styles.shield, spot]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
