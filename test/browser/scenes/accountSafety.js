import { giveEmail } from '../../../harness/email.js';
import { addPasskey } from '../../../harness/passkeys.js';
import {
  makeDormant,
  signInByApi,
  signInByCode,
} from '../../../harness/signIn.js';

async function meetDormantAccount({ potli, open, t }) {
  const owner = await potli.shopper();
  await giveEmail(potli, owner, `${owner.phone}@example.com`);
  await addPasskey(owner, potli.urls.api);
  await makeDormant(potli, owner);
  const app = await open({ shopper: null });
  await signInByCode(potli, app, owner.phone, t);
  await app.see(t('signIn:recovery.title'));
  return app;
}

const proveBy = (proof, words) => async stage => {
  const app = await meetDormantAccount(stage);
  await app.tap(new RegExp(stage.t(`signIn:recovery.proofs.${proof}.title`)));
  await app.see(stage.t(words));
};

async function withThingsToDo(potli) {
  const shopper = await potli.shopper({ name: 'Meera Nair' });
  await shopper.patch('/me', { email: 'meera.nair@example.com' });
  await potli.ctx.db
    .run`delete from consents where user_id = ${shopper.userId}`;
  return shopper;
}

export default {
  dormant: meetDormantAccount,
  mailedCode: proveBy('email', 'signIn:recovery.mail.title'),
  byPin: proveBy('pin', 'bankAccounts:verify.title'),
  askSupport: proveBy('support', 'signIn:recovery.ask.message'),

  async phones({ potli, open }) {
    const { phone } = await potli.shopper();
    await signInByApi(potli, phone, 'Redmi Note 13 Pro');
    const shopper = await signInByApi(potli, phone, 'Pixel 9');
    await potli.advance(0);
    await open({ shopper, route: 'Phones' });
  },

  reminders: async ({ potli, open }) =>
    open({ shopper: await withThingsToDo(potli), route: 'Account' }),
  yourData: async ({ potli, open }) =>
    open({ shopper: await withThingsToDo(potli), route: 'YourData' }),
  about: ({ open }) => open({ route: 'About' }),
  privacy: ({ open }) =>
    open({ route: 'LegalText', params: { name: 'privacy' } }),
};
