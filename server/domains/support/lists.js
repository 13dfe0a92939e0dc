import { NIL as FIRST_ID, validate as isId } from 'uuid';
import { parseMobile } from '../../../rules/index.js';
import { tryParse } from '../../../rules/tryParse.js';
import { cleanTyped } from '../../../rules/typedInput.js';
import { sql } from '../../platform/database/index.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../platform/paging.js';
import { openTo } from './ownership.js';
import { SUMMARY, summaryView } from './view.js';

const FOR_STAFF = sql`${SUMMARY},
  (select json_build_object('name', name, 'phone', phone) from user_profiles u where u.id = user_id) as shopper`;

export async function listOwnTickets({ db }, userId, query) {
  const rows = await db.many`
    select ${SUMMARY} from tickets where ${openTo(userId)} and id < ${startAfter(query)}
    order by id desc limit ${PAGE_ROWS}`;
  return pageOf(rows.map(summaryView));
}

/** Longest waiting first. The cursor holds the time too, which a ticket loses once it is answered. */
export async function waitingTickets(
  { db, clock },
  { cursor = `0_${FIRST_ID}` },
) {
  const [sinceMs, id] = cursor.split('_');
  const since = new Date(Number(sinceMs));
  const rows = await db.many`
    select ${FOR_STAFF} from tickets where status = 'open' and (waiting_since, id) > (${since}, ${id})
    order by waiting_since, id limit ${PAGE_ROWS}`;
  const { items, nextCursor } = pageOf(rows.map(summaryView));
  return {
    items: items.map(ticket => ({
      ...ticket,
      waitedS: Math.floor((clock.now() - ticket.waitingSince) / 1000),
    })),
    nextCursor:
      nextCursor && `${items.at(-1).waitingSince.getTime()}_${nextCursor}`,
  };
}

/** A condition for each thing that the text could be. Bare digits may be a ticket's number or an order's. */
function readingsOf(typed) {
  const phone = tryParse(parseMobile, typed).value;
  const [, series = 'TK PT', digits] =
    /^#? ?(TK|PT)?\W{0,3}(\d{6,12})$/.exec(typed.toUpperCase()) ?? [];
  const isNumberIn = name => digits && series.includes(name);
  return [
    sql`words @@ plainto_tsquery('english', words_apart(${typed}))`,
    isId(typed) && sql`id = ${typed}`,
    phone &&
      sql`user_id = (select id from user_profiles where phone = ${phone})`,
    isNumberIn('TK') && sql`number = ${`TK-${digits}`}`,
    isNumberIn('PT') &&
      sql`order_id = (select id from order_summaries where number = ${`PT-${digits}`})`,
  ].filter(Boolean);
}

/** Newest first, narrowed by whichever of `q`, `status`, `orderId` and `userId` are given. */
export async function findTickets({ db }, query) {
  const { status, orderId, userId } = query;
  const typed = cleanTyped(query.q);
  const filters = [
    sql`id < ${startAfter(query)}`,
    status && sql`status = ${status}`,
    orderId && sql`order_id = ${orderId}`,
    userId && sql`user_id = ${userId}`,
  ].filter(Boolean);
  // One branch a reading, so that each uses its own index.
  const branches = (typed ? readingsOf(typed) : [sql`true`]).map(
    reading => sql`(
      select id from tickets where ${sql.join([reading, ...filters], sql` and `)}
      order by id desc limit ${PAGE_ROWS})`,
  );
  const rows = await db.many`
    select ${FOR_STAFF} from tickets where id = any(array(${sql.join(branches, sql` union `)}))
    order by id desc limit ${PAGE_ROWS}`;
  return pageOf(rows.map(summaryView));
}
