import { addDays, istDay, startOfIstDay } from '@potli/rules/time.js';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FlightSearchScreen } from '../../app/src/screens/Flights/FlightSearchScreen';
import { currentRoute, renderScreen } from './support/render';
import { serve } from './support/server';

test('the phone’s own calendar picks a day in India', async () => {
  serve({});
  await renderScreen(FlightSearchScreen, { leadsTo: ['FlightResults'] });
  await userEvent.press(screen.getByRole('button', { name: /^Date,/ }));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getAllByLabelText('Date').at(-1).props;
  expect(picker.timeZoneName).toBe('Asia/Kolkata');

  const date = addDays(istDay(new Date()), 20);
  await act(async () => picker.onValueChange({}, startOfIstDay(date)));
  if (Platform.OS === 'ios') {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  await userEvent.press(screen.getByRole('button', { name: 'Search flights' }));
  expect(currentRoute()).toMatchObject({
    name: 'FlightResults',
    params: { date },
  });
});
