export default {
  account: ({ open }) => open({ route: 'Account' }),

  details: ({ open }) => open({ route: 'Profile' }),

  async language({ open, t }) {
    const app = await open({ route: 'Account' });
    await app.tap(new RegExp(t('account:language')));
  },

  async signOut({ open, t }) {
    const app = await open({ route: 'Account' });
    await app.tap(t('account:signOut.action'));
  },

  async offline({ potli, open }) {
    const shopper = await potli.shopper({
      name: 'Venkata Lakshmi Narasimha Subrahmanyam Chakravarthy',
    });
    const app = await open({ shopper, route: 'Account' });
    await app.settle();
    await app.setOffline(true);
    await app.restart();
    await app.go('Account');
  },
};
