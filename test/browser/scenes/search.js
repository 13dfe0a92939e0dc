const searching =
  params =>
  ({ open }) =>
    open({ route: 'Search', params });

const tapping =
  nameOf =>
  async ({ open, t }) => {
    const app = await open({ route: 'Search', params: { q: 'cotton' } });
    await app.settle();
    await app.tap(nameOf(t));
    return app;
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
  grocery: searching({ q: 'dal', grocery: true }),
  closest: searching({ q: 'waterproof leather laptop under 30000' }),
  few: searching({ q: 'trail running shoes phurti' }),
  nothing: searching({ q: 'xylophone' }),
  clothes: searching({ q: 'shirts' }),
  sort: tapping(
    t => `${t('search:sortChip')}: ${t('search:sorted.relevance')}`,
  ),
  brands: tapping(t => t('search:filter.brand')),
  prices: tapping(t => t('search:filter.price')),

  async colours(stage) {
    const app = await tapping(t => t('product:options.colour'))(stage);
    for (const colour of ['Blue', 'Green']) {
      const name = stage.t(`product:values.${colour}`);
      await app.tap(new RegExp(`^${name},`), 'checkbox');
    }
  },
};
