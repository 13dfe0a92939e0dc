import { StyleSheet, View } from 'react-native-web';

export const GestureHandlerRootView = props => (
  <View style={styles.root} {...props} />
);

const styles = StyleSheet.create({ root: { flex: 1 } });
