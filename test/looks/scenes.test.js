import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchBrowser } from '../../harness/chromium.js';
import { flawsOf } from '../browser/screenshots/flaws.js';
import { featuresWithScenes, scenesOf } from '../browser/screenshots/scenes.js';
import { createStage, FAKE_CAMERA } from '../browser/screenshots/stage.js';
import { loadsData, statesOf } from '../browser/screenshots/states.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests({ sampleData: true });
const browser = await launchBrowser(potli, { args: FAKE_CAMERA });
after(browser.close);
// The tightest of the looks. `npm run screenshots` makes the same checks in all of them.
const stage = createStage({ potli, browser, language: 'hi', width: 360 });

test('every scene is accessible, fits the screen and is all in words', async suite => {
  for (const feature of featuresWithScenes()) {
    for (const [name, scene] of await scenesOf(feature)) {
      await suite.test(`${feature}: ${name}`, async () => {
        const flaws = await flawsOf(await stage.play(scene), stage.language);
        assert.deepEqual([...flaws, ...browser.takeProblems()], []);
      });
    }
  }
});

test('every screen has a scene', async () => {
  const screens = await (await stage.clear()).screens();
  assert.deepEqual([...stage.visits.keys()].sort(), screens.sort());
});

test('a screen that loads data shows that it is loading, has failed or is offline, and Retry works', async suite => {
  for (const screen of [...stage.visits.keys()].filter(loadsData)) {
    await suite.test(screen, async () => {
      const shown = [];
      for await (const [state] of statesOf(stage, screen)) {
        shown.push(state);
      }
      assert.deepEqual(shown, ['loading', 'failed', 'offline', 'retried']);
      assert.deepEqual(browser.takeProblems(), []);
    });
  }
});
