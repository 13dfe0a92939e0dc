import { istMonth } from '../../../../rules/months.js';
import { addMonths } from '../../../../rules/time.js';

const FEWEST_MONTHS = 6;

/** Every month from this one back to the user's first transaction, with its money in and out. */
export async function listMonths({ db, clock }, userId) {
  // A month in which every payment failed has no totals, and is listed all the same.
  const totals = await db.many`
    (select ist_month(created_at) as month, 0 as in_p, 0 as out_p
      from payments where user_id = ${userId} order by created_at limit 1)
    union all
    select month, in_p, out_p from month_totals where user_id = ${userId}
    order by month, in_p, out_p`;
  const byMonth = new Map(totals.map(total => [total.month, total]));
  const first = totals[0]?.month;
  const months = [];
  for (
    let month = istMonth(clock.now());
    months.length < FEWEST_MONTHS || month >= first;
    month = addMonths(month, -1)
  ) {
    months.push(byMonth.get(month) ?? { month, inP: 0, outP: 0 });
  }
  return months;
}
