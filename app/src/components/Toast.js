import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { AboveKeyboard } from '../device/AboveKeyboard';
import { hideToast } from '../utils/alerts';
import { useBottomSpace } from './Footer';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { Text } from './Text';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;
// Clears the tab bar or a pinned button.
const LIFT = 80;

export function Toast({ toast }) {
  const { message, action } = toast;
  const marginBottom = useBottomSpace() + LIFT;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <AboveKeyboard style={[StyleSheet.absoluteFill, styles.layer]}>
      <Row
        role="status"
        gap="md"
        style={[styles.toast, { marginBottom }, !action && styles.untouchable]}
      >
        <Text color="white" style={styles.message}>
          {message}
        </Text>
        {action && (
          <LinkButton inline color="brass" label={action.label} onPress={act} />
        )}
      </Row>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.touch,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.band,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1 },
});
