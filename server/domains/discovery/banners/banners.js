import { BANNER_LIMITS } from '../../../../rules/banners.js';
import { found } from '../../../platform/errors.js';

/** The banners that Home or Grocery shows now, the latest to start first. */
export const runningBanners = ({ db, clock }, front) => db.many`
  select * from banners
  where front = ${front} and tstzrange(starts_at, ends_at) @> ${clock.now()}::timestamptz
  order by starts_at desc, id limit ${BANNER_LIMITS.shown}`;

export const listBanners = ({ db }) =>
  db.many`select * from banners order by starts_at desc, id`;

export const getBanner = ({ db }, id) =>
  db.one`select * from banners where id = ${id}`;

/** Adds the banner, or replaces the one that has its id. */
export function saveBanner({ db }, banner) {
  const { id, front, title, picture, startsAt, endsAt = null } = banner;
  const { subtitle = '', hindiTitle = '', hindiSubtitle = '' } = banner;
  const { q = '', category = '', subcategory = '', brand = '' } = banner;
  return db.one`
    insert into banners values (${id}, ${front}, ${title}, ${subtitle}, ${hindiTitle}, ${hindiSubtitle},
      ${picture}, ${q}, ${category}, ${subcategory}, ${brand}, ${startsAt}, ${endsAt})
    on conflict (id) do update set (id, front, title, subtitle, hindi_title, hindi_subtitle,
      picture, q, category, subcategory, brand, starts_at, ends_at) = row(excluded.*)
    returning *`;
}

export const removeBanner = async ({ db }, id) =>
  found(
    await db.one`delete from banners where id = ${id} returning *`,
    'banner',
  );

/** A banner goes on leading to a category that staff rename, move or merge. */
export function followCategory({ db }, { from, to }) {
  const keepsSubcategories = !from.subcategory && !to.subcategory;
  return db.run`
    update banners set category = ${to.category},
      subcategory = case when ${keepsSubcategories} then subcategory else ${to.subcategory} end
    where lower(category) = lower(${from.category})
      and lower(${from.subcategory}) in ('', lower(subcategory))`;
}
