import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LongList } from '../../app/src/components/LongList';
import { ProductPicture } from '../../app/src/components/ProductPicture';
import { SearchScreen } from '../../app/src/screens/Search/SearchScreen';
import { renderScreen } from './support/render';
import { serve } from './support/server';

jest.mock('../../app/src/components/ProductPicture', () => ({
  ProductPicture: jest.fn(() => null),
}));

const PAGE_SIZE = 500;

const pen = number => ({
  id: `pen-${number}`,
  groupId: `pen-${number}`,
  title: `Pen ${number}`,
  brand: 'Likho',
  options: {},
  images: [`/pen-${number}`],
  priceP: 1000,
  mrpP: 1000,
  rating: 0,
  stock: 5,
  variantCount: 1,
});

const pageOfPens = (page, nextPage) => ({
  items: Array.from({ length: PAGE_SIZE }, (_, at) =>
    pen((page - 1) * PAGE_SIZE + at + 1),
  ),
  total: 2 * PAGE_SIZE,
  nextPage,
  guesses: [],
  missingWords: [],
  priceInWords: {},
  facets: {
    attributes: [],
    prices: [],
    ratings: [],
    discounts: [],
    brandCount: 2,
    categories: [],
    subcategories: [],
    brands: [{ name: 'Likho', count: 2 * PAGE_SIZE }],
  },
});

async function searchForPens() {
  // The list's own timer would otherwise fire between two steps of a test.
  jest.useFakeTimers();
  const requests = serve({
    'GET /products?q=pen&page=1': pageOfPens(1, 2),
    'GET /products?q=pen&page=2': pageOfPens(2, null),
    'GET /products?q=pen&brandLike=kal': {
      facets: { brands: [{ name: 'Kalam', count: 1 }] },
    },
  });
  await renderScreen(SearchScreen, { params: { q: 'pen' } });
  await screen.findByText('Pen 1');
  return requests;
}

test('of 1,000 results only those near the screen are drawn, each once', async () => {
  await searchForPens();
  const list = () => screen.UNSAFE_getByType(LongList).props;
  await act(() => list().onEndReached());
  await waitFor(() => expect(list().data).toHaveLength(1000));
  const drawn = ProductPicture.mock.calls.map(([{ image }]) => image);
  expect(drawn.length).toBeLessThan(50);
  expect(drawn).toEqual([...new Set(drawn)]);
});

test('a filter opens on the counts that came with the results, and a brand beyond them is looked up', async () => {
  const requests = await searchForPens();
  fireEvent.press(screen.getByRole('button', { name: 'Brand' }));
  expect(
    screen.getByRole('checkbox', { name: 'Likho, 1,000 products' }),
  ).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
  fireEvent.changeText(screen.getByLabelText('Find a brand'), 'kal');
  expect(
    await screen.findByRole('checkbox', { name: 'Kalam, 1 product' }),
  ).toBeOnTheScreen();
});
