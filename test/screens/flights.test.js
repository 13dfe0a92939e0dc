import { addDays, istDay, startOfIstDay } from '@potli/rules/time.js';
import { screen, userEvent } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { FlightSearchScreen } from '../../app/src/screens/Flights/FlightSearchScreen';
import { nativeView, sendFromView } from './support/nativeViews';
import { currentRoute, renderScreen } from './support/render';
import { serve } from './support/server';

const press = name => userEvent.press(screen.getByRole('button', { name }));

/** Gives what the calendar was opened with. */
const pickDay = Platform.select({
  async android(timestamp) {
    const { open } = NativeModules.RNCDatePicker;
    open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await press(/^Date,/);
    return open.mock.lastCall[0];
  },
  async ios(timestamp) {
    await press(/^Date,/);
    const { props } = nativeView('RNDateTimePicker');
    await sendFromView('RNDateTimePicker', 'onChange', { timestamp });
    await press('Done');
    return props;
  },
});

test('the phone’s own calendar picks a day in India', async () => {
  serve({});
  await renderScreen(FlightSearchScreen, { leadsTo: ['FlightResults'] });
  const date = addDays(istDay(new Date()), 20);
  const calendar = await pickDay(startOfIstDay(date).getTime());
  expect(calendar.timeZoneName).toBe('Asia/Kolkata');

  await press('Search flights');
  expect(currentRoute()).toMatchObject({
    name: 'FlightResults',
    params: { date },
  });
});
