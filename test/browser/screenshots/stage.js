import { translator } from '../../../harness/strings.js';
import { untilAtRest } from './atRest.js';

export const FAKE_CAMERA = ['--use-fake-device-for-media-stream'];

const PHONE_INSETS = { top: 44, bottom: 24 };

async function addNotchAndHomeBar(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: PHONE_INSETS,
  });
}

/**
 * Plays scenes in one language and at one width. They share a running app, except those that
 * begin signed out or set up a phone of their own.
 */
export function createStage({ potli, browser, language, ...look }) {
  const t = translator(language);
  let shared;
  let current;

  const startCold = ({ beforeLoad, ...options }) =>
    browser.openApp({
      language,
      reducedMotion: 'reduce',
      async beforeLoad(page) {
        await addNotchAndHomeBar(page);
        await beforeLoad?.(page);
      },
      ...look,
      ...options,
    });

  /** Ends the scene, and gives the shared app: online and signed out. */
  async function clear() {
    if (current && current.app !== shared) {
      await current.app.page.context().close();
    }
    current = null;
    shared ??= await startCold({});
    await shared.forgetUser();
    await shared.page.unrouteAll({ behavior: 'ignoreErrors' });
    await shared.setOffline(false);
    return shared;
  }

  async function open({ shopper, route = 'Shop', params, ...phone } = {}) {
    if (shopper === undefined) {
      shopper = await potli.shopper({ name: 'Meera Nair' });
    }
    await clear();
    const canShare = shopper && Object.keys(phone).length === 0;
    const app = canShare ? shared : await startCold(phone);
    if (shopper) {
      await app.enterAs(shopper, route, params);
    }
    current = { app, shopper, opened: { name: route, params } };
    return app;
  }

  const visits = new Map();

  return {
    t,
    language,
    clear,

    /** For each screen that a scene has ended on, a `{shopper, params}` that opens it. */
    visits,

    /** New tokens, since later scenes move the clock past the end of a visit's own. */
    renew: ({ refreshToken }) =>
      potli.api.post('/auth/refresh', { refreshToken }),

    /** Gives the app that the scene opened last, at rest. */
    async play(scene) {
      await scene({ potli, open, language, t });
      const { app, shopper, opened } = current;
      await untilAtRest(app);
      const { name, params } = (await app.route()) ?? opened;
      // The params that a scene gave are safer to use again than those that its taps led to.
      if (name === opened.name) {
        visits.set(name, { shopper, params: opened.params });
      } else if (!visits.has(name)) {
        visits.set(name, { shopper, params });
      }
      return app;
    },
  };
}
