import { found } from '../../../platform/errors.js';
import {
  array,
  boolean,
  count,
  idParams,
  nullable,
  object,
  string,
} from '../../../platform/schemas.js';
import { getBankOffers, listLinks } from '../bankLinks/index.js';
import { walletBalance } from '../ledger/index.js';
import { payment } from './schemas.js';

const options = object({
  walletP: count,
  bankLinks: array(
    object({
      id: string,
      bankName: string,
      maskedAccount: string,
      accountType: string,
      vpa: string,
      hasPin: boolean,
      isPrimary: boolean,
    }),
  ),
  cards: array(object({ id: string, network: string, last4: string })),
  banks: array(object({ id: string, name: string })),
  emiRates: array(object({ months: count, yearlyRateBp: count })),
  last: nullable(object({ method: string, source: payment.properties.source })),
});

async function paymentOptions(ctx, userId) {
  const { db } = ctx;
  const [walletP, bankLinks, cards, last, offers] = await Promise.all([
    walletBalance(ctx, userId),
    listLinks(ctx, userId),
    db.many`select * from saved_cards where user_id = ${userId} order by id desc`,
    db.one`select method, source from payments where user_id = ${userId} and stage = 'paid' order by id desc limit 1`,
    // The wallet and cash still work while the bank is away.
    getBankOffers(ctx).catch(() => ({ banks: [], emiRates: [] })),
  ]);
  return { walletP, bankLinks, cards, last: last ?? null, ...offers };
}

const removeCard = ({ db, jobs }, userId, id) =>
  db.transaction(async () => {
    const card =
      await db.one`delete from saved_cards where user_id = ${userId} and id = ${id} returning token`;
    await jobs.enqueue('payments.forgetCard', found(card, 'card'));
    return {};
  });

export function optionRoutes(app, ctx) {
  app.get(
    '/payment-options',
    {
      schema: {
        summary: 'All that the user can pay with',
        response: { 200: options },
      },
    },
    ({ userId }) => paymentOptions(ctx, userId),
  );

  app.delete(
    '/cards/:id',
    { schema: { summary: 'Remove a saved card', params: idParams } },
    ({ userId, params }) => removeCard(ctx, userId, params.id),
  );
}
