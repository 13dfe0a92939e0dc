import { pageQuery, pageSchema } from '../../../platform/paging.js';
import { idParams } from '../../../platform/schemas.js';
import { pictureRoute } from '../../catalogue/index.js';
import { videoHome } from './home.js';
import { resizedPoster } from './posters.js';
import { home, kind, video } from './schemas.js';
import { getVideo, listVideos } from './titles.js';

export function titleRoutes(app, ctx) {
  app.get(
    '/video-home',
    {
      schema: {
        summary: 'What to go on watching, and the newest of each kind',
        response: { 200: home },
      },
    },
    ({ userId }) => videoHome(ctx, userId),
  );

  app.get(
    '/videos',
    {
      schema: {
        summary: 'Titles, newest first',
        querystring: pageQuery({ kind }),
        response: { 200: pageSchema(video) },
      },
    },
    ({ userId, query }) => listVideos(ctx, userId, query),
  );

  app.get(
    '/videos/:id',
    {
      schema: {
        summary: 'One title, and where to resume it',
        params: idParams,
        response: { 200: video },
      },
    },
    async ({ userId, params }) => ({
      ...(await getVideo(ctx, userId, params.id)),
      now: ctx.clock.now(),
    }),
  );

  app.get(
    '/posters/:id',
    pictureRoute({
      summary: 'A title’s poster',
      params: idParams,
      type: 'image/jpeg',
      render: ({ id }, width) => resizedPoster(ctx.replica, id, width),
    }),
  );
}
