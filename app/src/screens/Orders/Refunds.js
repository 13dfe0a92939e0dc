import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, LinkButton, Row, Text } from '../../components';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space, tones } from '../../constants/theme';
import { formatShortDate } from '../../utils/dates';
import { unbroken } from '../../utils/unbroken';

const LOOKS = {
  landed: { ...tones.positive, icon: 'check-circle' },
  onItsWay: { ...tones.caution, icon: 'clock-outline' },
  refused: { ...tones.negative, icon: 'alert-circle-outline' },
};

/** A refund's wallet part lands at once, and its bank part later, so each is a row. */
const partsOf = ({ amountP, walletP, ...refund }) =>
  [
    { ...refund, to: 'wallet', amountP: walletP, landedAt: refund.createdAt },
    { ...refund, to: 'bank', amountP: amountP - walletP },
  ].filter(part => part.amountP > 0);

function Part({ to, amountP, landedAt, refusedAt, paymentId }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const waiting = refusedAt ? 'refused' : 'onItsWay';
  const { ink, ground, icon } = LOOKS[landedAt ? 'landed' : waiting];
  return (
    <Row style={[styles.part, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={16} color={ink} />
      <Text variant="caption" weight="medium" color={ink} style={styles.words}>
        {landedAt
          ? t(`refunds.landed.${to}`, {
              amountP,
              date: unbroken(formatShortDate(landedAt)),
            })
          : t(`refunds.${waiting}`, { amountP })}
      </Text>
      {!landedAt && waiting === 'refused' && (
        <LinkButton
          inline
          label={t('refunds.choose')}
          onPress={() => navigation.navigate(Routes.Payment, { id: paymentId })}
        />
      )}
    </Row>
  );
}

export const Refunds = ({ refunds }) => (
  <View style={styles.list}>
    {refunds.flatMap(partsOf).map(part => (
      <Part key={part.id + part.to} {...part} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingVertical: space.md },
  part: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  words: { flex: 1 },
});
