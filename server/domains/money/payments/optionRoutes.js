import { dearestEmiRates } from '../../../../rules/payMethods.js';
import { UPI_APP_CHOICES } from '../../../../rules/upiApps.js';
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
import {
  bankLinkSchema,
  callerOf,
  isBound,
  listLinks,
} from '../bankLinks/index.js';
import { walletBalance } from '../ledger/index.js';
import { forgetCardLater } from './deletion.js';
import { gatewayOptionsIfAny } from './gatewayOptions.js';
import { offeredMethods } from './methods.js';
import { openPurposeNames } from './purposes.js';
import { payment } from './schemas.js';

const CARDS_SHOWN = 20;

const emiRate = { months: count, yearlyRateBp: count };

const options = object({
  methods: { type: 'object', additionalProperties: array(string) },
  upiApps: array(string),
  canLink: boolean,
  canPayOut: boolean,
  walletP: count,
  isBound: boolean,
  bankLinks: array(bankLinkSchema),
  cards: array(
    object({
      id: string,
      network: string,
      last4: string,
      issuer: nullable(string),
    }),
  ),
  banks: array(object({ id: string, name: string })),
  emi: array(object({ issuer: string, minP: count, ...emiRate })),
  emiRates: array(object(emiRate)),
  down: array(object({ method: string }, { bankId: nullable(string) })),
  last: nullable(object({ method: string, source: payment.properties.source })),
});

const whatTheShopOffers = ctx => ({
  methods: Object.fromEntries(
    openPurposeNames(ctx).map(name => [name, offeredMethods(ctx, name)]),
  ),
  upiApps: ctx.providers.gateway ? UPI_APP_CHOICES : [],
  canLink: Boolean(ctx.providers.upi),
  canPayOut: Boolean(ctx.providers.payouts),
});

async function paymentOptions(ctx, caller) {
  const { db, providers } = ctx;
  const { userId } = caller;
  const [walletP, bound, bankLinks, cards, last = null, ofGateway] =
    await Promise.all([
      walletBalance(ctx, userId),
      isBound(ctx, caller),
      providers.upi ? listLinks(ctx, userId) : [],
      db.many`select * from saved_cards where user_id = ${userId} order by id desc limit ${CARDS_SHOWN}`,
      db.one`select method, source from payments where user_id = ${userId} and stage = 'paid' order by id desc limit 1`,
      gatewayOptionsIfAny(ctx),
    ]);
  return {
    ...whatTheShopOffers(ctx),
    ...ofGateway,
    emiRates: dearestEmiRates(ofGateway.emi),
    walletP,
    isBound: bound,
    bankLinks,
    cards,
    last,
  };
}

const removeCard = (ctx, userId, id) =>
  ctx.db.transaction(async () => {
    const card = await ctx.db.one`
      delete from saved_cards where user_id = ${userId} and id = ${id} returning *`;
    await forgetCardLater(ctx, found(card, 'card'));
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
    request => paymentOptions(ctx, callerOf(request)),
  );

  app.delete(
    '/cards/:id',
    { schema: { summary: 'Remove a saved card', params: idParams } },
    ({ userId, params }) => removeCard(ctx, userId, params.id),
  );
}
