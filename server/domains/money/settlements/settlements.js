import { validate as isId } from 'uuid';
import { newId } from '../../../platform/ids.js';
import { PAGE_ROWS, startAfter } from '../../../platform/paging.js';
import { postJournalEntry } from '../ledger/index.js';

/** The ledger account that each kind of line clears. */
const ACCOUNTS = { payment: 'bank', refund: 'bank', chargeback: 'chargebacks' };
const TRIES_PER_PAGE = 3;

async function bookLine(ctx, day, line) {
  const { id, kind, userId, paymentId, grossP, feeP, taxP, utr } = line;
  const isNew = await ctx.db.run`
    insert into settlement_lines (id, day, utr, kind, payment_id, user_id, gross_p, fee_p, tax_p)
    values (${id}, ${day}, ${utr}, ${kind}, ${paymentId}, ${userId}, ${grossP}, ${feeP}, ${taxP})
    on conflict do nothing`;
  if (isNew && userId) {
    await postJournalEntry(ctx, {
      userId,
      key: `settlement:${id}`,
      reason: 'settlement',
      paymentId,
      legs: {
        [ACCOUNTS[kind]]: grossP,
        gatewayFees: -feeP,
        gstOnFees: -taxP,
        settled: feeP + taxP - grossP,
      },
    });
  }
}

// A day that was cut short is read again from its first page.
async function notYetBooked({ db }, lines) {
  const booked =
    await db.many`select id from settlement_lines where id = any(${lines.map(({ id }) => id)}::text[])`;
  const bookedIds = new Set(booked.map(({ id }) => id));
  return lines.filter(({ id }) => !bookedIds.has(id));
}

async function bookLines(ctx, day, lines) {
  const { db } = ctx;
  const ids = lines.map(line => line.paymentId).filter(isId);
  const payments =
    await db.many`select id, user_id from payments where id = any(${ids}::uuid[])`;
  const payers = new Map(payments.map(({ id, userId }) => [id, userId]));
  for (const line of lines) {
    const paymentId =
      ACCOUNTS[line.kind] && isId(line.paymentId) ? line.paymentId : null;
    const userId = payers.get(paymentId) ?? null;
    await db.transaction(() =>
      bookLine(ctx, day, { ...line, paymentId, userId }),
    );
  }
}

const sumUp = ({ db }, day, utr) => db.run`
  insert into settlements (id, day, utr, payments_p, refunds_p, chargebacks_p, fees_p, tax_p, other_p, net_p)
  select ${newId()}, day, utr,
    coalesce(sum(gross_p) filter (where is_ours and kind = 'payment'), 0),
    coalesce(-sum(gross_p) filter (where is_ours and kind = 'refund'), 0),
    coalesce(-sum(gross_p) filter (where is_ours and kind = 'chargeback'), 0),
    coalesce(sum(fee_p) filter (where is_ours), 0),
    coalesce(sum(tax_p) filter (where is_ours), 0),
    coalesce(sum(gross_p - fee_p - tax_p) filter (where not is_ours), 0),
    sum(gross_p - fee_p - tax_p)
  from settlement_lines, lateral (select user_id is not null) as line (is_ours)
  where day = ${day} and utr = ${utr} group by day, utr
  on conflict (day, utr) do update set
    (payments_p, refunds_p, chargebacks_p, fees_p, tax_p, other_p, net_p) = (excluded.payments_p,
      excluded.refunds_p, excluded.chargebacks_p, excluded.fees_p, excluded.tax_p, excluded.other_p, excluded.net_p)`;

// A busy day has hundreds of pages, and would seldom be read to its end if one lost reply stopped it.
const readPage = (ctx, request, triesLeft = TRIES_PER_PAGE) =>
  ctx.providers.gateway
    .listSettled(request)
    .catch(error =>
      triesLeft > 1
        ? readPage(ctx, request, triesLeft - 1)
        : Promise.reject(error),
    );

/** Reads what the gateway paid the shop on one day, and books each line once. */
export async function bookSettlements(ctx, day) {
  const utrs = new Set();
  let cursor;
  do {
    const page = await readPage(ctx, { day, cursor });
    await bookLines(ctx, day, await notYetBooked(ctx, page.items));
    page.items.forEach(({ utr }) => utrs.add(utr));
    cursor = page.cursor;
  } while (cursor);
  for (const utr of utrs) {
    await sumUp(ctx, day, utr);
  }
}

export const listSettlements = ({ db }, query) => db.many`
  select * from settlements where id < ${startAfter(query)} order by id desc limit ${PAGE_ROWS}`;
