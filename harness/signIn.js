import { randomInt } from 'node:crypto';
import { translator } from './strings.js';

export const newPhone = () => String(randomInt(9_000_000_000, 10_000_000_000));

export async function latestCode(potli, phone) {
  const { items } = await potli.controls.get(`/sms?phone=${phone}`);
  return items[0].text.match(/\d{6}/)[0];
}

export async function askForCode(app, phone, t = translator('en')) {
  await app.fill(t('signIn:phone.label'), phone);
  await app.tap(t('signIn:phone.send'));
  await app.see(t('signIn:code.title'));
}

/** Signs in on the app's own screens. A new user is left at the one that asks for a name. */
export async function signInByCode(potli, app, phone, t = translator('en')) {
  await askForCode(app, phone, t);
  await app.fill(t('signIn:code.label'), await latestCode(potli, phone));
}
