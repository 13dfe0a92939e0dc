import { rupees } from '../../../rules/money.js';
import { lowestGroceryPriceP } from '../../../rules/pricing.js';
import { addSeconds, HOUR_S, IST_OFFSET_S } from '../../../rules/time.js';
import { createDeal } from '../../../server/domains/catalogue/index.js';
import { ApiError } from '../../../server/platform/errors.js';

// A wave of deals starts on every even hour in India, and lasts until the wave after next.
const WAVE_S = 2 * HOUR_S;
const WAVES_FROM_NOW = [-1, 0, 1, 2];
const SHELVES = [
  ['Audio', 'Smartphones', 'Televisions'],
  ['Footwear', 'Watches', 'Bags and luggage'],
  ['Kitchen', 'Eyewear', 'Cricket'],
  ['Oil and ghee', 'Breakfast', 'Tea and drinks'],
];

const startOf = wave => new Date((wave * WAVE_S - IST_OFFSET_S) * 1000);
const waveAt = time => Math.floor((time / 1000 + IST_OFFSET_S) / WAVE_S);

// Deals are shown on a dark card.
const suitsDeal = ({ stock, options }) =>
  stock > 50 && !['Black', 'Navy'].includes(options.Colour);

const skusOf = (wave, products) =>
  SHELVES.map(shelves => {
    const shelf = shelves[wave % shelves.length];
    const stocked = products.filter(
      product => product.subcategory === shelf && suitsDeal(product),
    );
    return stocked[(wave * 7) % stocked.length].sku;
  });

const dealPriceP = ({ isGrocery, priceP, mrpP }) =>
  isGrocery
    ? rupees(Math.ceil(lowestGroceryPriceP(mrpP) / 100))
    : rupees(Math.ceil((priceP * 0.75) / 1000) * 10 - 1);

// Staff may have repriced the product, or given it a deal of their own.
function skipIfRefused(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Adds whichever of the running and coming deals are missing. */
export async function topUpDeals(ctx, products) {
  for (const offset of WAVES_FROM_NOW) {
    const wave = waveAt(ctx.clock.now()) + offset;
    const startsAt = startOf(wave);
    const lacking = await ctx.db.many`
      select id, price_p, mrp_p, is_grocery
      from unnest(${skusOf(wave, products)}::text[]) with ordinality as chosen (sku, place) join products using (sku)
      where not exists (select from deals where product_id = products.id and starts_at = ${startsAt})
      order by place`;
    for (const product of lacking) {
      await createDeal(ctx, {
        productId: product.id,
        priceP: dealPriceP(product),
        startsAt,
        endsAt: addSeconds(startsAt, 2 * WAVE_S),
        quantity: 50,
        limitPerShopper: 3,
      }).catch(skipIfRefused);
    }
  }
}
