import {
  PAGE_ROWS,
  pageOf,
  pageQuery,
  pageSchema,
} from '../../../platform/paging.js';
import {
  array,
  count,
  integer,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { walletBalance } from '../ledger/index.js';
import { subjectSchema } from '../payments/index.js';
import { listUnfinishedTopUps, roomInWallet } from './addMoney.js';

const entry = object({
  id: string,
  amountP: count,
  balanceP: count,
  reason: string,
  purpose: nullable(string),
  title: nullable(string),
  subject: nullable(subjectSchema),
  paymentId: nullable(string),
  createdAt: time,
});

const topUp = object({ id: string, amountP: count, createdAt: time });

const listEntries = (
  { db },
  userId,
  before = Number.MAX_SAFE_INTEGER,
) => db.many`
  select e.id::text, e.amount_p, e.balance_p, e.reason, e.payment_id, e.created_at, p.*
  from ledger_entries e left join lateral (
    select purpose, title, subject from payments where (user_id, id) = (e.user_id, e.payment_id) limit 1) p on true
  where e.user_id = ${userId} and e.account = 'wallet' and e.id < ${before}
  order by e.id desc limit ${PAGE_ROWS}`;

export function routes(app, ctx) {
  app.get(
    '/wallet',
    {
      schema: {
        summary:
          'The wallet’s balance, and how much more can be added. `unfinishedTopUps` names the largest of any that take up room',
        response: {
          200: object(
            { balanceP: count, roomP: count, limitP: count },
            { unfinishedTopUps: array(topUp) },
          ),
        },
      },
    },
    async ({ userId }) => {
      const [balanceP, roomP, topUps] = await Promise.all([
        walletBalance(ctx, userId),
        roomInWallet(ctx, userId),
        listUnfinishedTopUps(ctx, userId),
      ]);
      return {
        balanceP,
        roomP,
        limitP: ctx.settings.WALLET_LIMIT_P,
        ...(topUps.length > 0 && { unfinishedTopUps: topUps }),
      };
    },
  );

  app.get(
    '/wallet/statement',
    {
      schema: {
        summary:
          'Money in and out of the wallet, newest first, with the balance after each',
        querystring: pageQuery({ cursor: integer(1, Number.MAX_SAFE_INTEGER) }),
        response: { 200: pageSchema(entry) },
      },
    },
    async ({ userId, query }) =>
      pageOf(await listEntries(ctx, userId, query.cursor)),
  );
}
