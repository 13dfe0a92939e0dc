import { OperatorError } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { removeStream, withNewStream } from './files.js';

// `writeStream(folder)` puts a stream's files in place. Its row comes last, so nobody sees half of one.

/** The series that this episode would join, or nothing if the title is new. */
async function seriesToJoin({ db }, { title, kind, premium }) {
  const known =
    await db.one`select id, kind, premium from videos where title = ${title}`;
  if (known && (known.kind !== 'series' || kind !== 'series')) {
    throw new OperatorError(
      `There is already a ${known.kind} called “${title}”. Only a series takes more episodes.`,
    );
  }
  if (known && premium && !known.premium) {
    throw new OperatorError(
      `“${title}” is a free series, so none of its episodes can be premium.`,
    );
  }
  return known;
}

const insertVideo = (
  { db },
  { title, kind, synopsis = '', premium = false, poster },
) => db.one`
  insert into videos (id, title, kind, synopsis, premium, poster)
  values (${newId()}, ${title}, ${kind}, ${synopsis}, ${premium}, ${poster}) returning id`;

/** Adds a title with its first episode, or the next episode of a series. Gives `{videoId, n}`. */
export async function addEpisode(
  ctx,
  video,
  { title = null, durationS, adBreaksS = [], writeStream },
) {
  const breaksS = [...new Set(adBreaksS)].sort((a, b) => a - b);
  if (breaksS.at(-1) >= durationS) {
    throw new OperatorError(
      `An ad break is past the end: the video lasts ${durationS} s.`,
    );
  }
  await seriesToJoin(ctx, video);
  return withNewStream(ctx, async ({ id, folder }) => {
    await writeStream(folder);
    return ctx.db.transaction(async () => {
      // Commands that run side by side take turns here, and so number their episodes apart.
      await ctx.db.run`lock table episodes in share row exclusive mode`;
      const { id: videoId } =
        (await seriesToJoin(ctx, video)) ?? (await insertVideo(ctx, video));
      return ctx.db.one`
        insert into episodes (id, video_id, n, title, duration_s, ad_breaks_s)
        values (${id}, ${videoId}, (select count(*) + 1 from episodes where video_id = ${videoId}),
          ${title}, ${durationS}, ${breaksS})
        returning video_id, n`;
    });
  });
}

export async function addAd(ctx, { name, durationS, writeStream }) {
  if (await ctx.db.one`select id from video_ads where name = ${name}`) {
    throw new OperatorError(`There is already an ad called “${name}”.`);
  }
  await withNewStream(ctx, async ({ id, folder }) => {
    await writeStream(folder);
    await ctx.db.run`
      insert into video_ads (id, name, duration_s) values (${id}, ${name}, ${durationS})`;
  });
}

async function removeStreams(ctx, removed, whenNone) {
  if (removed.length === 0) {
    throw new OperatorError(whenNone);
  }
  await Promise.all(removed.map(({ id }) => removeStream(ctx, id)));
}

export async function removeVideo(ctx, title) {
  const episodes = await ctx.db.many`
    with removed as (delete from videos where title = ${title} returning id)
    select episodes.id from episodes join removed on removed.id = video_id`;
  await removeStreams(ctx, episodes, `There is no title called “${title}”.`);
}

export async function removeAd(ctx, name) {
  const ads = await ctx.db.many`
    delete from video_ads where name = ${name} returning id`;
  await removeStreams(ctx, ads, `There is no ad called “${name}”.`);
}
