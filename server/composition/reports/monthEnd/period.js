import { addMonths, startOfIstDay } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';

/** A month, given as YYYY-MM, on India's clock. `holds` and `holdsDay` give a condition on a column. */
export function periodOf(month) {
  const firstDay = `${month}-01`;
  const dayAfter = `${addMonths(month, 1)}-01`;
  const between = (from, to) => column =>
    sql`${sql.id(column)} >= ${from} and ${sql.id(column)} < ${to}`;
  return {
    month,
    endsAt: startOfIstDay(dayAfter),
    holds: between(startOfIstDay(firstDay), startOfIstDay(dayAfter)),
    holdsDay: between(firstDay, dayAfter),
  };
}
