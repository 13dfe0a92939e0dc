import { Readable } from 'node:stream';
import { HOUR_S } from '../../../../rules/time.js';
import { describeUser, getUser } from '../../../domains/identity/index.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { recordsIn, userTables } from './records.js';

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
    for await (const records of recordsIn(ctx, table, user.id)) {
      yield `${comma}\n    ${records.join(',\n    ')}`;
      comma = ',';
    }
    yield comma ? '\n  ]' : ']';
  }
  yield '\n}\n';
}

export function dataCopyRoutes(app, ctx) {
  app.get(
    '/me/data-copy',
    { schema: { summary: 'A copy of all the user’s data, as a JSON file' } },
    async ({ userId }, reply) => {
      await consumeRateLimit(ctx, DOWNLOAD_LIMIT, userId);
      const copy = copyOf(ctx, await getUser(ctx, userId));
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="potli-data.json"')
        .send(Readable.from(copy, { objectMode: false }));
    },
  );
}
