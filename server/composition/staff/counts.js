import { sql } from '../../platform/database/index.js';
import { count, object } from '../../platform/schemas.js';
import { forStaff } from './access.js';
import { QUEUES } from './orders/queries.js';
import { countProblems } from './payments/problems.js';

// Counting stops here, so that a long queue costs no more than a short one.
const MAX_COUNT = 100;

async function countWork(ctx) {
  const work = [
    ['tickets', sql`select from tickets where status = 'open'`],
    ...QUEUES.map(status => [
      status,
      sql`select from orders where status = ${status}`,
    ]),
  ];
  const columns = work.map(
    ([name, rows]) =>
      sql`(select count(*) from (${rows} limit ${MAX_COUNT}) counted) as ${sql.id(name)}`,
  );
  return {
    ...(await ctx.db.one`select ${sql.join(columns)}`),
    problems: await countProblems(ctx),
  };
}

export function countRoutes(app, ctx) {
  const names = ['tickets', 'problems', ...QUEUES];
  app.get(
    '/staff/counts',
    forStaff(`The length of each queue, up to ${MAX_COUNT}`, {
      reply: object(Object.fromEntries(names.map(name => [name, count]))),
    }),
    () => countWork(ctx),
  );
}
