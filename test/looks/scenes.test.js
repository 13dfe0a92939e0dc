import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchBrowser } from '../../harness/chromium.js';
import { flawsOf } from '../browser/screenshots/flaws.js';
import { featuresWithScenes, scenesOf } from '../browser/screenshots/scenes.js';
import { createStage, FAKE_CAMERA } from '../browser/screenshots/stage.js';
import { loadsData, statesOf } from '../browser/screenshots/states.js';
import { potliForTests } from '../support/suite.js';

const THEATRES = 3;

/** Deals the features out, longest first, so that the theatres end together. */
async function programmes() {
  const features = await Promise.all(
    featuresWithScenes().map(async feature =>
      (await scenesOf(feature)).map(([name, scene]) => [
        `${feature}: ${name}`,
        scene,
      ]),
    ),
  );
  const dealt = Array.from({ length: THEATRES }, () => []);
  for (const scenes of features.sort((a, b) => b.length - a.length)) {
    dealt.sort((a, b) => a.length - b.length)[0].push(...scenes);
  }
  return dealt;
}

/** A server and a browser of its own, for its share of the scenes. */
async function openTheatre(scenes) {
  const potli = await potliForTests({ sampleData: true });
  const browser = await launchBrowser(potli, { args: FAKE_CAMERA });
  after(browser.close);
  return {
    browser,
    // The tightest of the looks. `npm run screenshots` makes the same checks in all of them.
    stage: createStage({ potli, browser, language: 'hi', width: 360 }),
    scenes,
  };
}

const theatres = await Promise.all((await programmes()).map(openTheatre));

const testInEach = (title, check) =>
  test(title, { concurrency: true }, suite =>
    Promise.all(theatres.map(theatre => check(suite, theatre))),
  );

testInEach(
  'every scene is accessible, fits the screen and is all in words',
  async (suite, { browser, stage, scenes }) => {
    for (const [name, scene] of scenes) {
      await suite.test(name, async () => {
        const flaws = await flawsOf(await stage.play(scene), stage.language);
        assert.deepEqual([...flaws, ...browser.takeProblems()], []);
      });
    }
  },
);

const firstToShow = screen =>
  theatres.find(({ stage }) => stage.visits.has(screen));

test('every screen has a scene', async () => {
  const screens = await (await theatres[0].stage.clear()).screens();
  assert.deepEqual(
    screens.filter(screen => !firstToShow(screen)),
    [],
  );
});

testInEach(
  'a screen that loads data shows that it is loading, has failed or is offline, and Retry works',
  async (suite, { browser, stage }) => {
    const isOurs = screen =>
      loadsData(screen) && firstToShow(screen).stage === stage;
    for (const screen of [...stage.visits.keys()].filter(isOurs)) {
      await suite.test(screen, async () => {
        const shown = [];
        for await (const [state] of statesOf(stage, screen)) {
          shown.push(state);
        }
        assert.deepEqual(shown, ['loading', 'failed', 'offline', 'retried']);
        assert.deepEqual(browser.takeProblems(), []);
      });
    }
  },
);
