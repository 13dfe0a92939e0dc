import { bannerSearch } from '../../../../rules/banners.js';
import { storePicture } from '../../../domains/catalogue/index.js';
import {
  getBanner,
  removeBanner,
  saveBanner,
  searchEngineOf,
} from '../../../domains/discovery/index.js';
import { badField, found } from '../../../platform/errors.js';
import { recordAction } from '../log/actions.js';

const logged = (ctx, staff, action, change) =>
  ctx.db.transaction(async () => {
    const banner = await change();
    await recordAction(ctx, staff, {
      action,
      subjectId: banner.id,
      subject: banner.title,
    });
    return banner;
  });

async function firstProductBehind(ctx, banner) {
  const { items, reply } = await searchEngineOf(ctx).search(
    bannerSearch(banner),
  );
  if (items.length === 0 || reply.closestFrom === 0) {
    throw badField(
      'q',
      'leadsNowhere',
      'No product has these words, category and brand, so the banner would lead nowhere.',
    );
  }
  return JSON.parse(items[0]);
}

/** A banner with no picture takes that of the first product that it leads to. */
export async function setBanner(ctx, staff, wanted) {
  const before = await getBanner(ctx, wanted.id);
  const startsAt = wanted.startsAt ?? before?.startsAt ?? ctx.clock.now();
  if (wanted.endsAt && new Date(wanted.endsAt) <= new Date(startsAt)) {
    throw badField('endsAt', 'badRequest', 'It must end after it starts.');
  }
  const { images } = await firstProductBehind(ctx, wanted);
  const picture = before?.picture ?? images[0] ?? null;
  return logged(ctx, staff, 'banner.saved', () =>
    saveBanner(ctx, { ...wanted, startsAt, picture }),
  );
}

export const pictureBanner = (ctx, staff, id, bytes) =>
  logged(ctx, staff, 'banner.pictured', async () =>
    saveBanner(ctx, {
      ...found(await getBanner(ctx, id), 'banner'),
      picture: await storePicture(ctx, bytes),
    }),
  );

export const takeDownBanner = (ctx, staff, id) =>
  logged(ctx, staff, 'banner.removed', () => removeBanner(ctx, id));
