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

const readerOf = ({ db }, userId) => db.one`
  select language, (select count(*) from notices where user_id = ${userId} and not is_read) as unread
  from user_profiles where id = ${userId}`;

async function listNotices(ctx, userId, cursor) {
  const reader = await readerOf(ctx, userId);
  const rows = await ctx.db.many`
    select * from notices where user_id = ${userId} and id < ${cursor}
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
    ({ userId, query }) => listNotices(ctx, userId, startAfter(query)),
  );

  app.get(
    '/notices/unread',
    {
      schema: {
        summary: 'How many notices are unread',
        response: { 200: unread },
      },
    },
    ({ userId }) => readerOf(ctx, userId),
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
    async ({ userId, body }) => {
      await ctx.db.run`
        update notices set is_read = true
        where user_id = ${userId} and id <= ${body.throughId} and not is_read`;
      return readerOf(ctx, userId);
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
    async ({ userId, params }) => {
      found(
        await ctx.db
          .run`update notices set is_read = true where user_id = ${userId} and id = ${params.id}`,
        'notice',
      );
      return readerOf(ctx, userId);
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
