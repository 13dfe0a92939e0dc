import { inReadingOrder } from '../../../../rules/attributes.js';
import { inNaturalOrder, nearestVariants } from '../../../../rules/variants.js';
import { idList, sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { gathered } from '../../../platform/gathered.js';
import { joinDeal } from '../deals/offer.js';
import { productColumns } from './read.js';

export const VARIANTS_ON_A_PAGE = 100;

const IS_SIBLING = sql`p.group_id = chosen.group_id and (p.status = 'active' or p.id = chosen.id)`;

/** Reads one variant more than a page holds, which tells that there are too many. */
async function variantsForEach(ctx, requests, isWanted = IS_SIBLING) {
  const ids = idList(requests.map(({ id }) => id));
  const userIds = idList(requests.map(({ userId }) => userId));
  const rows = await ctx.db.many`
    select asked.place, variant.*
    from unnest(${ids}, ${userIds}) with ordinality as asked (id, user_id, place)
      join products chosen using (id), lateral (
        select ${productColumns},
          case when p.id = chosen.id then p.description end as description,
          case when p.id = chosen.id then p.attributes end as attributes,
          case when p.id = chosen.id then p.declarations end as declarations
        from product_listings p ${joinDeal(ctx, sql`asked.user_id`)}
        where ${isWanted} limit ${sql.lit(VARIANTS_ON_A_PAGE + 1)}) variant
    order by variant.id`;
  const variants = requests.map(() => []);
  rows.forEach(row => variants[row.place - 1].push(row));
  return variants;
}

function pageOf({ id }, variants, variantCount = variants.length) {
  const product = found(
    variants.find(variant => variant.id === id),
    'product',
  );
  return {
    ...product,
    attributes: inReadingOrder({ ...product.attributes, ...product.options }),
    variants: inNaturalOrder(variants),
    variantCount,
  };
}

/** Lists the variants that are the fewest taps away. Each of their pages leads on to others. */
async function crowdedPage(ctx, request) {
  const all = await ctx.db.many`
    select p.id, p.options from products chosen join products p on ${IS_SIBLING}
    where chosen.id = ${request.id} order by p.id`;
  const nearest = nearestVariants(all, request.id, VARIANTS_ON_A_PAGE);
  const isNear = sql`p.id = any(${idList(nearest.map(({ id }) => id))})`;
  const [variants] = await variantsForEach(ctx, [request], isNear);
  return pageOf(request, variants, all.length);
}

const variantsFor = gathered(variantsForEach);

export async function readProductPage(ctx, request) {
  const variants = await variantsFor(ctx, request);
  return variants.length > VARIANTS_ON_A_PAGE
    ? crowdedPage(ctx, request)
    : pageOf(request, variants);
}
