import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../harness/eventually.js';
import {
  askForCode,
  latestCode,
  newPhone,
  signInByCode,
} from '../../harness/signIn.js';
import { DAY_S, HOUR_S } from '../../rules/time.js';
import { assertAccessible } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

async function openAs(route) {
  const shopper = await potli.shopper({ name: 'Meera Nair' });
  const app = await browser.openApp({ shopper, route: 'Account' });
  await app.see('Meera Nair');
  await app.go(route);
  await app.settle();
  return { shopper, app };
}

/** Runs in the page. `stopHurrying()` gives the time that the app had allowed. */
function hurryTimeOutOf(path) {
  const { prototype } = XMLHttpRequest;
  const { open, send } = prototype;
  let allowedMs;
  prototype.open = function (method, url) {
    this.isHurried = url.endsWith(path);
    open.call(this, method, url);
  };
  prototype.send = function (body) {
    if (this.isHurried) {
      [allowedMs, this.timeout] = [this.timeout, 100];
    }
    send.call(this, body);
  };
  window.stopHurrying = () => {
    Object.assign(prototype, { open, send });
    return allowedMs;
  };
}

test('a new user signs in, names themselves and stays signed in', async () => {
  const phone = newPhone();
  const app = await browser.openApp({ width: 360, height: 640 });
  await assertAccessible(app);
  await askForCode(app, `+91 ${phone.slice(0, 5)}-${phone.slice(5)}`);
  const code = await latestCode(potli, phone);

  await app.fill('6-digit code', code === '000000' ? '111111' : '000000');
  await app.see('That code is not right');
  await assertAccessible(app);
  await app.fill(
    '6-digit code',
    `${code} is your Potli sign-in code. It works for 5 minutes.`,
  );

  await app.see('What should we call you?');
  await app.restart();
  await app.fill('Full name', '  Asha   Rao ');
  await app.tap('Continue');
  await app.tap('Account', 'tab');
  await app.restart();
  await app.tap('Account', 'tab');
  await app.see('Asha Rao');
  await assertAccessible(app);
});

test('details are checked, guarded and saved', async () => {
  const { shopper, app } = await openAs('Account');
  await app.tap('Edit your details');
  await app.fill('E-mail (optional)', 'meera@example');
  await app.tap('Save');
  await app.see('Enter an e-mail address such as');

  await app.page.goBack();
  await app.tap('Keep editing');
  await app.fill('E-mail (optional)', ' Meera@Example.com');
  await app.tap('Save');
  await app.see('meera@example.com');
  assert.equal((await app.route()).name, 'Account');
  assert.equal((await shopper.get('/me')).email, 'meera@example.com');
});

test('Hindi is remembered, reaches the server and follows the user to a new phone', async () => {
  const { shopper, app } = await openAs('Account');
  await app.tap(/Language/);
  await app.see('हिन्दी');
  await app.go('Profile');
  await app.gone('हिन्दी');
  await app.pressBack();
  await app.see('हिन्दी');
  await app.pressBack();
  await app.gone('हिन्दी');

  await app.tap(/Language/);
  await app.see('हिन्दी');
  await assertAccessible(app);
  await app.tap('हिन्दी', 'radio');
  await eventually(async () =>
    assert.equal((await shopper.get('/me')).language, 'hi'),
  );
  await app.restart();
  await app.tap('खाता', 'tab');

  const newPhoneApp = await browser.openApp({ shopper, route: 'Account' });
  await newPhoneApp.see('साइन आउट करें');
});

test('offline, a cold start shows what was saved and signs nobody out', async () => {
  const { app } = await openAs('Account');
  await app.setOffline(true);
  await potli.advance(HOUR_S);
  await app.restart();
  await app.go('Profile');
  await app.see('You’re offline');
  await app.fill('Full name', 'Meera N');
  assert.ok(await app.page.getByRole('button', { name: 'Save' }).isDisabled());

  await app.setOffline(false);
  await app.tap('Save');
  await app.see('Your details are saved.');
});

test('a call that hangs is given 15 seconds, and then offers Retry', async () => {
  const app = await browser.openApp({
    shopper: await potli.shopper({ name: 'Meera Nair' }),
    route: 'Account',
    async beforeLoad(page) {
      await page.route('**/me', () => {});
      await page.addInitScript(hurryTimeOutOf, '/me');
    },
  });
  await app.see('Potli is taking too long to answer');
  assert.equal(await app.page.evaluate(() => window.stopHurrying()), 15_000);

  await app.page.unroute('**/me');
  await app.tap('Retry');
  await app.see('Meera Nair');
});

test('a refresh whose reply was lost is finished after a restart, long afterwards', async () => {
  const { app } = await openAs('Profile');
  await app.page.route('**/auth/refresh', async route => {
    await potli.api.post('/auth/refresh', route.request().postDataJSON());
    await route.abort();
  });
  await potli.advance(HOUR_S);
  await app.tap('Save');
  await app.see('We couldn’t reach Potli');

  await app.setOffline(true);
  await app.page.unroute('**/auth/refresh');
  await potli.advance(HOUR_S);
  await app.restart();
  await app.setOffline(false);
  await app.go('Profile');
  await app.tap('Save');
  await app.see('Your details are saved.');
});

test('a sign-in that the server has ended leads back to the first screen', async () => {
  const { app } = await openAs('Account');
  await app.setOffline(true);
  await potli.advance(61 * DAY_S);
  await app.go('Addresses');
  await app.setOffline(false);
  await app.see('Enter your mobile number');
});

test('signing out ends the sign-in and leaves nothing for the next user', async () => {
  const { shopper, app } = await openAs('Account');
  await app.restart();
  await app.go('Account');
  await app.tap('Sign out');
  await app.see('Sign out of Potli?');
  await app.tap('Sign out');
  await app.see('Enter your mobile number');
  await assert.rejects(shopper.get('/me'), { code: 'signedOut' });
  await eventually(async () => {
    const saved = JSON.stringify(
      await app.page.context().storageState({ indexedDB: true }),
    );
    assert.doesNotMatch(
      saved,
      new RegExp(`Meera|${shopper.phone}|refreshToken`),
    );
  });

  const next = await potli.shopper({ name: 'Kabir Sethi' });
  await signInByCode(potli, app, next.phone);
  await app.tap('Account', 'tab');
  await app.see('Kabir Sethi');
});
