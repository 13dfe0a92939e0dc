import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { MAX, NIL } from 'uuid';
import { lazily } from '../text/wordLists.js';
import { inTurns } from '../turns.js';
import { readGroupsStartingIn, textHashesIn } from './catalogueReads.js';
import { segmentOf } from './segments.js';

const SEGMENT_SIZE = 1000;

// So many of a segment's products may be new or reworded before it is made again. Each start analyses those.
const TOLERATED_CHANGES = 30;

// A thread has a heap of its own, and an import must stay under 300 MB. So there is one, and it is small.
const THREAD_LIMITS = {
  maxYoungGenerationSizeMb: 6,
  maxOldGenerationSizeMb: 192,
};

/** A hash of the code and word lists that segments are made by. One of another version is made again. */
const indexVersion = lazily(() => {
  const urlOf = path => new URL(path, import.meta.url);
  const files = ['../text/', '../data/']
    .flatMap(folder => readdirSync(urlOf(folder)).map(name => folder + name))
    .filter(path => /\.(js|txt)$/.test(path))
    .concat(
      'analyser.js',
      'facetValues.js',
      'integers.js',
      'postings.js',
      'roles.js',
      'segments.js',
    );
  const sources = files.sort().map(path => readFileSync(urlOf(path)));
  return hash('sha1', Buffer.concat(sources)).slice(0, 8);
});

/** The ranges of product ids, as `{after, upTo}`, that have a segment or should have one. */
export async function* segmentRanges({ db }) {
  for (let after = NIL; after !== MAX;) {
    const { upTo } = await db.one`
      select least(${MAX}::uuid,
        (select after from search_segments where after > ${after} order by after limit 1),
        (select id from product_listings where id > ${after} order by id offset ${SEGMENT_SIZE - 1} limit 1)) as up_to`;
    yield { after, upTo };
    after = upTo;
  }
}

const analyseHere = groups => inTurns(segmentOf(JSON.parse(groups)));

async function makeSegment(ctx, range, analyse) {
  const { groups, textHashes } = await readGroupsStartingIn(ctx, range);
  const content = await analyse(groups);
  await ctx.db.run`
    insert into search_segments values (${range.after}, ${indexVersion()}, ${textHashes}::text::integer[], ${content})
    on conflict (after) do update
    set index_version = excluded.index_version, text_hashes = excluded.text_hashes, content = excluded.content`.catch(
    // A database that takes no writes must still be searchable.
    err => ctx.log.warn({ err }, 'could not store a search segment'),
  );
  return content;
}

/** The range's stored segment, which may be out of date, or else a new one. */
export async function segmentFor(ctx, range) {
  const stored = await ctx.db.one`
    select content from search_segments where after = ${range.after} and index_version = ${indexVersion()}`;
  return stored?.content ?? makeSegment(ctx, range, analyseHere);
}

const countChanges = ({ db }, range) => db.one`
  select count(*) from (
    ${textHashesIn(range)} except
    select unnest(text_hashes) from search_segments where after = ${range.after} and index_version = ${indexVersion()}
  ) changed`;

/** Makes the segments that are missing or out of date, to spare the next process that starts the work. */
export async function refreshSegments(ctx) {
  const ranges = segmentRanges(ctx);
  let thread;
  async function analyseOnThread(groups) {
    thread ??= new Worker(new URL('analysingThread.js', import.meta.url), {
      execArgv: [],
      resourceLimits: THREAD_LIMITS,
    });
    thread.postMessage(groups);
    const [content] = await once(thread, 'message');
    return content;
  }
  async function takeRanges(analyse) {
    for await (const range of ranges) {
      if ((await countChanges(ctx, range)).count > TOLERATED_CHANGES) {
        await makeSegment(ctx, range, analyse);
      }
    }
  }
  // This thread takes two ranges at once, to analyse one while the database has the other.
  const takers = [analyseHere, analyseOnThread, analyseHere].map(takeRanges);
  await Promise.allSettled(takers);
  await thread?.terminate();
  await Promise.all(takers);
}
