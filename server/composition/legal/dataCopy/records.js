import { json, sql } from '../../../platform/database/index.js';
import { collectHooks, collectNamed } from '../../../platform/modules.js';

const ROWS_AT_ONCE = 500;
const LONG_ROWS_AT_ONCE = 25;

/** Credentials, and references that mean something only to a partner or to the server. */
const INTERNAL_COLUMN =
  /(token|hash|fingerprint|key|page_url|request|request_id|account_ref|handle|^device|^credential_id)$/;

const partsOf = ctx => collectHooks(ctx.allModules, 'deletion');

/** Every table with a user_id is erased or kept on deletion, so those two lists name all that a user has. */
export const userTables = ctx =>
  ['erases', 'keeps'].flatMap(key => collectHooks(partsOf(ctx), key)).sort();

async function shapeOf(ctx, table) {
  const columns = await ctx.db.many`
    select attname::text as name, attgenerated <> '' as is_derived,
      array_position(indkey::smallint[], attnum) as place_in_key
    from pg_attribute join pg_index on indrelid = attrelid and indisprimary
    where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped order by attnum`;
  const withheld = collectNamed(partsOf(ctx), 'withholds')[table] ?? [];
  const isShown = ({ name, isDerived }) =>
    !isDerived && !INTERNAL_COLUMN.test(name) && !withheld.includes(name);
  const listOf = chosen => sql.join(chosen.map(({ name }) => sql.id(name)));
  return {
    shown: listOf(columns.filter(isShown)),
    key: listOf(
      columns
        .filter(({ placeInKey }) => placeInKey !== null)
        .sort((a, b) => a.placeInKey - b.placeInKey),
    ),
  };
}

/** The user's rows as JSON text, a page at a time, so that neither memory nor a connection is held. */
export async function* recordsIn(ctx, table, userId) {
  const { shown, key } = await shapeOf(ctx, table);
  const name = sql.id(table);
  const isWithheld =
    collectNamed(partsOf(ctx), 'withholdsRows')[table] ?? sql`false`;
  const limit = collectHooks(partsOf(ctx), 'hasLongRows').includes(table)
    ? LONG_ROWS_AT_ONCE
    : ROWS_AT_ONCE;
  for (let isUnread = sql`true`; ;) {
    const rows = await ctx.db.many`
      select (select row_to_json(shown)::text from (select ${shown}) shown) as record,
        (select to_jsonb(place) from (select ${key}) place) as place
      from ${name} where user_id = ${userId} and not (${isWithheld}) and ${isUnread} order by ${key} limit ${limit}`;
    if (rows.length > 0) {
      yield rows.map(({ record }) => record);
    }
    if (rows.length < limit) {
      return;
    }
    isUnread = sql`(${key}) > (select ${key} from jsonb_populate_record(null::${name}, ${json(rows.at(-1).place)}))`;
  }
}
