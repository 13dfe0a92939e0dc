import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Button } from './Button';
import { TapShield } from './TapShield';
import { Text } from './Text';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}) {
  const { t } = useTranslation('common');
  const decline = () => answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={decline}
    >
      <ScrollView
        contentContainerStyle={styles.scrim}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && <Text color="quiet">{message}</Text>}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
            style={styles.firstButton}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={decline}
          />
        </View>
      </ScrollView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: space.sm,
    padding: space.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  firstButton: { marginTop: space.md },
});
