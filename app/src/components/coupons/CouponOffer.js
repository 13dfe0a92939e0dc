import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { errorMessage } from '../../i18n';
import { formatShortDate, formatTime } from '../../utils/dates';
import { LinkButton, Row, StatusPill, Text } from '..';

const termsOf = (offer, t) => [
  t(`kinds.${offer.kind}`, offer),
  offer.maxOffP && t('terms.upTo', offer),
  ...offer.categories,
  ...offer.brands,
  offer.minimumP > 0 && t('terms.from', offer),
  offer.firstOrderOnly && t('terms.firstOrder'),
  offer.endsAt &&
    t('terms.ends', {
      date: formatShortDate(offer.endsAt),
      time: formatTime(offer.endsAt),
    }),
];

export function CouponOffer({ offer, isChosen, isBusy, onApply }) {
  const { t } = useTranslation('coupons');
  const { code, refusal } = offer;
  return (
    <Row gap="md" style={styles.offer}>
      <View accessible style={styles.words}>
        <Text variant="strong" color={refusal ? 'quiet' : 'navy'}>
          {code}
        </Text>
        <Text variant="caption" color="quiet">
          {termsOf(offer, t).filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          color={refusal ? 'caution' : 'positive'}
        >
          {refusal ? errorMessage(refusal) : t('saves', offer)}
        </Text>
      </View>
      {!refusal &&
        (isChosen ? (
          <StatusPill tone="positive" icon="check" label={t('chosen')} />
        ) : (
          <LinkButton
            label={t('apply')}
            spokenLabel={t('applyOne', { code })}
            disabled={isBusy}
            onPress={onApply}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: { paddingVertical: space.md },
  words: { flex: 1 },
});
