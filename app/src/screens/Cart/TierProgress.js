import { formatRupees } from '@potli/rules';
import {
  CASHBACK_TIERS,
  cashbackFor,
  nextCashbackTier,
} from '@potli/rules/cashback.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disc, Icon, Row, Text } from '../../components';
import { colors, radii, space } from '../../constants/theme';

const STOP_SIZE = 18;
const TRACK_HEIGHT = 8;

// The tiers are evenly spaced, and the bar runs half a step past the last.
const STEP_P = CASHBACK_TIERS[0].fromP;
const FULL_BAR_P = (CASHBACK_TIERS.length + 0.5) * STEP_P;

function Stop({ tier, isReached }) {
  return (
    <View style={styles.stop}>
      <Disc
        size={STOP_SIZE}
        color={isReached ? 'positive' : 'paper'}
        style={[styles.mark, !isReached && styles.ahead]}
      >
        {isReached && <Icon name="check-bold" size={12} color="white" />}
      </Disc>
      <Text
        variant="caption"
        weight="bold"
        color={isReached ? 'positive' : 'navy'}
      >
        {tier.percent}%
      </Text>
      <Text variant="caption" color="quiet" align="center">
        {formatRupees(tier.fromP)}
      </Text>
    </View>
  );
}

/** The cashback that a grocery basket earns, and what is missing for the next tier. */
export function TierProgress({ groceryP }) {
  const { t } = useTranslation('cart');
  const cashbackP = cashbackFor(groceryP);
  const next = nextCashbackTier(groceryP);
  const width = `${Math.min(groceryP / FULL_BAR_P, 1) * 100}%`;
  return (
    <View style={styles.tiers}>
      <Row accessible gap="xs" spread wrap>
        <Text variant="strong" color="positive">
          {cashbackP > 0 ? t('tier.earned', { cashbackP }) : t('tier.none')}
        </Text>
        <Text variant="caption" weight="medium">
          {next ? t('tier.next', next) : t('tier.top')}
        </Text>
      </Row>
      <View aria-hidden style={styles.stops}>
        <View style={styles.track}>
          <View style={[styles.filled, { width }]} />
        </View>
        <View style={styles.lead} />
        {CASHBACK_TIERS.map(tier => (
          <Stop
            key={tier.percent}
            tier={tier}
            isReached={groceryP >= tier.fromP}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiers: { gap: space.sm, paddingVertical: space.md },
  stops: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: (STOP_SIZE - TRACK_HEIGHT) / 2,
    width: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
  filled: {
    height: TRACK_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.positive,
  },
  lead: { flex: 0.5 },
  stop: { flex: 1, alignItems: 'center' },
  mark: { marginBottom: space.xs },
  ahead: { borderWidth: 2, borderColor: colors.quiet },
});
