import { arrayOf, idList, sql } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';

const onDeals = lines => lines.filter(line => line.dealId);

function lockDeals(claims) {
  const ids = idList(claims.map(claim => claim.dealId));
  const quantities = arrayOf(
    'integer',
    claims.map(claim => claim.qty),
  );
  return sql`
    select deals.*, wanted.qty from deals
    join unnest(${ids}, ${quantities}) as wanted (id, qty) using (id)
    order by id for no key update of deals`;
}

/** Takes deal quantity for the lines that have a `dealId`: all of it or none. Call it inside `transactionFor`. */
export async function claimDeals({ db }, { userId, lines }) {
  const claims = onDeals(lines);
  if (claims.length === 0) {
    return;
  }
  const refused = await db.many`
    with locked as materialized (${lockDeals(claims)}
    ), refused as (
      select product_id from locked
      left join deal_claims mine on mine.user_id = ${userId} and mine.deal_id = locked.id
      where claimed + locked.qty > quantity or coalesce(mine.qty, 0) + locked.qty > limit_per_shopper
    ), taken as (
      update deals set claimed = locked.claimed + locked.qty from locked
      where deals.id = locked.id and not exists (select from refused)
      returning deals.id, locked.qty
    ), counted as (
      insert into deal_claims (user_id, deal_id, qty) select ${userId}::uuid, id, qty from taken
      on conflict (user_id, deal_id) do update set qty = deal_claims.qty + excluded.qty
    )
    select product_id from refused`;
  if (refused.length > 0) {
    throw conflict(
      'totalChanged',
      'A deal has just run out, so your total has changed.',
      { productIds: refused.map(({ productId }) => productId) },
    );
  }
}

export async function releaseDeals({ db }, { userId, lines }) {
  const claims = onDeals(lines);
  if (claims.length === 0) {
    return;
  }
  await db.run`
    with locked as materialized (${lockDeals(claims)}
    ), released as (
      update deals set claimed = locked.claimed - locked.qty from locked where deals.id = locked.id
      returning deals.id, locked.qty
    )
    update deal_claims set qty = deal_claims.qty - released.qty from released
    where user_id = ${userId} and deal_id = released.id`;
}
