import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { FieldInput } from './Field';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

// The library's own three announce themselves in English; the title and the close button speak for the sheet.
const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

function Heading({ title, subtitle, onClose }) {
  const { t } = useTranslation('common');
  return (
    <Row style={styles.heading}>
      <View style={styles.fill}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="quiet">{subtitle}</Text>}
      </View>
      <IconButton
        icon="close"
        variant="paper"
        label={t('close')}
        onPress={onClose}
      />
    </Row>
  );
}

function OpenSheet({ title, subtitle, footer, onClose, children }) {
  const modal = useRef(null);
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + space.xxl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // Once unmounted, it slides away by itself and has nothing left to report.
      onDismiss={() => modal.current && onClose()}
    >
      <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
        <FieldInput value={BottomSheetTextInput}>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
          >
            <View>
              <Heading title={title} subtitle={subtitle} onClose={onClose} />
            </View>
            <View
              style={[
                styles.content,
                { paddingBottom: space.lg + (footer ? footerHeight : bottom) },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          {footer && (
            <Footer
              style={styles.footer}
              onLayout={({ nativeEvent }) =>
                setFooterHeight(nativeEvent.layout.height)
              }
            >
              {footer}
            </Footer>
          )}
        </FieldInput>
      </View>
    </BottomSheetModal>
  );
}

/** `sheets` are the props of each open sheet, by its id. */
export const SheetLayer = ({ sheets }) => (
  <BottomSheetModalProvider>
    {Object.entries(sheets).map(([id, props]) => (
      <OpenSheet key={id} {...props} />
    ))}
  </BottomSheetModalProvider>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    marginBottom: space.md,
    borderRadius: radii.round,
    backgroundColor: colors.dim,
  },
  heading: {
    paddingLeft: space.gutter,
    paddingRight: space.md,
    paddingBottom: space.md,
    backgroundColor: colors.canvas,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
