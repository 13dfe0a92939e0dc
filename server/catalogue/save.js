import { v5, validate as isUuid } from 'uuid';
import { json } from '../platform/database/index.js';
import { newId } from '../platform/ids.js';
import { announceChange } from './changes.js';

const BATCH_ROWS = 2000;

const groupIdOf = ({ group, sku }) =>
  isUuid(group) ? group : v5(group ? `group:${group}` : `sku:${sku}`, v5.URL);

export const saveProducts = (ctx, products) =>
  ctx.db.transaction(async () => {
    for (let start = 0; start < products.length; start += BATCH_ROWS) {
      const rows = products.slice(start, start + BATCH_ROWS).map(product => ({
        ...product,
        id: newId(),
        groupId: groupIdOf(product),
      }));
      await ctx.db.run`
        insert into products (id, group_id, sku, title, brand, category, subcategory, description, options, images,
          barcode, price_p, mrp_p, on_hand, sold, rating, rating_count, is_grocery, prime_eligible, try_on_model_url)
        select id, "groupId", sku, title, coalesce(brand, ''), coalesce(category, ''), coalesce(subcategory, ''),
          coalesce(description, ''), coalesce(options, '{}'), coalesce(images, '{}'), barcode, "priceP",
          coalesce("mrpP", "priceP"), coalesce(stock, 0), coalesce(sold, 0), coalesce(rating, 0), coalesce("ratingCount", 0),
          coalesce("isGrocery", false), coalesce("primeEligible", true), "tryOnModelUrl"
        from jsonb_to_recordset(${json(
          rows,
        )}) as given (id uuid, "groupId" uuid, sku text, title text, brand text,
          category text, subcategory text, description text, options jsonb, images text[], barcode text, "priceP" bigint,
          "mrpP" bigint, stock integer, sold integer, rating real, "ratingCount" integer, "isGrocery" boolean,
          "primeEligible" boolean, "tryOnModelUrl" text)`;
      await announceChange(ctx, [...new Set(rows.map(row => row.groupId))]);
    }
  });
