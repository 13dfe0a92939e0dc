import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDemoVideos } from '../../dev/standIns/videos/index.js';
import { eventually } from '../../harness/eventually.js';
import {
  FILM,
  PREMIUM,
  SERIES,
  titleNamed,
  watchTo,
} from '../../harness/video.js';
import { assertAccessible } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
await addDemoVideos(potli.ctx);
const browser = await browserForTests(potli);

const FIRST_EPISODE_S = 960;
const AD_S = 5;
// The video plays on while a slow machine finds the next button.
const LEEWAY_S = 45;

const assertAbout = (seconds, wantedS) =>
  assert.ok(
    seconds >= wantedS && seconds < wantedS + LEEWAY_S,
    `at ${seconds} s`,
  );

/** Waits until a stream of that length is showing pictures past `fromS`, and gives its time. */
async function playing({ page }, durationS, fromS = 0) {
  const time = await page.waitForFunction(
    wanted => {
      const video = document.querySelector('video');
      return (
        Math.round(video?.duration) === wanted.durationS &&
        !video.paused &&
        video.getVideoPlaybackQuality().totalVideoFrames > 0 &&
        video.currentTime > wanted.fromS &&
        video.currentTime
      );
    },
    { durationS, fromS },
  );
  return time.jsonValue();
}

async function seekTo({ page }, seconds) {
  const bar = page.getByRole('slider');
  const { x, y, width } = await bar.boundingBox();
  await page.mouse.click(
    Math.ceil(x + (width * seconds) / FIRST_EPISODE_S),
    y + 24,
  );
}

const setVisibility = ({ page }, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

const savedS = async shopper =>
  (await titleNamed(shopper, SERIES)).resume.positionS;

async function openSeriesAt(positionS, options) {
  const shopper = await potli.shopper();
  const { id, episodes } = await titleNamed(shopper, SERIES);
  await watchTo(shopper, episodes[0], positionS);
  const app = await browser.openApp({
    shopper,
    route: 'Title',
    params: { id },
    ...options,
  });
  return { shopper, app };
}

test('Acceptance check 10: an episode left at 12:30 resumes at about 12:30', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({ shopper, route: 'Video' });
  await app.tap(new RegExp(SERIES));
  await app.tap('Play Episode 1');
  await playing(app, FIRST_EPISODE_S);
  await seekTo(app, 750);
  await playing(app, AD_S);
  assertAbout(await playing(app, FIRST_EPISODE_S), 750);
  await app.tap('Back');
  await app.see(/Episode 1 · 1[23]:\d\d/);

  await app.restart();
  await app.go('Video');
  await app.tap(/min left/);
  assertAbout(await playing(app, FIRST_EPISODE_S), 750);
  await assertAccessible(app);

  await seekTo(app, 295);
  await eventually(async () =>
    assertAbout(await playing(app, FIRST_EPISODE_S), 295),
  );
  await app.tap('Forward 10 seconds');
  assert.equal(await app.text(/^Ad ·/).count(), 0);
});

test('progress is saved every 10 seconds, and on going to the background, which pauses', async () => {
  const { shopper, app } = await openSeriesAt(400, {
    beforeLoad: page => page.clock.install({ time: potli.ctx.clock.now() }),
  });
  await app.tap(/^Resume/);
  await playing(app, FIRST_EPISODE_S, 401.5);
  await app.page.clock.fastForward(10_000);
  await eventually(async () => assertAbout(await savedS(shopper), 401));

  await seekTo(app, 600);
  await setVisibility(app, 'hidden');
  await app.page.waitForFunction(() => document.querySelector('video').paused);
  await eventually(async () => assertAbout(await savedS(shopper), 600));
});

test('a stream that fails can be retried, and its end starts the next episode, still in full screen', async () => {
  const { shopper, app } = await openSeriesAt(900);
  await app.page.route('**/streams/**', route =>
    route.fulfill({ status: 403 }),
  );
  await app.tap(/^Resume/);
  await app.see('The video stopped loading');
  await app.page.unroute('**/streams/**');
  await app.tap('Retry');
  assertAbout(await playing(app, FIRST_EPISODE_S), 900);

  await app.tap('Pause');
  await seekTo(app, 954);
  await app.tap('Forward 10 seconds');
  await app.tap('Full screen');
  await app.gone('Now playing');
  await app.tap('Play');
  await playing(app, 180);
  assert.equal(
    (await titleNamed(shopper, SERIES)).episodes[0].positionS,
    FIRST_EPISODE_S,
  );
  await app.pressBack();
  await app.see('Now playing');
});

test('leaving at an ad does not skip it, and a lost network is said and waited out', async () => {
  const { shopper, app } = await openSeriesAt(100);
  await app.tap(/^Resume/);
  await playing(app, FIRST_EPISODE_S);
  await app.tap('Pause');
  await seekTo(app, 750);
  await app.see(/^Ad ·/);
  await app.tap('Back');
  await eventually(async () => assertAbout(await savedS(shopper), 750));

  await app.tap(/^Resume/);
  await playing(app, AD_S);
  // The browser's cache would otherwise go on serving the stream.
  await app.page.route('**/streams/**', route => route.abort());
  await app.setOffline(true);
  await app.see('The video goes on when you’re connected');
  await app.page.unroute('**/streams/**');
  await app.setOffline(false);
  assertAbout(await playing(app, FIRST_EPISODE_S), 750);
});

test('the watchlist opens offline from a cold start', async () => {
  const app = await browser.openApp({
    shopper: await potli.shopper(),
    route: 'Video',
  });
  await app.tap(new RegExp(FILM));
  await app.tap('Add to watchlist');
  await app.see('Remove from watchlist');
  await app.settle();
  await app.setOffline(true);
  await app.restart();
  await app.go('Watchlist');
  await app.see('You’re offline');
  await app.see(FILM);

  await app.setOffline(false);
  await app.tap(`Remove ${FILM}`);
  await app.see('Your watchlist is empty');
});

test('joining opens a premium title, and cancelling happens on the store’s page', async () => {
  const app = await browser.openApp({
    shopper: await potli.shopper(),
    route: 'Video',
  });
  await app.tap(new RegExp(PREMIUM));
  await app.tap('Join to watch');
  await app.tap('Join ₹149.00 a month');
  await app.see(/Renews on .* for ₹149.00/);

  const [store] = await Promise.all([
    app.page.context().waitForEvent('page'),
    app.tap('Cancel membership'),
  ]);
  await setVisibility(app, 'hidden');
  await store.getByRole('button', { name: 'Cancel subscription' }).click();
  await store.getByText('Cancelled').waitFor();
  await store.close();
  await setVisibility(app, 'visible');
  await app.see('Your perks last until');

  await app.tap('Back');
  await app.tap('Play Episode 1');
  assertAbout(await playing(app, 180), 0);
});

test('a purchase that never reached Potli is restored, charged once and acknowledged', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({ shopper, route: 'Membership' });
  await app.tap('Restore purchase');
  await app.see('no active Potli membership');
  await app.page.route('**/membership/receipt', route => route.abort(), {
    times: 1,
  });
  await app.tap(/^Join/);
  await app.see('we couldn’t confirm it');
  await app.tap('Restore purchase');
  await app.see('You’re a member');
  assert.equal((await shopper.get('/payments')).items.length, 1);
  await eventually(async () => {
    const { items } = await shopper.get(
      `/stand-ins/store/receipts?account=${shopper.phone}`,
    );
    assert.equal(items[0].isAcknowledged, true);
  });
});
