import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { AboveKeyboard } from '../device/AboveKeyboard';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Footer, useBottomSpace } from './Footer';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';

// At the very top there is no place to keep, and what arrives there should be seen.
const KEPT_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };

/**
 * With `scroll={false}` the children fill the screen with no padding, as a list needs. With
 * `keepsPlace`, children that appear above those in view do not push them down.
 */
export function Screen({
  title,
  right,
  back,
  onBack,
  header = <Header title={title} right={right} back={back} onBack={onBack} />,
  footer,
  scroll = true,
  scrollRef,
  keepsPlace,
  onRefresh,
  savedAt,
  offlineBanner = true,
  ground = 'canvas',
  contentStyle,
  children,
}) {
  const bottomSpace = useBottomSpace();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: colors[ground] }]}>
      {header}
      {offlineBanner && <OfflineBanner savedAt={savedAt} />}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          maintainVisibleContentPosition={keepsPlace ? KEPT_PLACE : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: bottomSpace },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <Footer>{footer}</Footer>}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
