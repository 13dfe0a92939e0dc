export default {
  async crashed({ open, t }) {
    const app = await open({ route: 'Account', expected: [/TypeError/] });
    await app.page.route(/\/notices(\?|$)/, route =>
      route.fulfill({ json: { items: [null] } }),
    );
    await app.go('Notices');
    await app.see(t('common:crashed.title'));
  },

  async updateNeeded({ open }) {
    const app = await open({ route: 'Account', expected: [] });
    await app.page.route('**/me', route =>
      route.fulfill({
        status: 426,
        json: { code: 'updateNeeded', storeUrl: 'https://store.example' },
      }),
    );
    await app.refreshAll();
  },
};
