import {
  orderPage,
  ordersByIds,
  parcelSchema,
  queuedOrderIds,
} from '../../../domains/commerce/index.js';
import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS } from '../../../platform/paging.js';
import { isPacker } from '../access.js';
import { actionsOn } from '../log/actions.js';
import { lookUp } from '../lookUp.js';
import { getShopper } from '../shoppers.js';

async function pageOfOrders(ctx, ids) {
  const orders = await ordersByIds(ctx, ids);
  const shoppers = await ctx.db.many`
    select id, name, phone from user_profiles where id = any(${orders.map(order => order.userId)}::uuid[])`;
  return orderPage(
    orders.map(order => ({
      ...order,
      shopper: shoppers.find(({ id }) => id === order.userId),
    })),
  );
}

export const listQueue = async (ctx, query) =>
  pageOfOrders(ctx, await queuedOrderIds(ctx, { ...query, limit: PAGE_ROWS }));

/** A condition on `order_summaries`, for a number with or without its prefix. */
export const byNumber = typed =>
  sql`number = ${typed.replace(/^(PT\p{Dash}?)?/iu, 'PT-')}`;

export async function findOrders(ctx, query) {
  const matches = await ctx.db
    .many`${lookUp('order_summaries', byNumber, query)}`;
  return pageOfOrders(
    ctx,
    matches.map(({ id }) => id),
  );
}

function withoutMoney(order) {
  const fields = Object.keys(parcelSchema.properties);
  return {
    ...Object.fromEntries(fields.map(field => [field, order[field]])),
    cancellations: order.cancellations.map(({ refundP, ...entry }) => entry),
    actions: order.actions.filter(({ action }) => action === 'order.advanced'),
  };
}

/** An order's page as this member of staff may see it. */
export async function shownTo(ctx, staff, order) {
  const [shopper, actions] = await Promise.all([
    getShopper(ctx, order.userId),
    actionsOn(ctx, order.id),
  ]);
  const page = { ...order, shopper, actions };
  return isPacker(staff) ? withoutMoney(page) : page;
}
