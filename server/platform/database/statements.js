/** Migrations hold several statements, which only the simple protocol takes. */
export const isScript = (text, values) =>
  values.length === 0 && text.includes(';');

/** Gives each one's result, or stops at the first failure, whose `index` says which. */
export async function oneByOne(statements, execute) {
  const results = [];
  for (const statement of statements) {
    try {
      results.push(await execute(statement));
    } catch (error) {
      throw Object.assign(error, { index: results.length });
    }
  }
  return results;
}
