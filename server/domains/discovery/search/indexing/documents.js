import { setImmediate as letOthersRun } from 'node:timers/promises';
import { NIL } from 'uuid';
import { eachInTurns } from '../turns.js';
import { asStoredRows, documentOf, indexVersion } from './analyser.js';
import { readGroups } from './catalogueReads.js';

export const BATCH_ROWS = 500;

/** Pages through `read(afterKey)`, asking for each page while the one before it is used. */
export async function* pagesOf(key, read) {
  for (let rows = await read(NIL); rows.length > 0;) {
    const next = read(rows.at(-1)[key]);
    // It may fail before it is awaited.
    next.catch(() => {});
    await letOthersRun();
    yield rows;
    rows = await next;
  }
}

/** Takes what `asStoredRows` gives. */
export async function storeDocuments({ db, log }, rows) {
  await db.run`
    insert into search_documents as old
    select * from json_populate_recordset(null::search_documents, ${rows}::text::json) order by group_id
    on conflict (group_id) do update
    set index_version = excluded.index_version, text_hashes = excluded.text_hashes, variants = excluded.variants
    where (old.index_version, old.text_hashes) <> (excluded.index_version, excluded.text_hashes)`.catch(
    // A database that takes no writes must still be searchable.
    err => log.warn({ err }, 'could not store search documents'),
  );
}

/** Analyses these groups as they are now, stores the result, and gives each as `{groupId, products, variants}`. */
export async function analyseGroups(ctx, groupIds) {
  const documents = [];
  if (groupIds.length > 0) {
    await eachInTurns(await readGroups(ctx, [...new Set(groupIds)]), products =>
      documents.push(documentOf(products)),
    );
    await storeDocuments(ctx, asStoredRows(documents));
  }
  return documents;
}

/** Pages of `{groupId, variants}`, where `variants` is JSON, or null if it is of another index version. */
export const storedDocuments = ({ db }) =>
  pagesOf(
    'groupId',
    after => db.many`
      select group_id, case when index_version = ${indexVersion()} then variants end as variants
      from search_documents where group_id > ${after} order by group_id limit ${BATCH_ROWS}`,
  );

export const deleteOrphanedDocuments = ({ db }) => db.run`
  delete from search_documents d
  where not exists (select from product_listings where group_id = d.group_id and status = 'active')`;
