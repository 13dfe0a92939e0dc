import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { translator } from '../../support/strings.js';

const SCENES = new URL('../scenes/', import.meta.url);
const PHONE_INSETS = { top: 44, bottom: 24 };

export const featuresWithScenes = () =>
  readdirSync(SCENES)
    .filter(file => file.endsWith('.js'))
    .map(file => basename(file, '.js'));

/** A feature's scenes as `[name, play]`. */
export const scenesOf = async feature =>
  Object.entries((await import(new URL(`${feature}.js`, SCENES))).default);

async function addNotchAndHomeBar(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: PHONE_INSETS,
  });
}

/** Plays a scene, and gives the app that it opened last, at rest. */
export async function playScene(play, { potli, browser, language, ...look }) {
  let app;
  async function open({ shopper, beforeLoad, ...options } = {}) {
    app = await browser.openApp({
      shopper:
        shopper === undefined
          ? await potli.shopper({ name: 'Meera Nair' })
          : shopper ?? undefined,
      language,
      async beforeLoad(page) {
        await addNotchAndHomeBar(page);
        await beforeLoad?.(page);
      },
      ...look,
      ...options,
    });
    return app;
  }
  await play({ potli, open, language, t: translator(language) });
  return app;
}
