import { act, fireEvent, screen } from '@testing-library/react-native';
import { Suspense, use } from 'react';
import { Platform, ScrollView } from 'react-native';
import { ListRow } from '../../app/src/components';
import { BandedList } from '../../app/src/components/BandedList';
import { PickerScreen } from '../../app/src/components/PickerScreen';
import { renderScreen } from './support/render';

const PEOPLE = Array.from({ length: 300 }, (_, place) => ({
  name: `Person ${place}`,
}));
const ROW = { x: 0, y: 0, width: 400, height: 100 };
const NEVER = new Promise(() => {});

// It holds a search's render open, as a slow phone does for a while.
const Unfinished = ({ searched }) => (searched ? use(NEVER) : null);

const SlowPicker = () => (
  <PickerScreen title="People" searchLabel="Find">
    {searched => (
      <Suspense>
        <BandedList
          rows={PEOPLE.filter(({ name }) => name.includes(searched))}
          keyOf={({ name }) => name}
          renderRow={({ name }) => <ListRow title={name} />}
        />
        <Unfinished searched={searched} />
      </Suspense>
    )}
  </PickerScreen>
);

const list = () => screen.UNSAFE_getByType(ScrollView);

const scrollTo = y =>
  fireEvent.scroll(list(), { nativeEvent: { contentOffset: { x: 0, y } } });

describe('while a search’s shorter list is still being drawn', () => {
  beforeEach(async () => {
    await renderScreen(SlowPicker);
    await screen.findByText('Person 5');
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Find'), '299'),
    );
  });

  test('a row of the old list can report its size', async () => {
    await act(async () =>
      fireEvent(screen.getByText('Person 5'), 'layout', {
        nativeEvent: { layout: ROW },
      }),
    );
    expect(screen.getByText('Person 5')).toBeOnTheScreen();
  });

  test('the old list can be scrolled', async () => {
    await act(async () => scrollTo(50 * ROW.height));
    expect(screen.queryByText('Person 5')).toBeNull();
    expect(screen.getAllByText(/^Person \d\d$/).length).toBeGreaterThan(8);
  });
});

if (Platform.OS === 'android') {
  test('a list hears its last scroll event, which Android drops under a throttle of 17 ms or more', async () => {
    await renderScreen(SlowPicker);
    expect(list().props.scrollEventThrottle).toBeLessThan(17);
  });
}
