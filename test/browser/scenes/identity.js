import { sell } from '../../../harness/afterSale.js';
import {
  addPasskey,
  addVirtualAuthenticator,
} from '../../../harness/passkeys.js';
import { newPhone, signInByCode } from '../../../harness/signIn.js';
import { withDepthCamera } from '../../support/depthCamera.js';

async function openSunglasses({ potli, open }, permission) {
  const shopper = await potli.shopper();
  const { items } = await shopper.get('/products?q=aviator+sunglasses');
  return open({
    shopper,
    route: 'Product',
    params: { id: items[0].id },
    beforeLoad: withDepthCamera(permission),
  });
}

const tryOn = (permission, words) => async stage => {
  const app = await openSunglasses(stage, permission);
  await app.tap(stage.t('tryOn:title'));
  await app.see(stage.t(words));
};

export default {
  async passkeyOffer({ potli, open, t }) {
    const app = await open({
      shopper: null,
      beforeLoad: addVirtualAuthenticator,
    });
    await signInByCode(potli, app, newPhone(), t);
    await app.fill(t('signIn:name.label'), 'Asha Rao');
    await app.tap(t('common:continue'));
    await app.see(t('signIn:offer.title'));
  },

  async passkeys({ potli, open }) {
    const shopper = await potli.shopper();
    await addPasskey(shopper, potli.urls.api);
    await open({ shopper, route: 'Passkeys' });
  },

  async deleteAccount({ potli, open }) {
    const shopper = await potli.shopper({ walletP: 123_450 });
    await open({ shopper, route: 'DeleteAccount' });
  },

  async deleteWithNoBank({ potli, open }) {
    const shopper = await potli.shopper({ walletP: 1_250, bankLink: false });
    const { id } = await shopper.pay({
      purpose: 'addMoney',
      method: 'card',
      amountP: 200_000,
    });
    await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
    await open({ shopper, route: 'DeleteAccount' });
  },

  async deleteRefused({ potli, open }) {
    const { shopper } = await sell(potli, [{ title: 'Lamp', priceP: 90_000 }]);
    await open({ shopper, route: 'DeleteAccount' });
  },

  tryOnButton: stage => openSunglasses(stage, 'allowed'),
  tryOn: tryOn('allowed', 'tryOn:status.loading'),
  tryOnRefused: tryOn('refused', 'tryOn:openSettings'),
};
