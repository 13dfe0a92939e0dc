import { cartLine } from '@potli/rules/cart.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { cartSaved } from '../../app/src/api/cartStore';
import { Text } from '../../app/src/components/Text';
import { CartScreen } from '../../app/src/screens/Cart/CartScreen';
import { renderScreen } from './support/render';
import { refuse, serve } from './support/server';

jest.mock('../../app/src/components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../app/src/components/Text').Text),
}));

const productNamed = title => ({
  id: title,
  title,
  brand: '',
  options: {},
  images: [],
  isGrocery: title === 'Rice',
  priceP: 10_000,
  mrpP: 10_000,
  stock: 50,
});

const cartOf = (lines, version) => ({
  version,
  lines: lines.map(({ productId, qty }) =>
    cartLine(productNamed(productId), qty),
  ),
});

/** Opens a cart of three lines. The server answers its writes only at `answer(refusal?)`. */
async function openCart() {
  let cart = cartOf(
    ['Mug', 'Pan', 'Rice'].map(productId => ({ productId, qty: 1 })),
    1,
  );
  let release;
  const released = new Promise(resolve => (release = resolve));
  const writes = [];
  serve({
    'GET /cart': () => cart,
    'GET /cart/coupons': () => ({ items: [] }),
    async 'PUT /cart'({ body }) {
      writes.push(
        body.lines.map(line => `${line.qty} ${line.productId}`).join(', '),
      );
      return (await released) ?? (cart = cartOf(body.lines, body.version + 1));
    },
  });
  await renderScreen(CartScreen);
  await screen.findByText('Mug');
  const answer = refusal =>
    act(() => {
      release(refusal);
      return cartSaved();
    });
  return { writes, answer };
}

const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

// An amount's paise are a Text inside its Text.
const wordsOf = children =>
  [children]
    .flat()
    .map(child => (child?.props ? wordsOf(child.props.children) : child))
    .join('');

const expectTotal = total =>
  expect(
    screen.getByRole('button', { name: `Go to checkout ${total}` }),
  ).toBeOnTheScreen();

test('fast taps show at once, stop at ten, and are saved in two writes', async () => {
  const { writes, answer } = await openCart();
  for (let tap = 0; tap < 12; tap++) {
    await press('One more of Pan');
  }
  expectTotal('₹1,200.00');
  await answer();
  expectTotal('₹1,200.00');
  expect(writes).toEqual(['1 Mug, 2 Pan, 1 Rice', '1 Mug, 10 Pan, 1 Rice']);
});

test('changing one line draws only that line and the totals again', async () => {
  const { answer } = await openCart();
  const drawn = () =>
    Text.mock.calls.map(([{ children }]) => wordsOf(children));
  const untouched = ['Mug', 'Rice', 'Grocery · 1 item', 'Earn cashback'];
  expect(drawn()).toEqual(expect.arrayContaining(untouched));

  Text.mockClear();
  await press('One more of Pan');
  expect(drawn()).toEqual(
    expect.arrayContaining(['Pan', 'Shop · 3 items', '₹440.00']),
  );
  expect(drawn()).not.toContain('Your cart');
  await answer();
  expect(drawn().filter(words => untouched.includes(words))).toEqual([]);
});

test('a change that the server refuses is taken back, with the reason', async () => {
  const { answer } = await openCart();
  await press('One more of Pan');
  expectTotal('₹440.00');
  await answer(
    refuse(409, 'notEnoughStock', {
      productIds: ['Pan'],
      title: 'Pan',
      stock: 1,
    }),
  );
  expect(await screen.findByText('Only 1 left of Pan.')).toBeOnTheScreen();
  expectTotal('₹340.00');
});

test('undo puts a removed line back where it was', async () => {
  const { writes, answer } = await openCart();
  await press('Remove Pan');
  await answer();
  await press('Undo');
  await answer();
  expect(writes).toEqual(['1 Mug, 1 Rice', '1 Mug, 1 Pan, 1 Rice']);
});
