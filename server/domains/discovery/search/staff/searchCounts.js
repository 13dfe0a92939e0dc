import { addDays, istDay } from '../../../../../rules/time.js';
import { json, sql } from '../../../../platform/database/index.js';

const SAVE_EVERY_MS = 30_000;
const MAX_UNSAVED_QUERIES = 5000;
const LIST_LENGTH = 50;

export const DAYS_KEPT = 30;

const firstOfLast = (days, { clock }) => addDays(istDay(clock.now()), 1 - days);

/** Counts searches in memory and saves them now and then, so that a search writes nothing. */
export function createSearchCounter({ db, clock, log }) {
  let unsaved = new Map();

  async function save() {
    const rows = [...unsaved.values()];
    unsaved = new Map();
    if (rows.length > 0) {
      await db.run`
        insert into search_counts as old
        select ${istDay(clock.now())}::date, query, searches, unanswered
        from jsonb_populate_recordset(null::search_counts, ${json(rows)}) order by query
        on conflict (day, query) do update
        set searches = old.searches + excluded.searches, unanswered = old.unanswered + excluded.unanswered`.catch(
        err => log.warn({ err }, 'some counts of searches were lost'),
      );
    }
  }

  const timer = setInterval(save, SAVE_EVERY_MS);
  return {
    save,
    count(q, { total, closestFrom }) {
      const query = q.toLowerCase().replace(/\s+/g, ' ').trim();
      const row = unsaved.get(query) ?? { query, searches: 0, unanswered: 0 };
      row.searches += 1;
      row.unanswered += Number(total === 0 || closestFrom === 0);
      if (query && unsaved.size < MAX_UNSAVED_QUERIES) {
        unsaved.set(query, row);
      }
    },
    stop() {
      clearInterval(timer);
      return save();
    },
  };
}

/** The `commonest` queries of the last days, and those most often `unanswered`. */
export async function listSearches(ctx, days) {
  const mostBy = column => ctx.db.many`
    select query, sum(searches) as searches, sum(unanswered) as unanswered
    from search_counts where day >= ${firstOfLast(days, ctx)}
    group by query having sum(${sql.id(column)}) > 0
    order by ${sql.id(column)} desc, query limit ${LIST_LENGTH}`;
  return {
    commonest: await mostBy('searches'),
    unanswered: await mostBy('unanswered'),
  };
}

export const forgetOldSearches = ctx =>
  ctx.db
    .run`delete from search_counts where day < ${firstOfLast(DAYS_KEPT, ctx)}`;
