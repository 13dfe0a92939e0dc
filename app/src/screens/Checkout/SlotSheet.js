import { HOUR_S, startOfIstDay } from '@potli/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Icon, Row, Sheet, Text } from '../../components';
import { space } from '../../constants/theme';
import {
  formatDay,
  formatShortDate,
  formatTimeRange,
  formatWeekday,
} from '../../utils/dates';

const FEW_PLACES = 5;

const PARTS_OF_DAY = [
  { name: 'morning', icon: 'weather-sunset-up', untilHour: 12 },
  { name: 'afternoon', icon: 'white-balance-sunny', untilHour: 16 },
  { name: 'evening', icon: 'weather-night', untilHour: 24 },
];

function partOfDay({ day, start }) {
  const hour = (new Date(start) - startOfIstDay(day)) / 1000 / HOUR_S;
  return PARTS_OF_DAY.find(part => hour < part.untilHour);
}

const hoursOf = slot => formatTimeRange(slot.start, slot.end);

function SlotChip({ slot, selected, onPress }) {
  const { t } = useTranslation('checkout');
  const { left } = slot;
  const isScarce = left > 0 && left <= FEW_PLACES;
  const open = selected ? t('slot.selected') : t('slot.available');
  const room = left === 0 ? t('slot.full') : open;
  return (
    <Chip
      ground="paper"
      icon={selected ? 'check-circle' : undefined}
      label={hoursOf(slot)}
      detail={isScarce ? t('slot.few', { left }) : room}
      detailColor={isScarce ? 'caution' : 'quiet'}
      selected={selected}
      disabled={left === 0}
      onPress={onPress}
      style={styles.slot}
    />
  );
}

function PartOfDay({ part, slots, picked, onPick }) {
  const { t } = useTranslation('checkout');
  return (
    slots.length > 0 && (
      <View style={styles.part}>
        <Row>
          <Icon name={part.icon} size={18} color="quiet" />
          <Text role="heading" variant="label" color="quiet">
            {t(`slot.parts.${part.name}`)}
          </Text>
        </Row>
        <Row wrap>
          {slots.map(slot => (
            <SlotChip
              key={slot.start}
              slot={slot}
              selected={slot === picked}
              onPress={() => onPick(slot.start)}
            />
          ))}
        </Row>
      </View>
    )
  );
}

export function SlotSheet({ page: { slots, cart }, delivery }) {
  const { t } = useTranslation('checkout');
  const open = slots.filter(slot => slot.left > 0);
  const [shownDay, setShownDay] = useState(
    (delivery.slot ?? open[0] ?? slots[0]).day,
  );
  const [start, setStart] = useState(delivery.slot?.start);
  const picked = open.find(slot => slot.start === start);
  const items = t('cart:items', { count: cart.itemCount });

  return (
    <Sheet
      visible
      title={t('slot.title')}
      subtitle={
        delivery.address ? t('slot.for', { ...delivery.address, items }) : items
      }
      onClose={delivery.closeSheet}
      footer={
        <Button
          label={t('slot.confirm')}
          detail={picked && `${formatWeekday(picked.day)}, ${hoursOf(picked)}`}
          disabled={!picked}
          reason={open.length === 0 && t('slot.allFull')}
          onPress={() => delivery.chooseOption('slot', start)}
        />
      }
    >
      <Row>
        {[...new Set(slots.map(slot => slot.day))].map(day => (
          <Chip
            key={day}
            label={formatShortDate(day)}
            detail={formatDay(day, formatWeekday)}
            selected={day === shownDay}
            onPress={() => setShownDay(day)}
            style={styles.day}
          />
        ))}
      </Row>
      {PARTS_OF_DAY.map(part => (
        <PartOfDay
          key={part.name}
          part={part}
          slots={slots.filter(
            slot => slot.day === shownDay && partOfDay(slot) === part,
          )}
          picked={picked}
          onPick={setStart}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  part: { gap: space.sm },
  slot: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch' },
});
