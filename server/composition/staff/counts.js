import { sql } from '../../platform/database/index.js';
import { count, object } from '../../platform/schemas.js';
import { forStaff } from './access.js';
import { QUEUES } from './orders/queries.js';
import { problemRows } from './payments/problems.js';

// Counting stops here, so that a long queue costs no more than a short one.
const MAX_COUNT = 100;

async function countWork(ctx) {
  const problems = Object.values(problemRows(ctx)).map(
    rows => sql`select from (${rows}) kind`,
  );
  const work = [
    ['tickets', sql`select from tickets where status = 'open'`],
    ['problems', sql.join(problems, sql` union all `)],
    ...QUEUES.map(status => [
      status,
      sql`select from orders where status = ${status}`,
    ]),
  ];
  const columns = work.map(
    ([name, rows]) =>
      sql`(select count(*) from (${rows} limit ${MAX_COUNT}) counted) as ${sql.id(name)}`,
  );
  return ctx.db.one`select ${sql.join(columns)}`;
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
