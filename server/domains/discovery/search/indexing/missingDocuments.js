import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { eachInTurns } from '../turns.js';
import { asStoredRows, documentOf, indexVersion } from './analyser.js';
import { readGroupTexts, textHash } from './catalogueReads.js';
import { pagesOf, storeDocuments } from './documents.js';

const PAGE_ROWS = 200;
// A thread has a heap of its own, and an import must stay under 300 MB. So there is one, and it is small.
const THREAD_LIMITS = {
  maxYoungGenerationSizeMb: 6,
  maxOldGenerationSizeMb: 192,
};

async function* groupsWithoutDocuments({ db }) {
  const pages = pagesOf(
    'id',
    after => db.many`
      select id, group_id, status = 'active' and (
        select index_version = ${indexVersion()} and ${textHash} = any(text_hashes)
        from search_documents where group_id = p.group_id) is not true as is_missing
      from product_listings p where id > ${after} order by id limit ${PAGE_ROWS}`,
  );
  for await (const products of pages) {
    const missing = products.filter(({ isMissing }) => isMissing);
    if (missing.length > 0) {
      yield [...new Set(missing.map(({ groupId }) => groupId))];
    }
  }
}

async function analyseHere(groups) {
  const documents = [];
  await eachInTurns(groups, products => documents.push(documentOf(products)));
  return asStoredRows(documents);
}

/** For a command, which has no index of its own, to spare the next server that starts the work. */
export async function storeMissingDocuments(ctx) {
  const pages = groupsWithoutDocuments(ctx);
  let thread;
  async function analyseOnThread(groups) {
    thread ??= new Worker(new URL('analysingThread.js', import.meta.url), {
      execArgv: [],
      resourceLimits: THREAD_LIMITS,
    });
    thread.postMessage(groups);
    const [rows] = await once(thread, 'message');
    return rows;
  }
  async function takePages(analyse) {
    for await (const groupIds of pages) {
      await storeDocuments(
        ctx,
        await analyse(await readGroupTexts(ctx, groupIds)),
      );
    }
  }
  // This thread takes two pages at once, to analyse one while the database has the other.
  const outcomes = await Promise.allSettled(
    [analyseHere, analyseOnThread, analyseHere].map(takePages),
  );
  await thread?.terminate();
  const failed = outcomes.find(({ status }) => status === 'rejected');
  if (failed) {
    throw failed.reason;
  }
}
