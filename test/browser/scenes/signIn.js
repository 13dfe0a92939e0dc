import { askForCode, newPhone, signInByCode } from '../../../harness/signIn.js';

export default {
  number: ({ open }) => open({ shopper: null }),

  async badNumber({ open, t }) {
    const app = await open({ shopper: null });
    await app.fill(t('signIn:phone.label'), '12345');
    await app.tap(t('signIn:phone.send'));
    await app.see(t('common:errors.badMobile'));
  },

  async code({ open, t }) {
    const app = await open({ shopper: null });
    await askForCode(app, newPhone(), t);
    await app.fill(t('signIn:code.label'), '48291');
  },

  async name({ potli, open, t }) {
    const app = await open({ shopper: null });
    await signInByCode(potli, app, newPhone(), t);
    await app.see(t('signIn:name.title'));
  },

  async offline({ open }) {
    const app = await open({ shopper: null });
    await app.setOffline(true);
  },
};
