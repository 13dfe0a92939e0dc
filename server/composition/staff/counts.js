import { countQueues, QUEUES } from '../../domains/commerce/index.js';
import { count, object } from '../../platform/schemas.js';
import { forPackers, isPacker } from './access.js';
import { countProblems } from './payments/problems.js';

async function countDeskWork(ctx) {
  const [{ tickets }, problems] = await Promise.all([
    ctx.db
      .one`select count(*) as tickets from ticket_summaries where status = 'open'`,
    countProblems(ctx),
  ]);
  return { tickets, problems };
}

export function countRoutes(app, ctx) {
  app.get(
    '/staff/counts',
    forPackers('The length of each queue', {
      reply: object(Object.fromEntries(QUEUES.map(name => [name, count])), {
        tickets: count,
        problems: count,
      }),
    }),
    async ({ staff }) => ({
      ...(await countQueues(ctx)),
      ...(!isPacker(staff) && (await countDeskWork(ctx))),
    }),
  );
}
