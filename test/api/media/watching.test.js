import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDemoVideos } from '../../../dev/standIns/videos/index.js';
import { SERIES, titleNamed, watchTo } from '../../../harness/video.js';
import { DAY_S } from '../../../rules/time.js';
import { dueAdBreak } from '../../../rules/video.js';
import {
  addEpisode,
  removeVideo,
} from '../../../server/domains/media/video/library.js';
import {
  assertAllAnswer,
  BLANK,
  filesOf,
  statusOf,
} from '../../support/streams.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
await addDemoVideos(potli.ctx);

test('the home has a row of each kind, with posters', async () => {
  const shopper = await potli.shopper();
  const { rows, continueWatching } = await shopper.get('/video-home');
  assert.deepEqual(
    rows.map(({ kind, items }) => `${items.length} ${kind}`),
    ['3 series', '3 film', '3 short'],
  );
  assert.deepEqual(continueWatching, []);
  assert.equal(
    await statusOf(`${potli.urls.api}${rows[0].items[0].thumbUrl}?w=120`),
    200,
  );
});

test('a title resumes where it stopped, from 95% at the next episode, and after the last starts over', async () => {
  const shopper = await potli.shopper();
  const { id, episodes } = await titleNamed(shopper, SERIES);
  const [first, second, last] = episodes;
  const steps = [
    { watched: [first, 750], resumes: [first, 750], listed: true },
    { watched: [first, 911], resumes: [first, 911], listed: true },
    { watched: [first, 912], resumes: [second, 0], listed: true },
    { watched: [last, 180], resumes: [first, 0], listed: false },
    { watched: [first, 20.9], resumes: [first, 20], listed: true },
  ];
  for (const { watched, resumes, listed } of steps) {
    const [{ id: episodeId }, positionS] = resumes;
    await watchTo(shopper, ...watched);
    assert.deepEqual((await shopper.get(`/videos/${id}`)).resume, {
      episodeId,
      positionS,
    });
    const { continueWatching } = await shopper.get('/video-home');
    assert.deepEqual(
      continueWatching.map(({ episode }) => episode.id),
      listed ? [episodeId] : [],
    );
  }
  assert.equal(
    (await titleNamed(await potli.shopper(), SERIES)).resume.positionS,
    0,
  );
});

test('an older save never overwrites a newer one, and a fast clock blocks none', async () => {
  const shopper = await potli.shopper();
  const [first, second] = (await titleNamed(shopper, SERIES)).episodes;
  const resume = async () => (await titleNamed(shopper, SERIES)).resume;
  const nowMs = potli.ctx.clock.now().getTime();
  await watchTo(shopper, second, 40, nowMs - 1000);
  await watchTo(shopper, second, 90, nowMs - 2000);
  await watchTo(shopper, first, 500, nowMs - 3000);
  assert.deepEqual(await resume(), { episodeId: second.id, positionS: 40 });

  await watchTo(shopper, second, 50, nowMs + DAY_S * 1000);
  await watchTo(shopper, second, 10);
  assert.equal((await resume()).positionS, 10);
});

test('bad progress is refused', async () => {
  const shopper = await potli.shopper();
  const [episode] = (await titleNamed(shopper, SERIES)).episodes;
  for (const positionS of [-1, 961, 1e12, '12:30', null]) {
    await assert.rejects(watchTo(shopper, episode, positionS), {
      status: 400,
      field: 'positionS',
    });
  }
  await assert.rejects(watchTo(shopper, { id: randomUUID() }, 1), {
    status: 404,
  });
});

test('an ad break is due once, even after a rewind in another sitting', async () => {
  const shopper = await potli.shopper();
  const firstEpisode = async () =>
    (await titleNamed(shopper, SERIES)).episodes[0];
  const dueAt = ({ adBreaks }, furthestS, positionS) =>
    dueAdBreak(adBreaks, { furthestS, positionS });
  const episode = await firstEpisode();
  assert.equal(dueAt(episode, 0, 299), undefined);
  assert.equal(dueAt(episode, 300, 301), undefined);
  await assertAllAnswer(await filesOf(dueAt(episode, 299, 300).streamUrl), 200);

  await watchTo(shopper, episode, 310);
  await watchTo(shopper, episode, 100);
  assert.equal(dueAt(await firstEpisode(), 299, 300), undefined);
});

test('the watchlist holds each title once, is its owner’s alone, and pages like the titles', async () => {
  const titles = Array.from({ length: 22 }, (_, n) => `Sketch ${n}`);
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  const ids = [];
  for (const title of titles) {
    const { videoId } = await addEpisode(
      potli.ctx,
      { title, kind: 'short', poster: Buffer.alloc(1) },
      BLANK,
    );
    ids.push(videoId);
  }
  for (const videoId of [...ids, ids[0]]) {
    await shopper.post('/watchlist', { videoId });
  }
  async function twoPages(path) {
    const { items, nextCursor } = await shopper.get(path);
    const rest = await shopper.get(`${path}cursor=${nextCursor}`);
    return [...items, ...rest.items].map(({ title }) => title).reverse();
  }
  await other.delete(`/watchlist/${ids[1]}`);
  assert.deepEqual(await twoPages('/watchlist?'), titles);
  assert.deepEqual((await twoPages('/videos?kind=short&')).slice(3), titles);
  assert.deepEqual((await other.get('/watchlist')).items, []);
  await shopper.delete(`/watchlist/${ids[0]}`);
  assert.deepEqual(await twoPages('/watchlist?'), titles.slice(1));

  await Promise.all(titles.map(title => removeVideo(potli.ctx, title)));
  assert.deepEqual((await shopper.get('/watchlist')).items, []);
  await assert.rejects(shopper.post('/watchlist', { videoId: ids[0] }), {
    status: 404,
  });
});
