import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { listSearches } from '../../../domains/discovery/index.js';
import { remembered } from '../../../platform/remembered.js';
import {
  array,
  day,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { forAdmins } from '../../staff/index.js';
import { counts } from '../schemas.js';
import { inSnapshot } from '../snapshot.js';
import { salesByDay, salesByMethod, topProducts, tradeBy } from './sales.js';
import { workWaiting } from './work.js';

// However many consoles are open, the database is asked once in this time.
const FRESH_FOR_S = 10;
const LISTED = 5;
const WEEK_DAYS = 7;

const trade = object({
  ...counts('orders', 'salesP'),
  payments: array(
    object({ method: string, ...counts('attempts', 'successes') }),
  ),
});

const overview = object({
  at: time,
  today: trade,
  weekAgo: trade,
  days: array(object({ day, ...counts('orders', 'salesP') })),
  methods: array(object({ method: string, ...counts('salesP') })),
  work: {
    type: 'object',
    additionalProperties: object(counts('waiting', 'late')),
  },
  products: array(
    object({
      id: string,
      title: string,
      image: nullable(string),
      ...counts('units', 'salesP'),
    }),
  ),
  unansweredSearches: array(object({ query: string, ...counts('unanswered') })),
});

const readOverview = remembered(FRESH_FOR_S, ctx =>
  inSnapshot(ctx, async () => {
    const at = ctx.clock.now();
    const { unanswered } = await listSearches(ctx, WEEK_DAYS);
    return {
      at,
      today: await tradeBy(ctx, at),
      weekAgo: await tradeBy(ctx, addSeconds(at, -WEEK_DAYS * DAY_S)),
      days: await salesByDay(ctx, at),
      methods: await salesByMethod(ctx, at),
      work: await workWaiting(ctx, at),
      products: await topProducts(ctx, at, LISTED),
      unansweredSearches: unanswered.slice(0, LISTED),
    };
  }),
);

export function overviewRoutes(app, ctx) {
  app.get(
    '/staff/overview',
    forAdmins('Today’s trade, the last 30 days, and the work that waits', {
      reply: overview,
    }),
    () => readOverview(ctx),
  );
}
