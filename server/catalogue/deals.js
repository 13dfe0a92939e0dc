import { formatRupees } from '../../rules/index.js';
import { MEMBERS_HEAD_START_S } from '../../rules/pricing.js';
import { addSeconds, DAY_S } from '../../rules/time.js';
import { badField, conflict, found } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { checkGroceryCap } from './prices.js';
import { joinDeal, lockProduct, productColumns } from './products.js';

const YEAR_S = 366 * DAY_S;

/** Products whose deal is running or starts within a day, earliest first and sold-out ones last. */
export function listDeals(ctx, { userId, grocery = null, limit = 40 }) {
  const now = ctx.clock.now();
  return ctx.db.many`
    select ${productColumns} from deals listed
    join products p on p.id = listed.product_id ${joinDeal(ctx, userId)}
    where listed.ends_at > ${now} and listed.starts_at < ${addSeconds(
    now,
    DAY_S,
  )}
      and offer.deal ->> 'id' = listed.id::text
      and p.is_grocery = coalesce(${grocery}, p.is_grocery)
    order by listed.claimed = listed.quantity or p.held = p.on_hand, listed.starts_at, listed.id
    limit ${limit}`;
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
      insert into deals (id, product_id, price_p, members_from, starts_at, ends_at, quantity, limit_per_shopper)
      select ${newId()}, ${productId}, ${priceP}, ${membersFrom}, ${startsAt}, ${endsAt}, ${quantity}, ${limitPerShopper}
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
    return created;
  });

/** Stops a deal now. Orders already made keep its price. */
export const endDeal = async ({ db, clock }, id) =>
  found(
    await db.one`update deals set ends_at = least(ends_at, ${clock.now()}) where id = ${id} returning *`,
    'deal',
  );
