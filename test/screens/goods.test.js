import { act, fireEvent, screen } from '@testing-library/react-native';
import { i18n } from '../../app/src/i18n';
import { ProductScreen } from '../../app/src/screens/Product/ProductScreen';
import { SearchScreen } from '../../app/src/screens/Search/SearchScreen';
import { CategoriesScreen } from '../../app/src/screens/Shop/CategoriesScreen';
import { optionAxes } from '../../app/src/utils/variants';
import { currentRoute, renderScreen } from './support/render';
import { serve } from './support/server';

const PHONE = {
  id: 'p1',
  title: 'Nova 5G',
  priceP: 1_200_000,
  mrpP: 1_200_000,
  stock: 9,
};

const CATEGORIES = {
  categories: [{ name: 'Mobiles', hindiName: 'मोबाइल' }, { name: 'Toys' }],
};

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const readInHindi = () => act(() => i18n.changeLanguage('hi'));

function openProduct(fields) {
  serve({
    'GET /cart': {},
    'GET /cart/coupons': {},
    'GET /products/p1': { ...PHONE, ...fields },
    'GET /products/p1/ratings': {},
    'GET /payment-options': {
      emiRates: [
        { months: 3, yearlyRateBp: 0 },
        { months: 12, yearlyRateBp: 1200 },
      ],
    },
  });
  return renderScreen(ProductScreen, { params: { id: 'p1' } });
}

describe('a product’s page', () => {
  test('offers the smallest instalment, and lists each EMI plan with its cost', async () => {
    await openProduct();
    await expectText('EMI from ₹1,067 a month');
    await press('Plans');
    await expectText('3 months × about ₹4,000');
    await expectText('12% a year · about ₹795 in interest');
  });

  test('offers no EMI below ₹3,000', async () => {
    await openProduct({ priceP: 299_999 });
    await expectText('No ratings yet');
    expect(screen.queryByText(/EMI/)).toBeNull();
  });

  test('shows seven specifications until all are asked for, and the maker’s declarations', async () => {
    const attributes = Object.fromEntries(
      [...'ABCDEFGH'].map(letter => [`Part ${letter}`, `Kind ${letter}`]),
    );
    await openProduct({ attributes, declarations: { origin: 'India' } });
    await expectText('Kind G');
    expect(screen.queryByText('Kind H')).toBeNull();
    await press(/^See all 8/);
    await expectText('Kind H');
    await expectText('Country of origin');
    await expectText('India');
  });

  test('gives the usual specifications in Hindi, and others as they were written', async () => {
    await readInHindi();
    await openProduct({ attributes: { Colour: 'Blue', Finish: 'Matte' } });
    for (const text of ['रंग', 'नीला', 'Finish', 'Matte']) {
      await expectText(text);
    }
  });
});

test('each option runs from its smallest value, whichever combinations exist', () => {
  const variants = [
    ['4 GB', '512 GB'],
    ['6 GB', '128 GB'],
    ['6 GB', '1 TB'],
  ].map(([Memory, Storage]) => ({ options: { Memory, Storage } }));
  const [, { choices }] = optionAxes(variants[0], variants);
  expect(choices.map(({ value }) => value)).toEqual([
    '128 GB',
    '512 GB',
    '1 TB',
  ]);
});

test.each([
  ['Biggest discount', 'discount'],
  ['Newest first', 'newest'],
])(
  '“%s” shows the results in the server’s order for it',
  async (name, sort) => {
    const only = title => ({
      items: [{ ...PHONE, id: title, title }],
      total: 1,
    });
    serve({
      'GET /products?q=phone&page=1': only('Best match phone'),
      [`GET /products?q=phone&sort=${sort}&page=1`]: only('Sorted phone'),
    });
    await renderScreen(SearchScreen, { params: { q: 'phone' } });
    await expectText('Best match phone');
    await press('Sort: Best match');
    await press(name, 'radio');
    await expectText('Sorted phone');
    await press(/^Sort: /);
    expect(await screen.findByRole('radio', { name })).toBeChecked();
  },
);

test('in Hindi a category has its Hindi name if it was given one, is found by it, and opens by its own', async () => {
  serve({ 'GET /categories': CATEGORIES });
  await readInHindi();
  await renderScreen(CategoriesScreen, { leadsTo: ['Search'] });
  await expectText('Toys');
  fireEvent.changeText(
    screen.getByLabelText(i18n.t('shop:findCategory')),
    'मोबा',
  );
  expect(screen.queryByText('Toys')).toBeNull();
  await press('मोबाइल');
  expect(currentRoute().params).toEqual({ category: 'Mobiles' });
});
