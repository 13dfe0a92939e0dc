import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { addDemoVideos } from '../../../dev/standIns/videos/index.js';
import { CLI, runCommand } from '../../../harness/potli.js';
import { findProgram } from '../../../harness/programs.js';
import { FILM, SERIES, titleNamed } from '../../../harness/video.js';
import { probe } from '../../../server/domains/media/video/ffmpeg.js';
import {
  addEpisode,
  removeAd,
  removeVideo,
} from '../../../server/domains/media/video/library.js';
import { assertAllAnswer, BLANK, filesOf } from '../../support/streams.js';
import { onPostgres, potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
await addDemoVideos(potli.ctx);

const streamFolders = () => readdirSync(join(potli.env.DATA_DIR, 'videos'));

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
