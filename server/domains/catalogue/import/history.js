import { json } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';

export const LISTED_ROWS = 1000;
const REPORTS_KEPT = 100;

/** Keeps an import's report, and its choices for the next file with those columns. Gives the report's id. */
export async function recordImport({ db, clock }, columnsKey, report) {
  const id = newId();
  const kept = {
    ...report,
    skipped: report.skipped.slice(0, LISTED_ROWS),
    notes: report.notes.slice(0, LISTED_ROWS),
    // The columns that were not read may hold costs and suppliers.
    columns: report.columns.map(column => ({ ...column, samples: [] })),
  };
  await db.run`insert into import_reports (id, at, report) values (${id}, ${clock.now()}, ${json(kept)})`;
  await db.run`
    delete from import_reports where id <= (select id from import_reports order by id desc offset ${REPORTS_KEPT} limit 1)`;
  await db.run`
    insert into import_choices (columns_key, choices) values (${columnsKey}, ${json(report.choices)})
    on conflict (columns_key) do update set choices = excluded.choices`;
  return id;
}

export async function rememberedChoices({ db }, columnsKey) {
  const last =
    await db.one`select choices from import_choices where columns_key = ${columnsKey}`;
  return last?.choices;
}

export const listImports = async ({ db }, query) =>
  pageOf(
    await db.many`
      select id, at, report ->> 'name' as name, report -> 'added' as added, report -> 'updated' as updated,
        report -> 'skippedCount' as skipped_count
      from import_reports where id < ${startAfter(query)} order by id desc limit ${PAGE_ROWS}`,
  );

export async function getImport({ db }, id) {
  const { at, report } = found(
    await db.one`select at, report from import_reports where id = ${id}`,
    'import',
  );
  return { ...report, id, at };
}
