import { Readable } from 'node:stream';
import { HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import {
  describeUser,
  getUser,
  issuePass,
  passSchema,
  readPass,
} from '../../../domains/identity/index.js';
import { found } from '../../../platform/errors.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { count, object, string } from '../../../platform/schemas.js';
import { recordsIn, userTables } from './records.js';

const LINK = { use: 'dataCopy', lifeS: 5 * MINUTE_S };
const DOWNLOAD_LIMIT = { name: 'dataCopies', max: 10, windowS: HOUR_S };

/** One JSON object, with a record on each line. */
async function* copyOf(ctx, user) {
  const t = ctx.wordingIn(user.language);
  const { givenEmail, ...account } = await describeUser(ctx, user);
  const opening = {
    about: t('dataCopy.about'),
    sharedWith: t('dataCopy.sharedWith').split('\n'),
    madeAt: ctx.clock.now(),
    account,
  };
  yield JSON.stringify(opening, null, 2).slice(0, -'\n}'.length);
  for (const table of userTables(ctx)) {
    yield `,\n  "${table}": [`;
    let comma = '';
    for await (const record of recordsIn(ctx, table, user.id)) {
      yield `${comma}\n    ${record}`;
      comma = ',';
    }
    yield comma ? '\n  ]' : ']';
  }
  yield '\n}\n';
}

export function dataCopyRoutes(app, ctx) {
  app.post(
    '/me/data-copy',
    {
      schema: {
        summary: 'A short-lived link that downloads a copy of the user’s data',
        response: { 200: object({ url: string, expiresInS: count }) },
      },
    },
    async ({ userId }) => ({
      url: `${ctx.settings.PUBLIC_URL}/data-copy?pass=${issuePass(ctx, LINK, userId)}`,
      expiresInS: LINK.lifeS,
    }),
  );

  // A phone's browser does the downloading, and has no token.
  app.get(
    '/data-copy',
    {
      config: { access: 'public' },
      exposeHeadRoute: false,
      schema: {
        summary: 'The file behind that link',
        querystring: object({ pass: passSchema }),
      },
    },
    async ({ query }, reply) => {
      const userId = readPass(ctx, LINK, query.pass);
      const user = await getUser(ctx, found(userId, 'link'));
      found(user.phone, 'account');
      await consumeRateLimit(ctx, DOWNLOAD_LIMIT, userId);
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="potli-data.json"')
        .send(Readable.from(copyOf(ctx, user), { objectMode: false }));
    },
  );
}
