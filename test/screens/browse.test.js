import { cartLine } from '@potli/rules/cart.js';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { useState } from 'react';
import { PixelRatio, ScrollView } from 'react-native';
import { queryClient } from '../../app/src/api/queryClient';
import { setServerClock } from '../../app/src/api/serverClock';
import { STOREFRONT } from '../../app/src/api/storefront';
import { ProductPicture } from '../../app/src/components/ProductPicture';
import { i18n } from '../../app/src/i18n';
import { CartLoader } from '../../app/src/screens/Cart/CartLoader';
import { CartScreen } from '../../app/src/screens/Cart/CartScreen';
import { ProductScreen } from '../../app/src/screens/Product/ProductScreen';
import { RateScreen } from '../../app/src/screens/Product/RateScreen';
import { SearchScreen } from '../../app/src/screens/Search/SearchScreen';
import { DealsScreen } from '../../app/src/screens/Shop/DealsScreen';
import { HomeScreen } from '../../app/src/screens/Shop/HomeScreen';
import { Watchers } from '../../app/src/screens/Shop/Watchers';
import { WishlistScreen } from '../../app/src/screens/Shop/WishlistScreen';
import { dealStage } from '../../app/src/utils/deals';
import { optionAxes } from '../../app/src/utils/variants';
import { currentRoute, renderInApp, renderScreen } from './support/render';
import { refuse, serve } from './support/server';

const at = clock => `2027-01-08T${clock}Z`;

const DEAL = {
  priceP: 199_900,
  regularPriceP: 449_900,
  lowestPriceP: 399_900,
  membersFrom: at('11:30:00'),
  startsAt: at('12:00:00'),
  endsAt: at('14:00:00'),
  left: 20,
  leftForYou: 2,
  limitPerShopper: 2,
};

const CARD = {
  id: 'p1',
  groupId: 'g1',
  title: 'Air headphones',
  brand: '',
  category: '',
  subcategory: '',
  options: {},
  images: [],
  priceP: 449_900,
  mrpP: 449_900,
  rating: 0,
  ratingCount: 0,
  stock: 50,
  deal: null,
};

const PRODUCT = { ...CARD, description: '', variants: [] };
const ON_DEAL = { ...CARD, mrpP: 500_000, priceP: DEAL.priceP, deal: DEAL };

const HOME = {
  now: at('13:00:00'),
  address: null,
  categories: [],
  deals: [],
  rows: [{ kind: 'trending', items: [ON_DEAL] }],
};

const resultsOf = items => ({
  items,
  total: items.length,
  nextPage: null,
  guesses: [],
  missingWords: [],
  priceInWords: {},
  facets: {
    categories: [],
    subcategories: [],
    brands: [],
    attributes: [],
    prices: [],
    ratings: [],
    discounts: [],
  },
});

const pricesOf = ({ priceP, mrpP, isGrocery }) => ({ priceP, mrpP, isGrocery });

const endDeal = () => act(async () => setServerClock({ now: DEAL.endsAt }));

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

function SavedHome(props) {
  useState(() =>
    queryClient.setQueryData([...STOREFRONT, '/home', undefined], HOME, {
      updatedAt: Date.now() - 3_600_000,
    }),
  );
  return <HomeScreen {...props} />;
}

test('an old copy of Home shows its prices only once the server has failed to give new ones', async () => {
  let fail;
  const refusal = new Promise(resolve => {
    fail = () => resolve(refuse(429, 'tooManyRequests', { retryAfterS: 60 }));
  });
  serveShop({ 'GET /home': () => refusal });
  setServerClock(HOME);
  await renderScreen(SavedHome);
  await screen.findByText('Add your address');
  expect(screen.queryByText(/₹/)).toBeNull();
  fail();
  expect(await screen.findByText('₹1,999.00')).toBeOnTheScreen();
});

test('the rows of an old copy of Home stay on show when the connection comes back', async () => {
  let answer;
  serveShop({ 'GET /home': () => new Promise(resolve => (answer = resolve)) });
  setServerClock(HOME);
  onlineManager.setOnline(false);
  await renderScreen(SavedHome);
  await screen.findByText('₹1,999.00');
  await act(async () => onlineManager.setOnline(true));
  await waitFor(() => expect(answer).toBeDefined());
  await act(() => new Promise(resolve => setTimeout(resolve)));
  expect(screen.getByText('₹1,999.00')).toBeOnTheScreen();
  answer({ ...HOME, rows: [{ kind: 'trending', items: [CARD] }] });
  expect(await screen.findByText('₹4,499.00')).toBeOnTheScreen();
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

test('a sold-out product cannot be added, and promises no delivery', async () => {
  serveShop({ 'GET /products/p1': { ...PRODUCT, stock: 0 } });
  await renderScreen(ProductScreen, { params: { id: 'p1' } });
  expect(
    await screen.findByRole('button', { name: 'Sold out' }),
  ).toBeDisabled();
  expect(screen.queryByText('Add to cart')).toBeNull();
  await screen.findByText('Buyers’ ratings');
  expect(screen.queryByText(/deliver/i)).toBeNull();
});

describe.each([
  ['unrated', 'en', 'Not on sale'],
  ['unrated', 'hi', 'बिक्री पर नहीं'],
  ['withdrawn', 'en', 'No longer sold'],
  ['withdrawn', 'hi', 'अब नहीं बिकता'],
])('a product that is %s, in %s', (status, language, words) => {
  test.each([
    ['its page', ProductScreen],
    ['the wishlist', WishlistScreen],
    ['the cart', CartScreen],
  ])('is not called sold out on %s', async (_, component) => {
    const product = { ...ON_DEAL, isGrocery: true, stock: 0, status };
    serveShop({
      'GET /products/p1': { ...PRODUCT, ...product },
      'GET /wishlist': { items: [product] },
      ...(component === CartScreen && {
        'GET /cart': { lines: [cartLine(product, 1)], version: 1 },
      }),
    });
    setServerClock(HOME);
    await i18n.changeLanguage(language);
    await renderScreen(component, { params: { id: 'p1' } });
    expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
    expect(screen.queryAllByText(/sold out|run low|स्टॉक/i)).toHaveLength(0);
  });
});

test.each([
  ['results', SearchScreen, 'GET /products?q=air&page=1', resultsOf([ON_DEAL])],
  ['Home', HomeScreen, 'GET /home', HOME],
])(
  'when a deal ends, %s shows the usual price without waiting for the server',
  async (_name, Screen, route, reply) => {
    const replies = [reply, new Promise(() => {})];
    serveShop({ [route]: () => replies.shift() });
    setServerClock(HOME);
    await renderScreen(Screen, { params: { q: 'air' } });
    await screen.findByText('₹1,999.00');
    await endDeal();
    expect(screen.getByText('₹4,499.00')).toBeOnTheScreen();
    expect(screen.queryByText('₹1,999.00')).toBeNull();
  },
);

test('when a deal ends, the basket bar shows the usual price', async () => {
  let product = { ...ON_DEAL, isGrocery: true };
  serveShop({
    'GET /cart': () => ({
      lines: [{ productId: 'p1', qty: 1, product, ...pricesOf(product) }],
      version: 1,
    }),
    'GET /products?q=tea&grocery=true&page=1': resultsOf([
      { ...CARD, id: 'p2' },
    ]),
  });
  setServerClock(HOME);
  const Shop = props => (
    <>
      <CartLoader />
      <Watchers />
      <SearchScreen {...props} />
    </>
  );
  await renderScreen(Shop, { params: { q: 'tea', grocery: true } });
  await screen.findByText(/₹1,999.00\s·\s1\sitem/);
  product = { ...CARD, isGrocery: true };
  await endDeal();
  expect(await screen.findByText(/₹4,499.00\s·\s1\sitem/)).toBeOnTheScreen();
});

test('tomorrow’s deal names its day', async () => {
  serveShop({
    'GET /deals': { now: '2027-01-07T15:00:00Z', items: [ON_DEAL] },
  });
  await renderScreen(DealsScreen);
  expect(await screen.findByText('From Fri, 8 Jan, 5:30 pm')).toBeOnTheScreen();
});

test('Home has the phone keep the shopper’s place as rows appear', async () => {
  serveShop({ 'GET /home': HOME });
  await renderScreen(HomeScreen);
  await screen.findByText('Trending this week');
  const [page] = screen.UNSAFE_getAllByType(ScrollView);
  expect(page.props.maintainVisibleContentPosition).toMatchObject({
    minIndexForVisible: 0,
  });
});

test('a size that is tapped while the network fails keeps the page, and a heart that fails goes back', async () => {
  const small = { ...CARD, options: { Size: 'S' } };
  const large = { ...CARD, id: 'p2', options: { Size: 'L' }, stock: 9 };
  const failure = refuse(429, 'tooManyRequests', { retryAfterS: 60 });
  serveShop({
    'GET /products/p1': { ...PRODUCT, ...small, variants: [small, large] },
    'GET /products/p2': failure,
    'PUT /products/p2/wish': refuse(409, 'wishlistFull'),
  });
  await renderScreen(ProductScreen, { params: { id: 'p1' } });
  await press('L', 'radio');
  await press(/wishlist/, 'checkbox');
  await screen.findByText(/Your wishlist is full/);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'L' })).toBeChecked();
  expect(screen.queryByText('That didn’t load')).toBeNull();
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
