import { sql } from '../platform/database/index.js';
import { entriesMatching, matchesAmong, NUMBERS } from './matches.js';
import { PAGE_SIZE, readCounts, readItems } from './results.js';
import { frontOfShelves } from './shelves.js';
import { allOf, anyOf, SAMPLES, tag } from './terms.js';

// For searches with too many matches to read them all. Only the counts are estimated.

const WANTED_SAMPLE = 150;
const LEAST_SAMPLE = 60;
const SHORTLIST_PART = sql.lit(150);
const IS_POPULAR = sql`standing >= 1500`;

async function countInSample(ctx, search, likely) {
  const unranked = { ...search, sort: 'rating' };
  const sparsestFirst = SAMPLES.filter(
    oneIn => likely / oneIn >= WANTED_SAMPLE,
  ).reverse();
  const count = query =>
    readCounts(
      ctx,
      search,
      matchesAmong(ctx, unranked, entriesMatching([query])),
    );
  for (const oneIn of sparsestFirst) {
    const sample = await count(allOf([search.match, tag.sample(oneIn)]));
    if (sample.total >= LEAST_SAMPLE) {
      // Three standard deviations are added, so that the estimate errs high.
      const generous = Math.round(
        (sample.total + 3 * Math.sqrt(sample.total)) * oneIn,
      );
      return { ...sample, oneIn, total: Math.min(generous, search.atMost) };
    }
  }
  return count(search.match);
}

/** The matches likeliest to rank first: popular ones, the thing itself, and what is no accessory. */
function shortlist(ctx, search) {
  const { match, words } = search;
  const things = words
    .flatMap(word => word.readings)
    .map(reading => tag.thing(reading.split(' ').at(-1)));
  const parts = [
    entriesMatching([match], IS_POPULAR),
    entriesMatching([allOf([match, anyOf(things)])]),
    entriesMatching(
      [`!${tag.accessory}`, tag.accessory].map(kind => allOf([match, kind])),
    ),
  ].map(entries => sql`(select e.* from ${entries} limit ${SHORTLIST_PART})`);
  return matchesAmong(
    ctx,
    search,
    sql`(${sql.join(parts, sql` union all `)}) e`,
  );
}

async function readPage(ctx, search) {
  const read = matches => readItems(ctx, search, matches);
  if (search.isWholeShelves) {
    return read(matchesAmong(ctx, search, frontOfShelves(ctx, search)));
  }
  const everyMatch = matchesAmong(ctx, search, entriesMatching([search.match]));
  if (search.sort !== 'relevance' || search.words.length === 0) {
    return read(everyMatch);
  }
  const first = shortlist(ctx, search);
  const items = await read(first);
  return items.length === PAGE_SIZE
    ? items
    : read(sql`
        select group_id, shelf, brand, traits, key + ${NUMBERS} * 1000000 as key from (${first}) shortlisted
        union all ${everyMatch}`);
}

export async function searchBroadly(ctx, search, likely) {
  const [counted, items] = await Promise.all([
    countInSample(ctx, search, likely),
    readPage(ctx, search),
  ]);
  return { ...counted, items };
}
