import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDemoVideos } from '../../../dev/standIns/videos/index.js';
import {
  endInStore,
  FILM,
  PREMIUM,
  titleNamed,
} from '../../../harness/video.js';
import { HOUR_S } from '../../../rules/time.js';
import { assertAllAnswer, filesOf } from '../../support/streams.js';
import { onPostgres, potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
await addDemoVideos(potli.ctx);

async function premiumFiles() {
  const member = await potli.shopper({ member: true });
  const [episode] = (await titleNamed(member, PREMIUM)).episodes;
  return {
    member,
    episode,
    urls: [episode.streamUrl, ...(await filesOf(episode.streamUrl))],
  };
}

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
