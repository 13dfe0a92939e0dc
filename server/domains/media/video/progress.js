import { DAY_S } from '../../../../rules/time.js';
import { badField, found } from '../../../platform/errors.js';
import { id, integer, object } from '../../../platform/schemas.js';

async function saveProgress({ db, clock }, userId, save) {
  const { durationS } = found(
    await db.one`select duration_s from episodes where id = ${save.episodeId}`,
    'episode',
  );
  const positionS = Math.floor(save.positionS);
  if (positionS > durationS) {
    throw badField(
      'positionS',
      'badRequest',
      'positionS is past the end of the episode.',
    );
  }
  // A time in the future would block every save until then.
  const watchedAt = new Date(
    Math.min(save.watchedAtMs ?? Infinity, clock.now()),
  );
  // A break counts as played once the viewer has been that far, which must wait for its ad to end.
  const furthestS = Math.min(positionS, (save.adDueAtS ?? Infinity) - 1);
  await db.run`
    insert into watch_progress as old (user_id, episode_id, position_s, furthest_s, updated_at)
    values (${userId}, ${save.episodeId}, ${positionS}, ${furthestS}, ${watchedAt})
    on conflict (episode_id, user_id) do update set
      position_s = excluded.position_s, updated_at = excluded.updated_at,
      furthest_s = greatest(old.furthest_s, excluded.furthest_s)
    where old.updated_at <= excluded.updated_at`;
  return {};
}

export function progressRoutes(app, ctx) {
  app.put(
    '/progress',
    {
      schema: {
        summary:
          'Save how far an episode was watched. The latest `watchedAtMs` wins',
        body: object(
          {
            episodeId: id,
            positionS: { type: 'number', minimum: 0, maximum: DAY_S },
          },
          {
            watchedAtMs: integer(0, Number.MAX_SAFE_INTEGER),
            adDueAtS: integer(0, DAY_S),
          },
        ),
        response: { 200: object({}) },
      },
    },
    ({ userId, body }) => saveProgress(ctx, userId, body),
  );
}
