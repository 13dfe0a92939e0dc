import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { Logo } from './Logo';

/** Continues the phone's launch screen while the saved sign-in is read. */
export function Splash() {
  return (
    <View style={styles.splash}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
});
