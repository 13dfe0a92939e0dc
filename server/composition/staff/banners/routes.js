import { MAX_PICTURE_BYTES } from '../../../domains/catalogue/index.js';
import {
  bannerRequest,
  bannerSchema,
  listBanners,
} from '../../../domains/discovery/index.js';
import { array, idParams, object, time } from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { fileOf, takeFilesAsBodies } from '../uploads.js';
import { pictureBanner, setBanner, takeDownBanner } from './actions.js';

const onBanner = { params: idParams, reply: bannerSchema };

export function bannerRoutes(app, ctx) {
  app.get(
    '/staff/banners',
    forAdmins('Every banner, the latest to start first', {
      reply: object({ now: time, items: array(bannerSchema) }),
    }),
    async () => ({ now: ctx.clock.now(), items: await listBanners(ctx) }),
  );

  app.post(
    '/staff/banners/:id',
    forAdmins('Add a banner under a new id, or replace the one that has it', {
      ...onBanner,
      body: bannerRequest,
    }),
    ({ staff, params, body }) => setBanner(ctx, staff, { ...body, ...params }),
  );

  app.post(
    '/staff/banners/:id/remove',
    forAdmins('Remove a banner', { ...onBanner, body: object({}) }),
    ({ staff, params }) => takeDownBanner(ctx, staff, params.id),
  );

  app.register(async scope => {
    takeFilesAsBodies(scope);
    scope.post(
      '/staff/banners/:id/picture',
      {
        bodyLimit: MAX_PICTURE_BYTES,
        ...forAdmins(
          'Give a banner the picture that is the request’s body',
          onBanner,
        ),
      },
      request =>
        pictureBanner(ctx, request.staff, request.params.id, fileOf(request)),
    );
  });
}
