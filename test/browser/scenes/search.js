const searching =
  params =>
  ({ open }) =>
    open({ route: 'Search', params });

const withSheet =
  label =>
  async ({ open, t }) => {
    const app = await open({ route: 'Search', params: { q: 'cotton' } });
    await app.settle();
    await app.tap(t(label));
  };

export default {
  start: searching(),

  async recent({ open, t }) {
    const app = await open({ route: 'Search' });
    for (const q of ['chawal', 'shoes under 2000', 'headphones']) {
      await app.fill(t('search:field.all'), q);
      await app.page.keyboard.press('Enter');
      await app.settle();
    }
    await app.tap(t('common:clear'));
  },

  async suggestions({ open, t }) {
    const app = await open({ route: 'Search' });
    await app.fill(t('search:field.all'), 'sh');
  },

  corrected: searching({ q: 'runing shoes', category: 'Footwear' }),
  category: searching({ category: 'Gadgets' }),
  grocery: searching({ q: 'atta 5kg', grocery: true }),
  closest: searching({ q: 'waterproof leather laptop under 30000' }),
  few: searching({ q: 'trail running shoes phurti' }),
  nothing: searching({ q: 'xylophone' }),
  sort: withSheet('search:sortChip.relevance'),
  categories: withSheet('search:filter.category'),
  brands: withSheet('search:filter.brand'),
  prices: withSheet('search:filter.price'),
  moreFilters: withSheet('search:filter.more'),
};
