import assert from 'node:assert/strict';
import webApp from '../dev/standIns/webApp/index.js';
import { eventually } from './eventually.js';

function signedInState(origin, { accessToken, refreshToken }) {
  const password = JSON.stringify({ accessToken, refreshToken });
  const entry = {
    name: 'keychain:potli.signIn',
    value: JSON.stringify({ password }),
  };
  const localStorage = [entry, { name: 'needsInstalling', value: 'true' }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/**
 * Runs in the page, before the app, which with empty storage would take the tokens for those of an
 * earlier install. Playwright's own `indexedDB` state is not always committed by then.
 */
function markInstalled() {
  const { indexedDB, location } = globalThis;
  if (
    location.pathname === '/app/' &&
    globalThis.localStorage.needsInstalling
  ) {
    globalThis.localStorage.removeItem('needsInstalling');
    indexedDB.open('potli', 1).onupgradeneeded = ({ target }) =>
      target.result.createObjectStore('entries').put('true', 'installed');
  }
}

/** Runs in the page. */
function isAtRest() {
  const { document, potli } = globalThis;
  const isBusy = [...document.querySelectorAll('[aria-busy=true]')].some(
    element => element.checkVisibility(),
  );
  return potli.isIdle() && !isBusy && document.fonts.status === 'loaded';
}

// A picture joins the page only once it has loaded, so its request is watched instead.
function watchPictures(page) {
  const loading = new Set();
  page.on(
    'request',
    request => request.resourceType() === 'image' && loading.add(request),
  );
  page.on('requestfinished', request => loading.delete(request));
  page.on('requestfailed', request => loading.delete(request));
  page.on('domcontentloaded', () => loading.clear());
  page.on('close', () => loading.clear());
  return loading;
}

function watchHub(page) {
  const greeted = new Set();
  page.on('websocket', socket => {
    socket.once('framereceived', () => greeted.add(socket));
    socket.on('close', () => greeted.delete(socket));
  });
  return greeted;
}

function driverOf(page) {
  const loadingPictures = watchPictures(page);
  const hubSockets = watchHub(page);
  const remote = (name, ...args) =>
    page.evaluate(call => globalThis.potli[call.name](...call.args), {
      name,
      args,
    });
  const untilReady = () =>
    page.waitForFunction(() => globalThis.potli?.isReady());
  const untilOnlineIs = wanted =>
    page.waitForFunction(
      isOnline => globalThis.potli.isOnline() === isOnline,
      wanted,
    );
  const untilScreenIs = wanted =>
    page.waitForFunction(
      name =>
        globalThis.potli.isReady() && globalThis.potli.route().name === name,
      wanted,
    );
  const shown = locator => locator.filter({ visible: true });
  const text = words => shown(page.getByText(words));
  // An installed app starts with no connection, so its own files stay within reach.
  const isServerCall = ({ pathname }) => !pathname.startsWith('/app/');
  let isOffline = false;

  return {
    page,
    untilReady,
    text,
    see: words => text(words).first().waitFor(),
    gone: words => text(words).first().waitFor({ state: 'detached' }),
    tap: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    fill: (label, value) =>
      shown(page.getByRole('textbox', { name: label, exact: true })).fill(
        value,
      ),
    go: (name, params) => remote('go', name, params),
    route: () => remote('route'),
    pressBack: () => remote('pressBack'),
    openLink: url => remote('openLink', url),
    /** Gives what the calling app hears in the end: the `response` text, or null for "cancelled". */
    openLinkForResult: url => remote('openLinkForResult', url),
    switchToCaller: () => remote('switchToCaller'),
    changePhone: settings =>
      page.evaluate(
        changed => Object.assign(globalThis.phoneSettings, changed),
        settings,
      ),
    chooseLanguage: language => remote('chooseLanguage', language),
    setTextScale: scale => remote('setTextScale', scale),
    refreshAll: () => remote('refreshAll'),
    screens: () => remote('screens'),

    async forgetUser() {
      await remote('endSession');
      await remote('hideToast');
      await untilScreenIs('SignIn');
    },

    /** Signs `shopper` in to the running app, on that screen. Far quicker than a cold start. */
    async enterAs({ accessToken, refreshToken }, name, params) {
      await remote('startSession', { accessToken, refreshToken });
      await untilScreenIs('Shop');
      await remote('showAlone', name, params);
    },

    /** Waits until nothing is loading: requests, skeletons, pictures and fonts. */
    async settle() {
      await page.waitForFunction(isAtRest);
      await eventually(() => assert.equal(loadingPictures.size, 0));
    },

    /** Until then a notice comes only by push, and the cart is still to be read again. */
    untilOnHub: () => eventually(() => assert.ok(hubSockets.size > 0)),

    async setOffline(offline) {
      isOffline = offline;
      await page.unroute(isServerCall);
      await page.context().setOffline(offline);
      await untilOnlineIs(!offline);
    },

    /** Kills the app and starts it cold, still offline if it was. */
    async restart() {
      await remote('saveQueries');
      const address = page.url();
      await page.goto('about:blank');
      if (isOffline) {
        await page.route(isServerCall, route => route.abort());
        await page.context().setOffline(false);
      }
      await page.goto(address);
      await untilReady();
      await untilOnlineIs(!isOffline);
    },
  };
}

export async function openApp(
  potli,
  newPage,
  {
    shopper,
    route,
    params,
    language,
    link,
    phone,
    width = 390,
    height = 844,
    beforeLoad,
    ...options
  } = {},
) {
  await webApp.site.build();
  const page = await newPage({
    viewport: { width, height },
    storageState: shopper && signedInState(potli.urls.api, shopper),
    ...options,
  });
  await page.addInitScript(
    settings => {
      globalThis.phoneSettings = settings;
    },
    { lock: 'opens', ...phone },
  );
  await page.addInitScript(markInstalled);
  await beforeLoad?.(page);
  const app = driverOf(page);
  await page.goto(
    `${potli.urls.api}/app/${link ? `?${new URLSearchParams({ link })}` : ''}`,
  );
  await app.untilReady();
  if (language) {
    await app.chooseLanguage(language);
  }
  if (route) {
    await app.go(route, params);
  }
  return app;
}
