import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disc, Icon, Text, Touchable } from '../../components';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';

export function ScanCard() {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(Routes.Scan)}
      style={styles.card}
    >
      <View style={styles.gleam} />
      <Disc size={80} color="navy" style={styles.tile}>
        <Icon name="qrcode-scan" size={48} color="brass" />
      </Disc>
      <View style={styles.words}>
        <Text variant="hero">{t('scan:title')}</Text>
        <Text variant="label">{t('anyCode')}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.product,
    backgroundColor: colors.brass,
    overflow: 'hidden',
  },
  gleam: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 130,
    height: 100,
    borderBottomLeftRadius: 100,
    backgroundColor: colors.white,
    opacity: 0.2,
  },
  tile: { borderRadius: radii.product },
  words: { flex: 1 },
});
