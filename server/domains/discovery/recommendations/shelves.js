import { sql } from '../../../platform/database/index.js';

export const SHELVES_CHANGED = 'shelvesChanged';

const MAX_SHELVES = 2000;
const BEST_ITEMS = 40;
const SIZE_COUNTED_UP_TO = 200;
const REPEAT_PENALTY = 0.3;

// The last word before any detail: "kurta" in "Cotton kurta with dupatta, blue".
const thingNamed = sql`split_part(rtrim(
  split_part(split_part(split_part(lower(title), ',', 1), '(', 1), ' with ', 1)), ' ', -1)`;

// Sales lead, and a rating is drawn towards 3.5 until many have given it. Only what is sold out has none.
const merit = sql`case when max(stock) over variants = 0 then 0 else
  ln(1 + greatest(sum(sold) over variants, 0)::float8)
  + ln(1 + rating_count::float8) / 4
  + (rating * rating_count + 3.5 * 10) / (rating_count + 10::float8) end`;

export async function reshelve({ db }, { groupIds }) {
  await db.run`
    with fresh as (
      select distinct on (group_id) group_id,
        hashtext(concat_ws('/', is_grocery, category, subcategory, ${thingNamed})), ${merit},
        price_p, is_grocery, category, subcategory, title, images[1]
      from product_listings where group_id = any(${groupIds}::uuid[])
      window variants as (partition by group_id)
      order by group_id, price_p, id),
    emptied as (
      delete from shelf_items where group_id = any(array(
        select unnest(${groupIds}::uuid[]) except select group_id from fresh)))
    insert into shelf_items select * from fresh
    on conflict (group_id) do update set
      peer_key = excluded.peer_key, merit = excluded.merit, price_p = excluded.price_p,
      is_grocery = excluded.is_grocery, category = excluded.category,
      subcategory = excluded.subcategory, title = excluded.title, picture = excluded.picture`;
  db.publish(SHELVES_CHANGED, {});
}

const onShelf = sql`shelf_items
  where is_grocery = shelf.is_grocery and category = shelf.category and subcategory = shelf.subcategory
  order by merit desc, group_id`;

/** Every shelf of one store with its best items. It hops along the index, so its cost follows the number of shelves, not of products. */
export const listShelves = ({ db }, { grocery }) => db.many`
  with recursive shelf as (
    (select is_grocery, category, subcategory from shelf_items
     where is_grocery = ${grocery} order by 1, 2, 3 limit 1)
    union all
    select following.* from shelf, lateral (
      select is_grocery, category, subcategory from shelf_items
      where (is_grocery, category, subcategory) > (shelf.is_grocery, shelf.category, shelf.subcategory)
      order by 1, 2, 3 limit 1) following
    where following.is_grocery = shelf.is_grocery)
  select category, subcategory, front.*,
    (select count(*) from (select from ${onShelf} limit ${SIZE_COUNTED_UP_TO}) counted) as size
  from (select * from shelf limit ${MAX_SHELVES}) shelf, lateral (
    select coalesce(json_agg(json_build_object('groupId', group_id, 'merit', merit) order by merit desc, group_id)
        filter (where merit > 0), '[]') as best,
      (array_agg(picture order by price_p desc) filter (where picture is not null))[1] as picture,
      sum(price_p) as worth_p
    from (select * from ${onShelf} limit ${BEST_ITEMS}) items) front`;

/** The best sellers of some shelves, mixed so that one shelf does not fill the list. */
export const bestOf = shelves =>
  shelves
    .flatMap(({ best }) =>
      best.map((item, place) => ({
        groupId: item.groupId,
        score: item.merit - place * REPEAT_PENALTY,
      })),
    )
    .sort((a, b) => b.score - a.score)
    .slice(0, BEST_ITEMS);
