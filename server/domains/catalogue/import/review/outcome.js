import { sql } from '../../../../platform/database/index.js';
import {
  changedFields,
  isUpdate,
  knownRows,
  merged,
} from '../../products/save.js';

const EXAMPLES = sql.lit(10);

/** What merging `incoming` would do: the counts, the first few of each kind, and the largest price changes. */
export async function foreseeOutcome(ctx) {
  const { db } = ctx;
  const known = await knownRows(ctx);
  await db.run`
    create temporary table updates as
    select i.line, p.sku, p.title, p.price_p as old_price_p, ${merged('priceP')} as price_p,
      (p.status = 'active' and i.status = 'withdrawn') is true as is_withdrawn
    from ${known} where ${isUpdate}`;
  const isNew = sql`not exists (select from products where sku = i.sku)`;
  const { usable, added, updated, withdrawn } = await db.one`
    select (select count(*) from incoming) as usable, (select count(*) from incoming i where ${isNew}) as added,
      count(*) as updated, count(*) filter (where is_withdrawn) as withdrawn
    from updates`;
  const whenAny = (count, query) =>
    count > 0 ? db.many`${query} limit ${EXAMPLES}` : [];
  const examples = {
    added: await whenAny(
      added,
      sql`select sku, title, price_p from incoming i where ${isNew} order by line`,
    ),
    updated: await whenAny(
      updated,
      sql`
        select p.sku, p.title, ${changedFields} as fields from ${known}
        where i.line in (select line from updates where not is_withdrawn order by line limit ${EXAMPLES})
        order by i.line`,
    ),
    withdrawn: await whenAny(
      withdrawn,
      sql`select sku, title from updates where is_withdrawn order by line`,
    ),
    repriced: await whenAny(
      updated,
      sql`
        select sku, title, old_price_p, price_p from updates where price_p <> old_price_p
        order by abs(ln(price_p::float8 / old_price_p)) desc, line`,
    ),
  };
  await db.run`drop table updates`;
  const unchanged = usable - added - updated;
  return { added, updated, withdrawn, unchanged, examples };
}
