import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { setServerClock } from '../../app/src/api/serverClock';
import { ProductPicture } from '../../app/src/components/ProductPicture';
import { ProductScreen } from '../../app/src/screens/Product/ProductScreen';
import { RateScreen } from '../../app/src/screens/Product/RateScreen';
import { HomeScreen } from '../../app/src/screens/Shop/HomeScreen';
import { dealStage } from '../../app/src/utils/deals';
import { optionAxes } from '../../app/src/utils/variants';
import { currentRoute, renderInApp, renderScreen } from './support/render';
import { refuse, serve } from './support/server';

const at = clock => `2027-01-08T${clock}Z`;

const DEAL = {
  priceP: 199_900,
  membersFrom: at('11:30:00'),
  startsAt: at('12:00:00'),
  endsAt: at('14:00:00'),
  left: 20,
  leftForYou: 2,
  limitPerShopper: 2,
};

const PRODUCT = {
  id: 'p1',
  title: 'Air headphones',
  brand: '',
  category: '',
  subcategory: '',
  description: '',
  options: {},
  images: [],
  priceP: 449_900,
  mrpP: 449_900,
  rating: 0,
  ratingCount: 0,
  stock: 50,
  deal: null,
  variants: [],
};

const serveShop = routes =>
  serve({
    'GET /cart': { lines: [], version: 0 },
    'GET /products/p1': PRODUCT,
    'GET /products/p1/ratings': { items: [], mine: null, canRate: true },
    ...routes,
  });

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('a picture is asked for at the size shown, and a broken one gives way to the placeholder', async () => {
  await renderInApp(<ProductPicture image="/pictures/7" size={50} />);
  const hidden = { includeHiddenElements: true };
  const picture = screen.getByTestId('picture', hidden);
  expect(picture.props.source.uri).toContain(`?w=${50 * PixelRatio.get()}`);
  fireEvent(picture, 'error');
  expect(screen.getByTestId('placeholder', hidden)).toBeTruthy();
});

test('Home offers Retry when it fails, and asks a new shopper for an address', async () => {
  const replies = [
    refuse(429, 'tooManyRequests', { retryAfterS: 60 }),
    { now: at('10:00:00'), address: null, categories: [], deals: [], rows: [] },
  ];
  serveShop({ 'GET /home': () => replies.shift() });
  await renderScreen(HomeScreen, { leadsTo: ['AddressForm'] });
  await press('Retry');
  expect(
    await screen.findByText('Nothing on the shelves yet'),
  ).toBeOnTheScreen();
  await press(/Add your address/);
  expect(currentRoute().name).toBe('AddressForm');
});

test('the price is asked for again the moment a deal opens', async () => {
  let priceP = PRODUCT.priceP;
  serveShop({
    'GET /products/p1': () => ({ ...PRODUCT, priceP, deal: DEAL }),
  });
  setServerClock({ now: at('11:45:00') });
  await renderScreen(ProductScreen, { params: { id: 'p1' } });
  await screen.findByText('Members shop now, 30 min early');
  expect(screen.getByText('₹4,499.00')).toBeOnTheScreen();

  priceP = DEAL.priceP;
  await act(async () => setServerClock({ now: DEAL.startsAt }));
  expect(await screen.findByText('₹1,999.00')).toBeOnTheScreen();
  expect(screen.getByText('20 left · up to 2 each')).toBeOnTheScreen();
});

test('a sold-out product cannot be added', async () => {
  serveShop({ 'GET /products/p1': { ...PRODUCT, stock: 0 } });
  await renderScreen(ProductScreen, { params: { id: 'p1' } });
  expect(
    await screen.findByRole('button', { name: 'Sold out' }),
  ).toBeDisabled();
  expect(screen.queryByText('Add to cart')).toBeNull();
});

test('a rating that fails to send keeps what was typed', async () => {
  serveShop({
    'POST /products/p1/ratings': refuse(500, 'serverError', {
      message: 'Try again soon.',
    }),
  });
  await renderScreen(RateScreen, { params: { productId: 'p1' } });
  await press('2 out of 5 stars', 'radio');
  fireEvent.changeText(
    screen.getByLabelText(/Tell other shoppers/),
    'Too tight',
  );
  await press('Submit rating');
  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too tight')).toBeOnTheScreen();
});

test.each([
  ['11:29:59', 'upcoming', 'upcomingForMember'],
  ['11:30:00', 'membersOnly', 'early'],
  ['11:59:59', 'membersOnly', 'early'],
  ['12:00:00', 'open', 'open'],
  ['14:00:00', 'ended', 'ended'],
])('at %s a deal is %s, and for a member %s', (clock, ...stages) => {
  const stageFor = isMember =>
    dealStage({ deal: DEAL, stock: 1 }, isMember, Date.parse(at(clock)));
  expect([false, true].map(stageFor)).toEqual(stages);
});

test('every variant in stock can be reached, however its options are filled in', () => {
  const variant = (id, options, stock = 1) => ({
    id,
    sku: id,
    title: 'Shirt',
    options,
    stock,
  });
  const reachedFromFirst = (...variants) =>
    optionAxes(variants[0], variants).map(axis =>
      axis.choices.map(choice => choice.variant.id),
    );
  expect(
    reachedFromFirst(
      variant('a', { Size: 'M', Colour: 'Blue' }),
      variant('b', { Size: 'L', Colour: 'Blue' }, 0),
      variant('c', { Size: 'L', Colour: 'Red' }),
    ),
  ).toEqual([
    ['a', 'c'],
    ['a', 'c'],
  ]);
  expect(reachedFromFirst(variant('a', {}), variant('b', {}))).toEqual([
    ['a', 'b'],
  ]);
  expect(
    reachedFromFirst(variant('a', { Logo: 'Yes' }), variant('b', {})),
  ).toEqual([['a', 'b']]);
});
