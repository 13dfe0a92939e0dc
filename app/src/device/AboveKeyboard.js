import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useKeyboard = create(() => ({ top: 0 }));

// Only iOS gives warning.
const when = Platform.OS === 'ios' ? 'Will' : 'Did';

function follow(change, topOf) {
  Keyboard.addListener(`keyboard${when}${change}`, event => {
    Keyboard.scheduleLayoutAnimation(event);
    useKeyboard.setState({ top: topOf(event) });
  });
}

follow('Show', event => event.endCoordinates.screenY);
follow('Hide', () => 0);

/**
 * For a view that reaches the foot of the window. React Native's KeyboardAvoidingView misses a
 * keyboard that opened before it mounted, as under a form's toast or the next step's screen.
 */
export function AboveKeyboard({ style, ...props }) {
  const top = useKeyboard(keyboard => keyboard.top);
  const { height } = useSafeAreaFrame();
  const paddingBottom = top && Math.max(height - top, 0);
  return <View style={[style, { paddingBottom }]} {...props} />;
}
