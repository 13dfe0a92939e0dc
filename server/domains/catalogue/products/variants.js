import { json, sql } from '../../../platform/database/index.js';
import { setFields, updateProduct } from './changes.js';
import { lockProduct } from './read.js';

/** The names whose values differ. One that has gone is null. */
const patchBetween = (before, after) =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter(name => before[name] !== after[name])
      .map(name => [name, after[name] ?? null]),
  );

/**
 * Edits a product, and its variants alike. Each keeps the attributes and declarations that the edit
 * left alone, such as its own net quantity. Call it in a transaction.
 */
export async function updateAllVariants(ctx, id, changes) {
  const before = await lockProduct(ctx, id);
  await updateProduct(ctx, id, changes);
  const after = await lockProduct(ctx, id);
  // Whether a variant may be a grocery depends on its own price.
  const { options, barcode, isGrocery, attributes, declarations, ...shared } =
    changes;
  const isAnother = sql`group_id = ${before.groupId} and id <> ${id}`;
  const patch = name =>
    sql`${sql.id(name)} = jsonb_strip_nulls(${sql.id(name)} || ${json(patchBetween(before[name], after[name]))})`;
  await setFields(ctx, isAnother, shared);
  await ctx.db
    .run`update products set ${patch('attributes')}, ${patch('declarations')} where ${isAnother}`;
}
