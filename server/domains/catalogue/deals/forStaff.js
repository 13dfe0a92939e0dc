import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { offeredPrice, phaseAt, whyNotOffered } from './offer.js';

// `priceP` is what shoppers pay, which the grocery cap can make more than `setPriceP`.
const unendedDeals = now => sql`
  select d.id, d.product_id, d.starts_at, d.ends_at, d.quantity, d.claimed, d.limit_per_shopper, p.title, p.sku,
    ${offeredPrice} as price_p, d.price_p as set_price_p,
    coalesce(${whyNotOffered},
      case when d.claimed = d.quantity or p.stock = 0 then 'soldOut' end, ${phaseAt(now)}) as state
  from deals d join product_listings p on p.id = d.product_id where d.ends_at > ${now}`;

export const listDealsForStaff = async ({ db, clock }, query) =>
  pageOf(
    await db.many`
      ${unendedDeals(clock.now())} and d.id < ${startAfter(query)} order by d.id desc limit ${PAGE_ROWS}`,
  );

export const dealsOfProduct = ({ db, clock }, productId) =>
  db.many`${unendedDeals(clock.now())} and p.id = ${productId} order by d.ends_at limit ${PAGE_ROWS}`;
