import { addSeconds, DAY_S, istDay } from '../../../../rules/time.js';
import { countProblems } from '../../staff/index.js';

// The law gives 48 hours to acknowledge a complaint, so one that has waited half of them is due.
const TICKET_DUE_S = DAY_S;

const ordersIn = ({ db }, now, statuses) => db.one`
  select count(*) as waiting,
    count(*) filter (where coalesce(slot_end < ${now}, delivery_day < ${istDay(now)})) as late
  from placed_orders where status = any(${statuses}::text[])`;

/** How much waits in each queue, and how much of that is late. */
export const workWaiting = async (ctx, now) => ({
  toPack: await ordersIn(ctx, now, ['placed']),
  toShip: await ordersIn(ctx, now, ['packed']),
  onTheWay: await ordersIn(ctx, now, ['shipped', 'outForDelivery']),
  tickets: await ctx.db.one`
    select count(*) as waiting, count(*) filter (where waiting_since <= ${addSeconds(now, -TICKET_DUE_S)}) as late
    from ticket_summaries where status = 'open'`,
  returns: { ...(await ordersIn(ctx, now, ['returnRequested'])), late: 0 },
  problems: { waiting: await countProblems(ctx), late: 0 },
});
