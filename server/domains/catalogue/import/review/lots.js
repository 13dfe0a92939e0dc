import { sql } from '../../../../platform/database/index.js';
import { MAX_STOCK } from '../../products/schemas.js';
import { forEachRow } from './rows.js';

// A lot is the part of a product's stock that is of one batch, or in one place.

const PRICED_APART = {
  text: 'Batches or locations of one product have different prices, and all were given the first row’s.',
  advice: 'Give them one price, or a SKU each.',
};
const ADDED_UP = {
  text: 'The stock of a product’s batches or locations was added up.',
};

const laterLots = sql`
  select distinct on (i.sku, i.lot) i.line, first_line, i.last_count,
    (i.price_p, i.mrp_p) is distinct from (first.price_p, first.mrp_p) as is_priced_apart
  from (select sku, min(line) as first_line from incoming where lot is not null group by sku having count(*) > 1) split
    join incoming i using (sku) join incoming first on first.line = first_line
  where i.lot <> first.lot and (i.title, i.options) is not distinct from (first.title, first.options)
    and coalesce(i.last_count, first.last_count) is not null
  order by i.sku, i.lot, i.line`;

/** Makes one row of those that count the same product in several lots. */
export async function addUpLots(ctx, findings) {
  const count = await forEachRow(ctx, laterLots, ({ line, isPricedApart }) =>
    isPricedApart
      ? findings.doubt(PRICED_APART, line)
      : findings.warn(ADDED_UP, line),
  );
  if (count > 0) {
    await ctx.db.run`
      with later as (${laterLots}), dropped as (delete from incoming where line in (select line from later))
      update incoming set last_count = least(coalesce(last_count, 0) + coalesce(more, 0), ${sql.lit(MAX_STOCK)})
      from (select first_line, sum(last_count) as more from later group by first_line) added
      where line = first_line`;
  }
}
