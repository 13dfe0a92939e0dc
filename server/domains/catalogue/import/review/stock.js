import { sql } from '../../../../platform/database/index.js';
import { knownRows } from '../../products/save.js';
import { ON_SHELF, SOLD_IN_ALL } from '../../stock/shelf.js';
import { forEachRow } from './rows.js';

const STALE_COUNT = {
  text: 'A stock figure is the same as in the last import, though units have been shipped since. If it is old, they would be sold again.',
  advice:
    'Count afresh, or leave the stock as it is by naming its column, as in --map ignore=Stock.',
};

// A figure typed into an export that still shows the shop as it stands cannot be an old one.
const IS_FRESH_EXPORT = sql`
  (i.exported_count, coalesce(i.sold_elsewhere, ${SOLD_IN_ALL})) is not distinct from (${ON_SHELF}, ${SOLD_IN_ALL})`;

const surprisingCounts = known => sql`
  select * from (
    select i.line, i.last_count as count, stock.held + stock.unshipped as needed,
      stock.sold - stock.unshipped - p.shipped_at_count as shipped,
      i.last_count = p.last_count and i.last_count > 0 and not (${IS_FRESH_EXPORT}) as is_repeated
    from ${known} where i.last_count is distinct from i.exported_count) counted
  where count < needed or (is_repeated and shipped > 0)`;

export const reviewCounts = async (ctx, findings) =>
  forEachRow(ctx, surprisingCounts(await knownRows(ctx)), row => {
    const { line, count, needed, shipped } = row;
    if (row.isRepeated && shipped > 0) {
      findings.doubt(
        STALE_COUNT,
        line,
        `still ${count}, with ${shipped} shipped`,
      );
    }
    if (count < needed) {
      findings.note(
        line,
        `Orders that have not been shipped need ${needed}, but the shelf has only ${count}`,
      );
    }
  });

export async function warnOfMissingStock({ db }, findings, { stock }) {
  const { added, known } = await db.one`
    select count(*) filter (where p.id is null) as added, count(*) filter (where p.on_hand = 0) as known
    from incoming i left join product_listings p using (sku) where i.last_count is null`;
  const remedy =
    'Export the catalogue, fill in the stock column and import that.';
  if (stock === undefined && added > 0) {
    findings.warn({
      text: `New products that show as sold out, since they were given no stock: ${added}. ${remedy}`,
    });
  }
  if (stock > 0 && known > 0) {
    findings.warn({
      text: `Known products that stay sold out, since the stock of ${stock} is only for new ones: ${known}. ${remedy}`,
    });
  }
}
