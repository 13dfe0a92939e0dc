import { formatRupees } from '../../../../../rules/index.js';
import { GROCERY_DISCOUNT_CAP_PERCENT as CAP_PERCENT } from '../../../../../rules/pricing.js';
import { sql } from '../../../../platform/database/index.js';
import { lowestGroceryPrice } from '../../products/prices.js';
import { merged } from '../../products/save.js';
import { dropRows, forEachRow } from './rows.js';

const LEAP = 50;

const LEAPS = {
  text: `A price would change by ${LEAP} times or more, as when rupees and paise are mixed up.`,
  advice: 'Use --paise only if the file’s prices are in paise.',
};
const ABOVE_THE_MRP = {
  text: 'A new price is above the product’s MRP and the file gives no new one, so the MRP would rise to the price.',
  advice: 'Add a column of MRPs.',
};

export const dropMrpsBelowPrice = (ctx, findings) =>
  dropRows(
    ctx,
    sql`
      select i.line, p.price_p from incoming i join products p using (sku)
      where i.price_p is null and i.mrp_p < p.price_p`,
    ({ line, priceP }) =>
      findings.skip(
        line,
        `Its MRP is below the price, ${formatRupees(priceP)}`,
      ),
  );

const surprisingPrices = sql`
  select * from (
    select i.line, i.price_p, p.price_p as old_price_p, p.mrp_p,
      i.price_p >= p.price_p * ${sql.lit(LEAP)} or i.price_p * ${sql.lit(LEAP)} <= p.price_p as leaps,
      i.mrp_p is null and p.has_mrp and i.price_p > p.mrp_p as passes_mrp
    from incoming i join products p using (sku)) repriced
  where leaps or passes_mrp`;

export const doubtSurprisingPrices = (ctx, findings) =>
  forEachRow(ctx, surprisingPrices, row => {
    const [price, oldPrice, mrp] = [row.priceP, row.oldPriceP, row.mrpP].map(
      formatRupees,
    );
    if (row.leaps) {
      findings.doubt(LEAPS, row.line, `from ${oldPrice} to ${price}`);
    } else {
      findings.doubt(ABOVE_THE_MRP, row.line, `${price}, against ${mrp}`);
    }
  });

const belowGroceryCap = sql`
  select * from (
    select i.line, ${merged('priceP')} as price_p, ${lowestGroceryPrice(merged('mrpP'))} as lowest_p,
      case when i.price_p is null then p.upcoming_prices else i.upcoming_prices end as upcoming_prices
    from incoming i left join products p using (sku) where ${merged('isGrocery')}) as groceries
  where price_p < lowest_p`;

export async function capGroceryDiscounts(ctx, findings) {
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
    findings.warn({
      text: `Grocery prices raised to the cap of ${CAP_PERCENT}% off the MRP: ${count}.`,
    });
    // A raise is not the merchant's new price, and so calls off no planned one.
    await ctx.db.run`
      update incoming set price_p = lowest_p, upcoming_prices = capped.upcoming_prices
      from (${belowGroceryCap}) as capped where incoming.line = capped.line`;
  }
}
