import { resumePoint, VIDEO_KINDS } from '../../../../rules/video.js';
import { cardColumns, watchedColumns } from './titles.js';

const ROW_LENGTH = 12;
const RECENT_EPISODES = 100;

async function newestOfEachKind({ db }) {
  const cards = await db.many`
    select card.* from unnest(${VIDEO_KINDS}::text[]) as wanted (kind), lateral (
      select ${cardColumns} from videos v where v.kind = wanted.kind
      order by v.id desc limit ${ROW_LENGTH}) card
    order by card.id desc`;
  return VIDEO_KINDS.map(kind => ({
    kind,
    items: cards.filter(card => card.kind === kind),
  })).filter(({ items }) => items.length > 0);
}

function withEpisodeToResume({ episodes, lastEpisodeId, ...card }) {
  const { episodeId, positionS } = resumePoint(episodes, lastEpisodeId);
  return {
    ...card,
    episode: { ...episodes.find(({ id }) => id === episodeId), positionS },
  };
}

async function partlyWatched({ db }, userId) {
  const videos = await db.many`
    with recent as (
      select video_id, max(updated_at) as watched_at from (
        select * from watch_progress where user_id = ${userId}
        order by updated_at desc limit ${RECENT_EPISODES}) latest
      join episodes on episodes.id = episode_id group by video_id)
    select ${cardColumns}, ${watchedColumns(userId)}
    from recent join videos v on v.id = recent.video_id order by watched_at desc`;
  return videos
    .map(withEpisodeToResume)
    .filter(({ episode }) => episode.n > 1 || episode.positionS > 0)
    .slice(0, ROW_LENGTH);
}

export async function videoHome(ctx, userId) {
  const [continueWatching, rows] = await Promise.all([
    partlyWatched(ctx, userId),
    newestOfEachKind(ctx.replica),
  ]);
  return { continueWatching, rows };
}
