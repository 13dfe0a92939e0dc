import { formatRupees } from '../../../../rules/index.js';
import { MEMBERS_HEAD_START_S } from '../../../../rules/pricing.js';
import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { badField, conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { announceChange } from '../products/changeLog.js';
import { checkGroceryCap } from '../products/prices.js';
import { lockProduct, productColumns } from '../products/read.js';
import { joinDeal } from './offer.js';

const YEAR_S = 366 * DAY_S;

/** Products whose deal is running or starts within a day, earliest first and sold-out ones last. */
export function listDeals(ctx, { userId, grocery = null, limit = 40 }) {
  const now = ctx.clock.now();
  const tomorrow = addSeconds(now, DAY_S);
  const offer = joinDeal(ctx, userId);
  // The deals are sorted first, so that only as many products are read as fill the list.
  const earliest = isSoldOut => sql`(
    select product.* from (
      select id, product_id, starts_at, claimed = quantity as is_taken from deals
      where ends_at > ${now} and starts_at < ${tomorrow} order by starts_at, id offset 0) listed,
    lateral (
      select ${productColumns} from product_listings p ${offer}
      where p.id = listed.product_id and offer.deal ->> 'id' = listed.id::text
        and p.is_grocery = coalesce(${grocery}, p.is_grocery)
        and (is_taken or p.stock = 0) = ${sql.lit(isSoldOut)}
      offset 0) product
    order by listed.starts_at, listed.id limit ${sql.lit(limit)})`;
  const [available, soldOut] = [false, true].map(earliest);
  return ctx.db.many`${available} union all ${soldOut} limit ${sql.lit(limit)}`;
}

function readDealTime(deal, field, now) {
  const time = new Date(deal[field]);
  if (!(Math.abs(time - now) <= YEAR_S * 1000)) {
    throw badField(field, 'dealTooFar', 'Choose a time within a year.');
  }
  return time;
}

function readDealTimes(deal, now) {
  const startsAt = readDealTime(deal, 'startsAt', now);
  const endsAt = readDealTime(deal, 'endsAt', now);
  if (endsAt <= startsAt || endsAt <= now) {
    throw badField(
      'endsAt',
      'dealEndsTooSoon',
      'A deal must end in the future, after it starts.',
    );
  }
  const membersFrom = addSeconds(startsAt, -MEMBERS_HEAD_START_S);
  return { membersFrom, startsAt, endsAt };
}

function checkDealPrice(product, priceP) {
  if (priceP >= product.priceP) {
    const usual = formatRupees(product.priceP);
    throw badField(
      'priceP',
      'dealNotCheaper',
      `A deal must cost less than the usual ${usual}.`,
    );
  }
  checkGroceryCap(product, priceP);
}

export const createDeal = (ctx, deal) =>
  ctx.db.transaction(async () => {
    const { productId, priceP, quantity, limitPerShopper } = deal;
    const now = ctx.clock.now();
    const { membersFrom, startsAt, endsAt } = readDealTimes(deal, now);
    checkDealPrice(await lockProduct(ctx, productId), priceP);
    const created = await ctx.db.one`
      insert into deals (id, product_id, price_p, made_at, members_from, starts_at, ends_at, quantity, limit_per_shopper)
      select ${newId()}, ${productId}, ${priceP}, ${now}, ${membersFrom}, ${startsAt}, ${endsAt},
        ${quantity}, ${limitPerShopper}
      where not exists (
        select from deals where product_id = ${productId}
          and ends_at > ${now} and ends_at > ${membersFrom} and members_from < ${endsAt})
      returning *`;
    if (!created) {
      throw conflict(
        'dealOverlaps',
        'This product has another deal at that time, counting the members’ early start.',
      );
    }
    announceChange(ctx);
    return created;
  });

/** Stops a deal now. Orders already made keep its price. */
export const endDeal = (ctx, id) =>
  ctx.db.transaction(async () => {
    const ended = await ctx.db.one`
      update deals d set ends_at = least(ends_at, ${ctx.clock.now()})
      from products p where d.id = ${id} and p.id = d.product_id returning d.*, p.title`;
    announceChange(ctx);
    return found(ended, 'deal');
  });
