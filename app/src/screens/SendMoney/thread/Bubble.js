import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Icon, Row, Text, Touchable } from '../../../components';
import { standingOf, useOpenReceipt } from '../../../components/payment';
import { colors, radii, space } from '../../../constants/theme';
import { formatTime } from '../../../utils/dates';

const ICONS = {
  positive: 'check-circle',
  caution: 'clock',
  negative: 'close-circle',
};

export function Bubble({ transaction }) {
  const { t } = useTranslation('sendMoney');
  const { kind, status, stage, amountP, note, createdAt } = transaction;
  const { name, color = 'positive' } = standingOf(transaction);
  const isReceived = kind === 'received';
  const paidColor = status === 'success' ? 'navy' : 'quiet';
  return (
    <Touchable
      onPress={useOpenReceipt(transaction)}
      style={[styles.bubble, isReceived ? styles.received : styles.sent]}
    >
      <Amount
        variant="hero"
        sign={isReceived ? '+' : ''}
        amountP={amountP}
        color={isReceived ? 'positive' : paidColor}
      />
      {Boolean(note) && <Text>{note}</Text>}
      <Row gap="xs" style={styles.foot}>
        <Icon
          name={isReceived ? 'arrow-down-circle' : ICONS[color]}
          size={16}
          color={color}
        />
        <Text
          variant="caption"
          weight="medium"
          color={color}
          style={styles.standing}
        >
          {t([`thread.standing.${name}`, `transactions:standing.${name}`], {
            context: stage,
          })}
        </Text>
        <Text variant="caption" color="quiet">
          {formatTime(createdAt)}
        </Text>
        <Icon name="chevron-right" size={16} color="quiet" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: '72%',
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.positiveGround,
  },
  sent: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.paper,
  },
  foot: { paddingVertical: space.xs },
  standing: { flexGrow: 1, flexShrink: 1, marginRight: space.md },
});
