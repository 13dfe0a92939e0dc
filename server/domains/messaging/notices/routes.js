import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import {
  PAGE_ROWS,
  pageOf,
  pageQuery,
  pageSchema,
  startAfter,
} from '../../../platform/paging.js';
import {
  boolean,
  count,
  enumOf,
  id,
  idParams,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { registerDevice } from './devices.js';
import { wordsIn } from './wording.js';

const notice = object({
  id: string,
  code: string,
  title: string,
  text: string,
  about: object(
    {},
    {
      orderId: string,
      paymentId: string,
      receivedId: string,
      savedBillerId: string,
      ticketId: string,
      sessionId: string,
    },
  ),
  isRead: boolean,
  createdAt: time,
});

const unread = object({ unread: count });

// Plain ASCII, as every push service's is, so that the longest fits in an index entry.
const deviceToken = { ...text(1000), pattern: '^[!-~]+$' };

/** News of a sign-in is for the other phones, so the new one can neither see it nor mark it as read. */
const shownTo = session =>
  sql`user_id = ${session.userId} and about ->> 'sessionId' is distinct from ${session.id}::text`;

const readerOf = ({ db }, session) => db.one`
  select language, (select count(*) from notices where ${shownTo(session)} and not is_read) as unread
  from user_profiles where id = ${session.userId}`;

async function listNotices(ctx, session, cursor) {
  const reader = await readerOf(ctx, session);
  const rows = await ctx.db.many`
    select * from notices where ${shownTo(session)} and id < ${cursor}
    order by id desc limit ${PAGE_ROWS}`;
  const wordsOf = wordsIn(ctx, reader.language);
  const page = pageOf(rows.map(row => ({ ...row, ...wordsOf(row) })));
  return { ...page, unread: reader.unread };
}

export function routes(app, ctx) {
  app.get(
    '/notices',
    {
      schema: {
        summary:
          'What Potli has told the user, newest first, in their language',
        querystring: pageQuery(),
        response: {
          200: object({ ...pageSchema(notice).properties, unread: count }),
        },
      },
    },
    ({ session, query }) => listNotices(ctx, session, startAfter(query)),
  );

  app.get(
    '/notices/unread',
    {
      schema: {
        summary: 'How many notices are unread',
        response: { 200: unread },
      },
    },
    ({ session }) => readerOf(ctx, session),
  );

  app.post(
    '/notices/read',
    {
      schema: {
        summary: 'Mark one notice, and all before it, as read',
        body: object({ throughId: id }),
        response: { 200: unread },
      },
    },
    async ({ session, body }) => {
      await ctx.db.run`
        update notices set is_read = true
        where ${shownTo(session)} and id <= ${body.throughId} and not is_read`;
      return readerOf(ctx, session);
    },
  );

  app.post(
    '/notices/:id/read',
    {
      schema: {
        summary: 'Mark one notice as read',
        params: idParams,
        response: { 200: unread },
      },
    },
    async ({ session, params }) => {
      found(
        await ctx.db
          .run`update notices set is_read = true where ${shownTo(session)} and id = ${params.id}`,
        'notice',
      );
      return readerOf(ctx, session);
    },
  );

  app.put(
    '/device',
    {
      schema: {
        summary: 'Have pushes sent to this device until its sign-in ends',
        body: object({
          token: deviceToken,
          platform: enumOf(['android', 'ios', 'web']),
        }),
        response: { 200: object({}) },
      },
    },
    async ({ session, body }) => {
      await registerDevice(ctx, session, body);
      return {};
    },
  );
}
