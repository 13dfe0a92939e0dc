import { openInHermes } from '../../harness/hermes/index.js';
import { addProducts } from '../../harness/products.js';

/** Starts the bundle, gets a product's link while signed out, signs in, and goes on to the Pay tab. */
export async function journeyInHermes(potli, bundlePath) {
  const { phone } = await potli.shopper({ walletP: 123_456 });
  const [{ id }] = await addProducts(potli, [
    { priceP: 12_345_600, description: 'Beaten from brass.' },
  ]);
  const app = await openInHermes(bundlePath, potli.urls.api);
  try {
    await app.launch();
    await app.see('Enter your mobile number');
    await app.openLink(`potli://p/${id}`);
    await app.fill('Mobile number', phone);
    await app.tap('Send code');
    await app.see('Enter your code');
    const [sms] = (await potli.controls.get(`/sms?phone=${phone}`)).items;
    await app.fill('6-digit code', sms.text.match(/\d{6}/)[0]);
    await app.see('Beaten from brass.');
    await app.see('₹1,23,456.00');
    await app.tap('Back');
    await app.tap('Pay');
    await app.see('₹1,234');
  } finally {
    app.close();
  }
}
