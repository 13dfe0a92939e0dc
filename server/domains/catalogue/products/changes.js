import { json, sql } from '../../../platform/database/index.js';
import { badField } from '../../../platform/errors.js';
import { openFiler } from '../categories/filing.js';
import { adjustStock } from '../stock/shelf.js';
import { announceChange, markEdited } from './changeLog.js';
import { asColumns, FIELDS } from './fields.js';
import { checkOptionsDiffer } from './options.js';
import { checkPrices } from './prices.js';
import { lockProduct, productsByIds } from './read.js';

const columns = sql.raw(FIELDS.map(({ column }) => column).join());

/** Replaces the fields that `changes` has, in each product that `isChosen` is true of. Call it in a transaction. */
export async function setFields(ctx, isChosen, changes) {
  if (changes.subcategory && !changes.category) {
    throw badField('category', 'badRequest', 'Give the category too.');
  }
  const filer = await openFiler(ctx);
  const row = asColumns(filer.file(changes));
  await filer.saveNewCategories();
  // A subcategory means nothing under another category.
  const cleared = sql`case when p.category <> ${row.category ?? null} then '{"subcategory": ""}'::jsonb else '{}' end`;
  const count = await ctx.db.run`
    update products p
    set (${columns}) = (select ${columns} from jsonb_populate_record(p, ${cleared} || ${json(row)})), ${markEdited(ctx)}
    where id in (select id from products where ${isChosen} order by id for no key update)`;
  announceChange(ctx);
  return count;
}

/** Sets the fields that `change(stored)` gives, under the product's lock, and gives the Product as it then is. */
export const changeProduct = (ctx, id, change) =>
  ctx.db.transaction(async () => {
    const changes = await change(await lockProduct(ctx, id));
    await setFields(ctx, sql`id = ${id}`, changes);
    const [product] = await productsByIds(ctx, { ids: [id] });
    return product;
  });

/** Takes any of `editableFields`, and `onHand`. A new price calls off a planned sale. */
export const updateProduct = (ctx, id, { onHand, ...changes }) =>
  changeProduct(ctx, id, async stored => {
    const product = { ...stored, ...changes };
    checkPrices(product);
    if (changes.options) {
      const others = await ctx.db
        .many`select options from products where group_id = ${stored.groupId} and id <> ${id}`;
      checkOptionsDiffer('options', [changes], others);
    }
    if (onHand !== undefined) {
      await adjustStock(ctx, id, { onHand });
    }
    return {
      ...changes,
      ...(product.priceP !== stored.priceP && { upcomingPrices: [] }),
      ...(product.mrpP > product.priceP && { hasMrp: true }),
    };
  });

export const changeStockBy = (ctx, id, change) =>
  changeProduct(ctx, id, async () => {
    await adjustStock(ctx, id, { change });
    return {};
  });

// An imported rating that came without a count stands for at least one buyer.
const RATERS = sql`greatest(rating_count, sign(rating)::integer)`;

/** Counts one buyer's stars towards every variant of the product. */
export const addRating = ({ db }, { productId, stars }) => db.run`
  update products
  set rating = (rating::float8 * ${RATERS} + ${stars}) / (${RATERS} + 1), rating_count = ${RATERS} + 1
  where id in (
    select id from products where group_id = (select group_id from products where id = ${productId})
    order by id for no key update)`;
