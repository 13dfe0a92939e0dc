// A form or a tool, which is whole without the server. Any other screen must show each state.
const NEEDS_NO_DATA = [
  'SignIn',
  'SignInCode',
  'SignInName',
  'SignInPasskey',
  'Recovery',
  'RecoveryByMail',
  'RecoveryByPin',
  'RecoveryBySupport',
  'VerifyPhone',
  'Account',
  'Profile',
  'SendMoney',
  'ToUpiId',
  'ToAccount',
  'Scan',
  'RechargeContacts',
  'FlightSearch',
  'Airports',
  'Pictures',
  'PayBill',
];

export const loadsData = screen => !NEEDS_NO_DATA.includes(screen);

// Who is signed in and what the server offers are known from signing in.
const isScreenData = ({ pathname }) =>
  !/^\/(app\/|hubs\/|push|health$|me$)/.test(pathname);

// A 429, because the app would try a 5xx again by itself before it showed the error.
const REFUSAL = { status: 429, json: { code: 'noAnswer' } };

/** Runs in the page. */
function noteNextTap() {
  globalThis.wasTapped = false;
  globalThis.onpointerdown = () => {
    globalThis.wasTapped = true;
  };
}

/** Opens a screen with nothing cached, and yields `[state, app]` while it loads, has failed, is offline and is retried. */
export async function* statesOf(stage, screen) {
  const { t } = stage;
  const { shopper, params } = stage.visits.get(screen);
  const app = await stage.clear();
  const { page } = app;
  const retry = page.getByRole('button', { name: t('common:retry') });

  const held = [];
  let answer = route => held.push(route);
  await page.route(isScreenData, route => answer(route));
  await app.enterAs(await stage.renew(shopper), screen, params);
  await page.locator('[aria-busy=true]:visible').first().waitFor();
  yield ['loading', app];

  answer = route => route.fulfill(REFUSAL);
  await Promise.all(held.map(answer));
  await retry.first().waitFor();
  await app.settle();
  yield ['failed', app];

  await app.setOffline(true);
  await app.see(t('common:offline.title'));
  yield ['offline', app];

  await app.setOffline(false);
  await app.settle();
  // The server recovers at the tap, so that nothing but Retry can have brought the data.
  answer = async route =>
    (await page.evaluate(() => globalThis.wasTapped))
      ? route.continue()
      : route.fulfill(REFUSAL);
  await page.evaluate(noteNextTap);
  await retry.first().click();
  await app.settle();
  await retry.first().waitFor({ state: 'detached' });
  yield ['retried', app];
}
