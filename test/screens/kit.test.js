import { onlineManager, useQuery } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { api } from '../../app/src/api/client';
import { usePagedQuery } from '../../app/src/api/paging';
import {
  Avatar,
  Button,
  Field,
  ListRow,
  PagedList,
  QueryState,
  Screen,
  Text,
  Timeline,
} from '../../app/src/components';
import { confirm, showToast } from '../../app/src/utils/alerts';
import { renderInApp, renderScreen } from './support/render';
import { refuse, serve } from './support/server';

const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));
const setOnline = isOnline =>
  act(async () => onlineManager.setOnline(isOnline));

test.each([
  [{}, 1],
  [{ loading: true }, 0],
  [{ disabled: true }, 0],
])('a button with %j takes %i presses', async (props, presses) => {
  const onPress = jest.fn();
  await renderInApp(
    <Button label="Pay" amountP={12345678} onPress={onPress} {...props} />,
  );
  await press('Pay ₹1,23,456.78');
  expect(onPress).toHaveBeenCalledTimes(presses);
});

test('a disabled control gives its reason', async () => {
  await renderInApp(
    <>
      <Button needsNetwork label="Pay" />
      <ListRow
        title="EMI"
        control="radio"
        disabled
        reason="Needs ₹3,000"
        onPress={jest.fn()}
      />
    </>,
  );
  expect(screen.getByRole('radio', { name: 'Needs ₹3,000' })).toBeDisabled();
  expect(screen.getByRole('button')).toBeEnabled();
  await setOnline(false);
  expect(screen.getByRole('button')).toBeDisabled();
  expect(
    screen.getByText('Available when you’re back online'),
  ).toBeOnTheScreen();
});

test('a masked field takes Devanagari digits and pasted spaces', async () => {
  const onChangeText = jest.fn();
  await renderInApp(
    <Field
      label="Pincode"
      mask={Array(6).fill(/\d/)}
      onChangeText={onChangeText}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Pincode'), '\u200e५६० 038');
  expect(onChangeText).toHaveBeenCalledWith('560038');
});

test.each([
  ['Rohan Vasant Kulkarni', 'RK'],
  ['meera', 'M'],
  ['मीरा नायर', 'मन'],
  ['😀 (Office) Ravi', 'OR'],
])('the avatar of %s reads %s', async (name, initials) => {
  await renderInApp(<Avatar name={name} />);
  expect(
    screen.getByText(initials, { includeHiddenElements: true }),
  ).toBeTruthy();
});

test('a timeline says each step’s state in words', async () => {
  await renderInApp(
    <Timeline
      steps={[
        { title: 'Packed', state: 'done', time: '1:20 pm' },
        { title: 'Shipped', state: 'upcoming' },
      ]}
    />,
  );
  expect(screen.getByLabelText('Packed, done, 1:20 pm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shipped, still to come')).toBeOnTheScreen();
});

function Things() {
  const query = useQuery({
    queryKey: ['things'],
    queryFn: () => api.get('/things'),
  });
  return (
    <Screen title="Things">
      <QueryState query={query} empty={{ title: 'No things' }}>
        {({ items }) => <Text>{items.join()}</Text>}
      </QueryState>
    </Screen>
  );
}

test('a query passes through offline, error, loading and empty, and then keeps what it has', async () => {
  serve({
    'GET /things': refuse(500, 'serverError', { message: 'Our fault.' }),
  });
  await setOnline(false);
  await renderScreen(Things);
  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('Our fault.')).toBeOnTheScreen();

  let answer;
  serve({ 'GET /things': () => new Promise(resolve => (answer = resolve)) });
  await press('Retry');
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  answer({ items: [] });
  expect(await screen.findByText('No things')).toBeOnTheScreen();

  serve({ 'GET /things': { items: ['kettle'] } });
  await setOnline(false);
  await setOnline(true);
  await screen.findByText('kettle');
  await setOnline(false);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('kettle')).toBeOnTheScreen();
});

const renderThing = ({ item }) => <Text>{item.id}</Text>;

function PagedThings() {
  const query = usePagedQuery({ queryKey: ['things'], path: '/things' });
  return <PagedList query={query} renderItem={renderThing} />;
}

test('a paged list follows the cursor, and offers Retry for a page that failed', async () => {
  const withSecondPage = page => ({
    'GET /things': ({ params }) =>
      params.cursor === 'first'
        ? page
        : { items: [{ id: 'first' }], nextCursor: 'first' },
  });
  serve(withSecondPage(refuse(503, 'unavailable')));
  await renderScreen(PagedThings);
  fireEvent(await screen.findByText('first'), 'endReached');
  await screen.findByText('Retry');

  serve(withSecondPage({ items: [{ id: 'second' }], nextCursor: null }));
  await press('Retry');
  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test.each([
  ['Remove', true],
  ['Cancel', false],
])('%s answers a question with %s', async (label, agreed) => {
  await renderInApp(null);
  let answer;
  act(() => {
    answer = confirm({ title: 'Remove it?', confirmLabel: 'Remove' });
  });
  await press(label);
  expect(await answer).toBe(agreed);
  expect(screen.queryByText('Remove it?')).toBeNull();
});

test('a toast’s action runs once and closes it', async () => {
  const onPress = jest.fn();
  await renderInApp(null);
  act(() => showToast('Removed', { action: { label: 'Undo', onPress } }));
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
