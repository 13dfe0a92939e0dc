import { idList, sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { joinDeal } from '../deals/offer.js';

/** A Product's columns, for `select ${productColumns} from product_listings p ${joinDeal(ctx, userId)}`. */
export const productColumns = sql`
  p.id, p.group_id, p.sku, p.title, p.brand, p.category, p.subcategory, p.other_categories, p.options, p.images,
  p.barcode, coalesce(offer.deal_price_p, p.price_p) as price_p, p.mrp_p, p.stock, p.status, p.hsn, p.gst_rate_bp,
  p.rating, p.rating_count, p.is_grocery, p.prime_eligible, p.try_on_model_url, offer.deal`;

/** Joins, as `p`, the variant for the card of a `pick`: the one that it names if that is in stock, or else the cheapest that is. */
export const joinShownVariant = sql`
  cross join lateral (
    select *, greatest(count(*) filter (where status = 'active') over (), 1) as variant_count from product_listings
    where group_id = pick.group_id and (status = 'active' or id = pick.product_id)
    order by stock > 0 desc, id = pick.product_id desc, price_p, id limit 1) p`;

/** Selects Products, priced for this shopper now. `ids` is SQL for a uuid[]. A withdrawn one has no stock. */
export const productsWhereIdIn = (ctx, userId, ids) => sql`
  select ${productColumns} from product_listings p ${joinDeal(ctx, userId)} where p.id = any(${ids})`;

/** The Products in the order of `ids`. Unknown ids are left out. */
export async function productsByIds(ctx, { userId, ids }) {
  if (ids.length === 0) {
    return [];
  }
  const query = productsWhereIdIn(ctx, userId, idList(ids));
  const products = await ctx.db.many`${query}`;
  const byId = new Map(products.map(product => [product.id, product]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

/** The product as it is stored. Edits to it or its variants wait until the transaction ends, but sales go on. */
export async function lockProduct({ db }, id) {
  await db.run`
    select from products where group_id = (select group_id from products where id = ${id})
    order by id for no key update`;
  return found(
    await db.one`select * from product_listings where id = ${id}`,
    'product',
  );
}
