import { formatRupees } from '../../../../rules/index.js';
import { GROCERY_DISCOUNT_CAP_PERCENT as CAP_PERCENT } from '../../../../rules/pricing.js';
import { sql } from '../../../platform/database/index.js';
import { inBatches } from '../batches.js';
import { lowestGroceryPrice } from '../products/prices.js';
import { merged, ownGroupId } from '../products/save.js';
import { quoted } from './problems.js';

// These checks compare staged rows (`i`) with each other, or with stored products (`p`).

const MAX_VARIANTS = 2048;

async function forEachRow(ctx, query, visit) {
  let count = 0;
  for await (const rows of inBatches(ctx, query)) {
    rows.forEach(visit);
    count += rows.length;
  }
  return count;
}

const repeatedSkus = sql`
  select sku, min(line) as first_line from incoming group by sku having count(*) > 1`;

const repeats = sql`
  select i.line, first_line, concat_ws(' and ',
    case when i.title <> first.title then 'title' end,
    case when i.options <> first.options then 'variant' end,
    case when (i.price_p, i.mrp_p) is distinct from (first.price_p, first.mrp_p) then 'price' end,
    case when i.last_count is distinct from first.last_count then 'stock' end,
    case when (i.category, i.subcategory) is distinct from (first.category, first.subcategory) then 'category' end
  ) as difference
  from (${repeatedSkus}) as repeated join incoming i using (sku) join incoming first on first.line = first_line
  where i.line > first_line`;

async function dropRepeats(ctx, findings) {
  const count = await forEachRow(
    ctx,
    repeats,
    ({ line, firstLine, difference }) =>
      findings.skip(
        line,
        difference
          ? `It clashes with line ${firstLine}, which was kept: the same product with another ${difference}`
          : `It repeats the product on line ${firstLine}`,
      ),
  );
  if (count > 0) {
    await ctx.db.run`
      delete from incoming i using (${repeatedSkus}) as repeated
      where i.sku = repeated.sku and i.line > first_line`;
  }
}

// Two products with the same title and options cannot be variants, since a shopper could not choose.
const separateLookalikes = ({ db }) => db.run`
  with members as (
    select sku, group_id, options, line from incoming where group_is_guessed
    union all
    select sku, group_id, options, 0 from products
    where group_id in (select group_id from incoming where group_is_guessed)
  ), places as (
    select line, sku, first_value(sku) over (partition by group_id, options order by line) as holder from members
  )
  update incoming i set group_id = ${ownGroupId}
  from places where places.line = i.line and places.sku <> holder`;

async function separateCrowds({ db }, findings) {
  const count = await db.run`
    update incoming i set group_id = ${ownGroupId}
    where group_id in (select group_id from incoming group by group_id having count(*) > ${MAX_VARIANTS})`;
  if (count > 0) {
    findings.doubt(
      `An item has at most ${MAX_VARIANTS} variants, so ${count} rows became separate products. Check the group column.`,
    );
  }
}

const belowGroceryCap = sql`
  select * from (
    select i.line, i.price_p, ${lowestGroceryPrice(merged('mrpP'))} as lowest_p
    from incoming i left join products p using (sku) where ${merged('isGrocery')}) as groceries
  where price_p < lowest_p`;

async function capGroceryDiscounts(ctx, findings) {
  const count = await forEachRow(
    ctx,
    belowGroceryCap,
    ({ line, priceP, lowestP }) =>
      findings.note(
        line,
        `The price was raised from ${formatRupees(priceP)} to ${formatRupees(lowestP)}, the ${CAP_PERCENT}% grocery cap`,
      ),
  );
  if (count > 0) {
    findings.doubt(
      `Grocery prices raised to the cap of ${CAP_PERCENT}% off the MRP: ${count}.`,
    );
    await ctx.db.run`
      update incoming set price_p = lowest_p from (${belowGroceryCap}) as capped where incoming.line = capped.line`;
  }
}

const surprisingUpdates = sql`
  select i.line, i.sku, i.last_count as stock, p.held, nullif(p.title, i.title) as old_title
  from incoming i join product_listings p using (sku) where i.title <> p.title or i.last_count < p.held`;

const noteSurprisingUpdates = (ctx, findings) =>
  forEachRow(ctx, surprisingUpdates, ({ line, sku, stock, held, oldTitle }) => {
    if (oldTitle) {
      findings.note(
        line,
        `It renames ${quoted(sku)}, which was ${quoted(oldTitle)}`,
      );
    }
    if (stock !== null && stock < held) {
      findings.note(
        line,
        `Unpaid orders hold ${held}, so the stock is ${held} and not ${stock}`,
      );
    }
  });

async function doubtMissingStock({ db }, findings, { stock }) {
  const { added, known } = await db.one`
    select count(*) filter (where p.id is null) as added, count(*) filter (where p.on_hand = 0) as known
    from incoming i left join product_listings p using (sku) where i.last_count is null`;
  const advice =
    'Export the catalogue, fill in the stock column and import that.';
  if (stock === undefined && added > 0) {
    findings.doubt(
      `New products that show as sold out, since neither their row nor --stock gave a stock: ${added}. ${advice}`,
    );
  }
  if (stock > 0 && known > 0) {
    findings.doubt(
      `Known products that stay sold out, since --stock is only for new ones: ${known}. ${advice}`,
    );
  }
}

export async function reviewStaged(ctx, findings, options) {
  await dropRepeats(ctx, findings);
  await separateLookalikes(ctx);
  await separateCrowds(ctx, findings);
  await capGroceryDiscounts(ctx, findings);
  await noteSurprisingUpdates(ctx, findings);
  await doubtMissingStock(ctx, findings, options);
}
