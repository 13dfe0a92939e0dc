import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { indexVersion } from './analyser.js';
import { readGroupTexts, textHash } from './catalogueReads.js';
import { BATCH_ROWS, pagesOf, storeDocuments } from './documents.js';

// Each thread has a heap of its own, and an import must stay under 300 MB.
const THREADS = Math.min(availableParallelism(), 2);
const THREAD_LIMITS = {
  maxYoungGenerationSizeMb: 6,
  maxOldGenerationSizeMb: 512,
};

async function* groupsWithoutDocuments({ db }) {
  const pages = pagesOf(
    'id',
    after => db.many`
      select id, group_id, status = 'active' and (
        select index_version = ${indexVersion()} and ${textHash} = any(text_hashes)
        from search_documents where group_id = p.group_id) is not true as is_missing
      from product_listings p where id > ${after} order by id limit ${BATCH_ROWS}`,
  );
  for await (const products of pages) {
    const missing = products.filter(({ isMissing }) => isMissing);
    if (missing.length > 0) {
      yield [...new Set(missing.map(({ groupId }) => groupId))];
    }
  }
}

async function analyseOnOneThread(ctx, pages) {
  let thread;
  try {
    for await (const groupIds of pages) {
      const groups = await readGroupTexts(ctx, groupIds);
      thread ??= new Worker(new URL('analysingThread.js', import.meta.url), {
        execArgv: [],
        resourceLimits: THREAD_LIMITS,
      });
      thread.postMessage(groups);
      const [rows] = await once(thread, 'message');
      await storeDocuments(ctx, rows);
    }
  } finally {
    await thread?.terminate();
  }
}

/** For a command, which has no index of its own, to spare the next server that starts the work. */
export async function storeMissingDocuments(ctx) {
  const pages = groupsWithoutDocuments(ctx);
  await Promise.all(
    Array.from({ length: THREADS }, () => analyseOnOneThread(ctx, pages)),
  );
}
