import {
  listSearches,
  listSynonyms,
  removeSynonym,
  saveSynonym,
  SEARCH_DAYS_KEPT,
  searchEngineOf,
} from '../../../domains/discovery/index.js';
import {
  array,
  count,
  idParams,
  integer,
  listOf,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { recordAction } from '../log/actions.js';

const queries = array(
  object({ query: string, searches: count, unanswered: count }),
);
const synonym = object({ id: string, phrase: string, meaning: string });

async function changeSynonym(ctx, staff, action, change) {
  const changed = await ctx.db.transaction(async () => {
    const { id, phrase, meaning } = await change();
    await recordAction(ctx, staff, {
      action,
      subjectId: id,
      subject: phrase,
      details: { meaning },
    });
    return { id, phrase, meaning };
  });
  await searchEngineOf(ctx).synonyms.reload();
  return changed;
}

export function searchRoutes(app, ctx) {
  app.get(
    '/staff/searches',
    forAdmins('The commonest searches, and those that found nothing', {
      querystring: object(
        {},
        { days: { ...integer(1, SEARCH_DAYS_KEPT), default: 7 } },
      ),
      reply: object({ commonest: queries, unanswered: queries }),
    }),
    async ({ query }) => {
      await searchEngineOf(ctx).counter.save();
      return listSearches(ctx, query.days);
    },
  );

  app.get(
    '/staff/synonyms',
    forAdmins('The shop’s own synonyms, newest first', {
      reply: listOf(synonym),
    }),
    async () => ({ items: await listSynonyms(ctx) }),
  );

  app.post(
    '/staff/synonyms',
    forAdmins('Make a search for a phrase also find other words', {
      body: object({ phrase: text(60), meaning: text(100) }),
      reply: synonym,
    }),
    ({ staff, body }) =>
      changeSynonym(ctx, staff, 'synonym.saved', () => saveSynonym(ctx, body)),
  );

  app.post(
    '/staff/synonyms/:id/remove',
    forAdmins('Remove a synonym', {
      params: idParams,
      body: object({}),
      reply: synonym,
    }),
    ({ staff, params }) =>
      changeSynonym(ctx, staff, 'synonym.removed', () =>
        removeSynonym(ctx, params.id),
      ),
  );
}
