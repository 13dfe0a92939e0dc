import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BandedCard, Chip, ListRow, Row } from '../../components';
import { MemberPerkNote } from '../../components/shop';
import { space } from '../../constants/theme';
import {
  formatDate,
  formatDay,
  formatShortDate,
  formatTimeRange,
} from '../../utils/dates';
import { AddressRow } from './AddressRow';

const feeInWords = (feeP, t) =>
  feeP > 0 ? formatRupees(feeP) : t('cart:summary.free');

function Destination({ delivery }) {
  const { t } = useTranslation('checkout');
  if (!delivery.address) {
    return (
      <ListRow
        icon="map-marker-plus-outline"
        title={t('address.none')}
        subtitle={t('address.why')}
        onPress={delivery.addAddress}
      />
    );
  }
  return (
    <AddressRow
      address={delivery.address}
      action={{
        label: t('common:change'),
        spokenLabel: t('address.change'),
        onPress: () => delivery.openSheet('address'),
      }}
    />
  );
}

function SlotRow({ delivery: { options, slot, openSheet } }) {
  const { t } = useTranslation('checkout');
  const { feeP } = options.find(({ type }) => type === 'slot');
  const when = slot
    ? [formatDate(slot.day), formatTimeRange(slot.start, slot.end)]
    : [t('slot.choose')];
  return (
    <ListRow
      icon="calendar-clock-outline"
      title={t('options.slot')}
      subtitle={[...when, feeInWords(feeP, t)].join(' · ')}
      control="radio"
      checked={Boolean(slot)}
      onPress={() => openSheet('slot')}
    />
  );
}

export function DeliveryCard({ cart, delivery }) {
  const { t } = useTranslation('checkout');
  return (
    <BandedCard
      icon="truck-fast-outline"
      title={t('cart:summary.delivery')}
      note={t('cart:items', { count: cart.itemCount })}
      bodyStyle={[styles.body, cart.isMember && styles.noted]}
    >
      <Destination delivery={delivery} />
      <Row style={styles.options}>
        {delivery.options
          .filter(option => option.day)
          .map(({ type, day, feeP }) => (
            <Chip
              key={type}
              ground="paper"
              label={t(`options.${type}`)}
              detail={`${formatDay(day, formatShortDate)}\n${feeInWords(feeP, t)}`}
              selected={type === delivery.option.type}
              onPress={() => delivery.chooseOption(type)}
              style={styles.option}
            />
          ))}
      </Row>
      <SlotRow delivery={delivery} />
      <MemberPerkNote cart={cart} />
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xs, paddingVertical: space.xs },
  noted: { paddingBottom: space.md },
  options: { alignItems: 'stretch' },
  option: { flex: 1 },
});
