import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Logo } from './Logo';

/** An EmptyState as a whole page. It needs no navigator, unless it is given `onBack`. */
export function MessagePage({ onBack, ...state }) {
  return (
    <View style={styles.page}>
      <Header back={Boolean(onBack)} onBack={onBack} right={<View />}>
        <View style={styles.logo}>
          <Logo size={36} />
        </View>
      </Header>
      <ScrollView contentContainerStyle={styles.grows}>
        <EmptyState {...state} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  logo: { alignItems: 'center' },
  grows: { flexGrow: 1 },
});
