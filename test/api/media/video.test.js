import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { addDemoVideos } from '../../../dev/standIns/videos/index.js';
import { CLI, runCommand } from '../../../harness/potli.js';
import { findProgram } from '../../../harness/programs.js';
import {
  endInStore,
  FILM,
  PREMIUM,
  SERIES,
  titleNamed,
  watchTo,
} from '../../../harness/video.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import { dueAdBreak } from '../../../rules/video.js';
import { probe } from '../../../server/domains/media/video/ffmpeg.js';
import {
  addEpisode,
  removeAd,
  removeVideo,
} from '../../../server/domains/media/video/library.js';
import { onPostgres, potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
await addDemoVideos(potli.ctx);

async function statusOf(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

/** The addresses that a playlist names. */
async function filesOf(playlistUrl) {
  const playlist = await (await fetch(playlistUrl)).text();
  return playlist
    .match(/[\w-]+\.(m3u8|mp4|m4s)/g)
    .map(name => new URL(name, playlistUrl).href);
}

const assertAllAnswer = async (urls, status) =>
  assert.deepEqual(
    [...new Set(await Promise.all(urls.map(statusOf)))],
    [status],
  );

async function premiumFiles() {
  const member = await potli.shopper({ member: true });
  const [episode] = (await titleNamed(member, PREMIUM)).episodes;
  return {
    member,
    episode,
    urls: [episode.streamUrl, ...(await filesOf(episode.streamUrl))],
  };
}

const streamFolders = () => readdirSync(join(potli.env.DATA_DIR, 'videos'));
const BLANK = { durationS: 60, writeStream: async () => {} };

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

test('a free stream is served whole and in ranges, and may be cached', async () => {
  const [{ streamUrl }] = (await titleNamed(await potli.shopper(), FILM))
    .episodes;
  const files = await filesOf(streamUrl);
  await assertAllAnswer(files, 200);
  const part = await fetch(files[1], { headers: { range: 'bytes=0-99' } });
  assert.equal((await part.arrayBuffer()).byteLength, 100);
  assert.match(part.headers.get('cache-control'), /^public/);
  const missing = await fetch(new URL('99.m4s', streamUrl));
  assert.deepEqual(
    [missing.status, missing.headers.get('cache-control')],
    [404, 'no-store'],
  );
});

test('a non-member is given no premium address, and no other address opens it', async () => {
  const { member, episode } = await premiumFiles();
  const shopper = await potli.shopper();
  const { id, episodes } = await titleNamed(shopper, PREMIUM);
  const seen = [...episodes, ...(await shopper.get(`/videos/${id}`)).episodes];
  assert.deepEqual(
    seen.map(one => one.streamUrl),
    [null, null, null, null],
  );

  const [free] = (await titleNamed(shopper, FILM)).episodes;
  await assertAllAnswer(
    [
      free.streamUrl.replace(free.id, episode.id),
      episode.streamUrl.replace(member.userId, shopper.userId),
      episode.streamUrl.replace(/\/\d{13}\//, '/9999999999999/'),
    ],
    403,
  );
});

test('a premium address expires, segments and all', async () => {
  const { urls } = await premiumFiles();
  await assertAllAnswer(urls, 200);
  await potli.advance(3 * HOUR_S);
  await assertAllAnswer(urls, 403);
});

test('a premium address stops with the membership, and is never cached', async () => {
  const { member, urls } = await premiumFiles();
  assert.equal((await fetch(urls[0])).headers.get('cache-control'), 'no-store');
  await endInStore(member, 'refund');
  await member.post('/membership/refresh');
  await assertAllAnswer(urls, 403);
});

if (onPostgres) {
  test('an address from one server process works on another', async () => {
    const { urls } = await premiumFiles();
    const other = await potli.addServer();
    await assertAllAnswer(
      urls.map(url => url.replace(potli.urls.api, other.url)),
      200,
    );
    await other.stop();
  });
}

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

test('a title that is refused, fails to encode or is removed leaves no files', async () => {
  const before = streamFolders();
  const add = (video, episode) =>
    addEpisode(
      potli.ctx,
      { title: 'New', kind: 'series', poster: Buffer.alloc(1), ...video },
      { ...BLANK, ...episode },
    );
  await assert.rejects(add({ title: FILM }), /already a film/);
  await assert.rejects(add({ title: SERIES, premium: true }), /free series/);
  await assert.rejects(add({}, { adBreaksS: [60] }), /past the end/);
  await assert.rejects(
    add({}, { writeStream: () => Promise.reject(new Error('disk full')) }),
    /disk full/,
  );
  assert.equal((await add()).n, 1);
  await removeVideo(potli.ctx, 'New');
  assert.deepEqual(streamFolders(), before);
});

test('with no ads, there are no breaks', async () => {
  const { name } = await potli.ctx.db.one`select name from video_ads`;
  await removeAd(potli.ctx, name);
  const { episodes } = await titleNamed(await potli.shopper(), SERIES);
  assert.deepEqual(episodes[0].adBreaks, []);
});

const skip =
  !findProgram('ffmpeg') &&
  !process.env.CI &&
  'needs ffmpeg: apt install ffmpeg';

test(
  'video:add turns a file into a title in two qualities',
  { skip },
  async () => {
    await assert.rejects(probe(CLI), /could not use that file/);
    const file = join(potli.env.DATA_DIR, 'my film: 100%.mov');
    const sources = '-f lavfi -i testsrc=size=641x481:rate=2 -f lavfi -i sine';
    execFileSync('ffmpeg', [
      ...`-v error ${sources} -t 8 -c:v mjpeg`.split(' '),
      file,
    ]);
    const options = '--title पहली --kind series --ad-breaks 0:04'.split(' ');
    const add = () => runCommand(potli.env, 'video:add', file, ...options);
    const { stdout, stderr } = await (onPostgres ? add() : potli.restart(add));
    assert.equal(stdout, 'Added “पहली”, episode 1.\n', stderr);

    const { thumbUrl, episodes } = await titleNamed(
      await potli.shopper(),
      'पहली',
    );
    assert.equal(episodes[0].durationS, 8);
    const qualities = await Promise.all(
      (await filesOf(episodes[0].streamUrl)).map(filesOf),
    );
    assert.deepEqual(
      qualities.map(files => files.length),
      [3, 3],
    );
    await assertAllAnswer(
      [potli.urls.api + thumbUrl, ...qualities.flat()],
      200,
    );
  },
);
