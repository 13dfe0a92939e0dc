import { validate as isId } from 'uuid';
import { parseMobile } from '../../../rules/index.js';
import { tryParse } from '../../../rules/tryParse.js';
import { cleanTyped } from '../../../rules/typedInput.js';
import { sql } from '../../platform/database/index.js';
import { PAGE_ROWS, pageQuery, startAfter } from '../../platform/paging.js';
import { text } from '../../platform/schemas.js';

export const lookUpQuery = pageQuery({ q: text(100, 0) });

// Every reading is tried, since a bank's reference that starts with 91 is also a mobile number.
function conditionsFor(typed, byReference) {
  const reference = cleanTyped(typed).replace(/^#| /g, '');
  if (!reference) {
    return [sql`true`];
  }
  const mobile = tryParse(parseMobile, typed).value ?? null;
  return [
    ...[byReference(reference, mobile)].flat(),
    sql`id = ${isId(reference) ? reference : null}`,
    // A detached account has no number, so its own id finds its records.
    isId(reference)
      ? sql`user_id = ${reference}`
      : sql`user_id = (select id from user_profiles where phone = ${mobile})`,
  ];
}

/** Selects a page of the rows that `query.q` names by mobile number, id or reference. With no `q`, the latest. */
export function lookUp(table, byReference, query) {
  // One branch a condition, so that each reads its own index in order and stops at a page.
  const branches = conditionsFor(query.q, byReference).map(
    condition => sql`(
      select * from ${sql.id(table)}
      where ${condition} and id < ${startAfter(query)}
      order by id desc limit ${PAGE_ROWS})`,
  );
  const matches = sql.join(branches, sql` union `);
  return sql`select * from (${matches}) matches order by id desc limit ${PAGE_ROWS}`;
}
