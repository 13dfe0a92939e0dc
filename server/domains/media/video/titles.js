import { resumePoint } from '../../../../rules/video.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { freeStreamUrl, isMemberNow, premiumStreamUrl } from './streams.js';

/** What a poster and its caption need, from `videos v`. */
export const cardColumns = sql`v.id, v.title, v.kind, v.premium, v.synopsis,
  '/posters/' || v.id as thumb_url,
  (select count(*)::integer from episodes where video_id = v.id) as episode_count,
  (select sum(duration_s)::integer from episodes where video_id = v.id) as duration_s`;

/** The episodes of `videos v` with how far this viewer is in each, and which they watched last. */
export const watchedColumns = userId => sql`
  (select json_agg(json_build_object('id', e.id, 'n', e.n, 'title', e.title,
      'durationS', e.duration_s, 'adBreaksS', e.ad_breaks_s,
      'positionS', coalesce(p.position_s, 0), 'furthestS', coalesce(p.furthest_s, -1)) order by e.n)
    from episodes e left join watch_progress p on p.episode_id = e.id and p.user_id = ${userId}
    where e.video_id = v.id) as episodes,
  (select e.id from episodes e join watch_progress p on p.episode_id = e.id and p.user_id = ${userId}
    where e.video_id = v.id order by p.updated_at desc, e.n desc limit 1) as last_episode_id`;

const ADS_IN_TURN = 10;

function adBreaksOf(ctx, { adBreaksS, furthestS }, ads) {
  return (ads.length > 0 ? adBreaksS : []).map((atS, index) => {
    const ad = ads[index % ads.length];
    return {
      atS,
      durationS: ad.durationS,
      streamUrl: freeStreamUrl(ctx, ad),
      played: atS <= furthestS,
    };
  });
}

async function readVideos(ctx, userId, which) {
  const [videos, ads, isMember] = await Promise.all([
    ctx.db.many`
      select ${cardColumns}, ${watchedColumns(userId)},
        exists (select from watch_items where video_id = v.id and user_id = ${userId}) as in_watchlist
      from videos v where ${which} order by v.id desc limit ${PAGE_ROWS}`,
    ctx.db.many`select * from video_ads order by random() limit ${ADS_IN_TURN}`,
    isMemberNow(ctx, userId),
  ]);
  const premiumUrl = episode =>
    isMember ? premiumStreamUrl(ctx, episode, userId) : null;
  return videos.map(video => ({
    ...video,
    resume: resumePoint(video.episodes, video.lastEpisodeId),
    episodes: video.episodes.map(episode => ({
      ...episode,
      streamUrl: video.premium
        ? premiumUrl(episode)
        : freeStreamUrl(ctx, episode),
      adBreaks: adBreaksOf(ctx, episode, ads),
    })),
  }));
}

export async function getVideo(ctx, userId, id) {
  const [video] = await readVideos(ctx, userId, sql`v.id = ${id}`);
  return found(video, 'title');
}

export async function listVideos(ctx, userId, query) {
  const ofKind = query.kind ? sql`v.kind = ${query.kind}` : sql`true`;
  return pageOf(
    await readVideos(
      ctx,
      userId,
      sql`${ofKind} and v.id < ${startAfter(query)}`,
    ),
  );
}
