import { sql, together } from '../../platform/database/index.js';
import { collectHooks } from '../../platform/modules.js';

/**
 * A feature says what deleting an account means for it under `deletion` in its module.js:
 *
 *   obstacles            `{name: (ctx, userId) => …}`; a truthy answer refuses the deletion
 *   scrub(ctx, userId)   runs first: blanks what is personal in the rows that stay
 *   erases               tables whose rows with that user_id are deleted, in this order
 *   keeps                tables whose rows stay, for the books
 *   hasLongRows          tables in which a row can pass a megabyte, of which a data copy reads few at once
 *
 * A switched-off feature counts too, since its tables are still there.
 */
const partsOf = ctx => collectHooks(ctx.allModules, 'deletion');

export async function findObstacles(ctx, userId) {
  const obstacles = collectHooks(partsOf(ctx), 'obstacles').flatMap(
    Object.entries,
  );
  const isInTheWay = await together(
    ...obstacles.map(([, find]) => find(ctx, userId)),
  );
  return obstacles
    .map(([name]) => name)
    .filter((_, place) => isInTheWay[place]);
}

export const eraseUser = (ctx, { userId }) =>
  ctx.db.transactionFor(userId, async () => {
    for (const scrub of collectHooks(partsOf(ctx), 'scrub')) {
      await scrub(ctx, userId);
    }
    for (const name of collectHooks(partsOf(ctx), 'erases')) {
      const table = sql.id(name);
      await ctx.db.run`delete from ${table} where user_id = ${userId}`;
    }
  });
