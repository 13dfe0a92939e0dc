import { addSeconds, DAY_S, istDay, startOfIstDay } from '@potli/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { DateTimePicker, DateTimePickerAndroid } from '../device/datePicker';
import { formatFullDate } from '../utils/dates';
import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

/** Picks a day of India's calendar, as YYYY-MM-DD: in Android's own dialog, or on iOS's calendar in a sheet. */
export function DayField({ label, day, firstDay, lastDay, error, onChange }) {
  const { t, i18n } = useTranslation('common');
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const picker = {
    mode: 'date',
    timeZoneName: 'Asia/Kolkata',
    value: startOfIstDay(day),
    minimumDate: startOfIstDay(firstDay),
    maximumDate: addSeconds(startOfIstDay(lastDay), DAY_S - 1),
    onValueChange: (_event, date) => onChange(istDay(date)),
  };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open(picker)
      : setOpen(true);

  return (
    <>
      <SelectField
        icon="calendar-month-outline"
        label={label}
        value={formatFullDate(day)}
        error={error}
        onPress={open}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={close}
        footer={<Button label={t('done')} onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          locale={`${i18n.language}-IN`}
          themeVariant="light"
          accentColor={colors.link}
          accessibilityLabel={label}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
