import { istDay, startOfIstDay } from '@potli/rules/time.js';
import {
  colors,
  fonts,
  radii,
  space,
} from '../../../../app/src/constants/theme';

const LOOK = {
  padding: space.lg,
  border: `1px solid ${colors.hairline}`,
  borderRadius: radii.field,
  color: colors.navy,
  fontFamily: fonts.medium,
  fontSize: 16,
};

// Asked for only on Android.
export const DateTimePickerAndroid = null;

/** The browser's own date field, in the one zone that the app asks for. */
export default function DateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onValueChange,
  accessibilityLabel,
}) {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={istDay(value)}
      min={istDay(minimumDate)}
      max={istDay(maximumDate)}
      onChange={event =>
        event.target.value &&
        onValueChange(event, startOfIstDay(event.target.value))
      }
      style={LOOK}
    />
  );
}
