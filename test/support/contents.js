import { sql } from '../../server/platform/database/index.js';

/** `{name, columns}` for each table that a backup must keep, without the columns that are computed. */
export const listTables = db => db.many`
  select relname::text as name, array_agg(quote_ident(attname) order by attnum) as columns
  from pg_class c join pg_attribute on attrelid = c.oid
  where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
    and relname not like 'kysely%' and attnum > 0 and not attisdropped and attgenerated = ''
  group by relname order by relname`;

function rowsOf({ name, columns }) {
  const values = columns.map(column => `quote_nullable(${column})`).join(', ');
  return `select '${name}' as name, concat_ws(', ', ${values}) as row from "${name}"`;
}

/** `{name, row}` for every row of every table, where `row` is a list of SQL literals. */
export async function contentsOf(db) {
  const everyRow = (await listTables(db)).map(rowsOf).join(' union all ');
  return db.many`${sql.raw(everyRow)} order by name, row`;
}
