import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { useServerNow } from '../../api/serverClock';
import { colors, sizes, space } from '../../constants/theme';
import { useJoinAction } from '../../hooks/useJoinAction';
import { dealCountdown, dealStage, timeParts } from '../../utils/deals';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const STRIP_HEIGHT = 40;
const BEFORE_OPENING = [
  'upcoming',
  'upcomingForMember',
  'membersOnly',
  'early',
];

// A screen that lies beneath another stands still.
const useNow = () => useServerNow(useIsFocused());

export function DealCountdown({ deal }) {
  const { t } = useTranslation('product');
  const isMember = useMe().data?.isMember;
  const { isOpen, leftS } = dealCountdown(deal, isMember, useNow());
  const { largest, ...parts } = timeParts(leftS);
  const time = t(`deal.left.${largest}`, parts);
  const label = isOpen
    ? t('deal.endsIn', { time })
    : t('deal.opensIn', { time });
  return (
    <StatusPill
      tone="caution"
      icon="timer-outline"
      label={leftS > 0 ? label : t('deal.over')}
    />
  );
}

/** The brass strip that says who may buy at the deal's price now. */
export function DealStrip({ product, style }) {
  const { t } = useTranslation('product');
  const join = useJoinAction();
  const stage = dealStage(product, useMe().data?.isMember, useNow());
  const isAboutMembers = BEFORE_OPENING.includes(stage);
  const { left, limitPerShopper } = product.deal;
  return (
    <Row style={[styles.strip, style]}>
      <Icon name={isAboutMembers ? 'crown' : 'flash'} size={18} />
      <Text variant="caption" weight="medium" style={styles.words}>
        {t(`deal.stages.${stage}`, {
          left: Math.min(left, product.stock),
          limitPerShopper,
        })}
      </Text>
      {isAboutMembers && join && (
        <Touchable
          label={join.spokenLabel}
          onPress={join.onPress}
          style={styles.join}
        >
          <Text variant="caption" weight="bold">
            {join.label}
          </Text>
          <Icon name="chevron-right" size={18} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: STRIP_HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.md,
    backgroundColor: colors.brass,
  },
  words: { flex: 1 },
  join: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: STRIP_HEIGHT - sizes.touch,
    paddingTop: sizes.touch - STRIP_HEIGHT,
  },
});
