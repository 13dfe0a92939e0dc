import { BANNER_LIMITS, bannerSearch } from '../../../../rules/banners.js';
import { storePicture } from '../../../domains/catalogue/index.js';
import {
  getBanner,
  listBanners,
  removeBanner,
  saveBanner,
  searchEngineOf,
} from '../../../domains/discovery/index.js';
import { badField, conflict, found } from '../../../platform/errors.js';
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

// The date-time format admits leap seconds and years that neither a Date nor the database holds.
function timeIn(banner, field) {
  const time = banner[field] && new Date(banner[field]);
  if (time && !(time >= 0 && time.getUTCFullYear() <= 9999)) {
    throw badField(field, 'badRequest', 'Enter a real date and time.');
  }
  return time;
}

/** A banner with no picture takes that of the first product that it leads to. */
export async function setBanner(ctx, staff, wanted) {
  const before = await getBanner(ctx, wanted.id);
  if (!before && (await listBanners(ctx)).length >= BANNER_LIMITS.kept) {
    throw conflict(
      'tooManyBanners',
      `There can be ${BANNER_LIMITS.kept} banners. Remove one first.`,
    );
  }
  const startsAt =
    timeIn(wanted, 'startsAt') ?? before?.startsAt ?? ctx.clock.now();
  const endsAt = timeIn(wanted, 'endsAt');
  if (endsAt && endsAt <= startsAt) {
    throw badField('endsAt', 'badRequest', 'It must end after it starts.');
  }
  const { images } = await firstProductBehind(ctx, wanted);
  const picture = before?.picture ?? images[0] ?? null;
  return logged(ctx, staff, 'banner.saved', () =>
    saveBanner(ctx, { ...wanted, startsAt, endsAt, picture }),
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
